import { useRef, useState, type ComponentRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { ApiError } from '../../api/apiError';
import { useAppDispatch } from '../../redux/hooks';
import type { AppThunk } from '../../redux/types';
import { useServices } from '../../services/ServicesContext';

const EXPLAINED_ERROR_CODES = [
  'already_registered',
  'email_taken',
  'identity_mismatch',
  'invalid_code',
  'invalid_credentials',
  'invalid_request',
  'network',
  'rate_limited',
  'wrong_password',
] as const;

export type AccountErrorCode =
  (typeof EXPLAINED_ERROR_CODES)[number] | 'unknown';

function getErrorCode(error: unknown): AccountErrorCode {
  const serverCode = error instanceof ApiError ? error.code : null;
  return EXPLAINED_ERROR_CODES.find(code => code === serverCode) ?? 'unknown';
}

/**
 * Runs one account request at a time. A failure sets `errorCode`, which
 * `AccountErrorNotice` displays in the scroll view of `scrollRef`.
 */
export function useAccountRequest() {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [errorCode, setErrorCode] = useState<AccountErrorCode | null>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // The keyboard's submit key stays enabled while the button is loading.
  const isRunningRef = useRef(false);

  function clearError() {
    setErrorCode(null);
  }

  /** Resolves to whether `request` ran and succeeded. */
  async function sendRequest(
    request: AppThunk<Promise<void>>,
  ): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    Keyboard.dismiss();
    clearError();
    try {
      await dispatch(request);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
      setErrorCode(getErrorCode(error));
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { clearError, errorCode, scrollRef, sendRequest };
}
