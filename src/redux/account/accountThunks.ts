import type { Schemas } from '../../domain/records';
import { selectLanguage } from '../preferences/preferencesSlice';
import type { AppThunk } from '../types';

export function registerAccount(
  request: Schemas['RegisterRequest'],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, accountSwitcher }) =>
    accountSwitcher.openAccount(await api.registerAccount(request));
}

export function signIn(
  request: Schemas['LoginRequest'],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, accountSwitcher }) =>
    accountSwitcher.openAccount(await api.signIn(request));
}

export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api }) => {
    const language = selectLanguage(getState());
    await api.requestPasswordReset({ email, language });
  };
}

export function confirmPasswordReset(
  request: Schemas['ResetConfirmRequest'],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, accountSwitcher }) =>
    accountSwitcher.openAccount(await api.confirmPasswordReset(request));
}

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api, accountSwitcher }) => {
    // Signing out works offline; a token that was not revoked expires by itself.
    api.revokeToken().catch(() => undefined);
    return accountSwitcher.eraseAccount();
  };
}

export function deleteAccount(password: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, accountSwitcher }) => {
    await api.deleteAccount(password);
    await accountSwitcher.eraseDeletedAccount();
  };
}
