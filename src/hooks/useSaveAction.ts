import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../components/toast';
import { useServices } from '../services/ServicesContext';

/**
 * `save` resolves to true when `write` succeeded, and to false when it failed or was already running.
 * A failure shows a toast, unless `onFailure` is given to show it.
 */
export function useSaveAction<Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
  onFailure?: () => void,
) {
  const { t } = useTranslation('common');
  const { crashReporter } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  // Two taps can arrive before `isSaving` has rendered.
  const isRunningRef = useRef(false);

  async function runWrite(...args: Args): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsSaving(true);
    try {
      await write(...args);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      if (onFailure) {
        onFailure();
      } else {
        displayToast({ kind: 'error', message: t('saveFailed') });
      }
      return false;
    } finally {
      isRunningRef.current = false;
      setIsSaving(false);
    }
  }

  return { save: runWrite, isSaving };
}
