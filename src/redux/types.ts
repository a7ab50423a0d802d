import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../domain/records';
import type { Services } from '../services/types';
import type { RecordStore } from '../storage/RecordStore';
import type { SyncScheduler } from '../sync/SyncScheduler';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** Replaces the running store with that of another account. */
export interface AccountSwitcher {
  openAccount(response: Schemas['AuthResponse']): Promise<void>;
  /** Erases the current user's data from the phone and signs out. */
  eraseAccount(): Promise<void>;
  /** Like `eraseAccount`, then marks the signed-out state with `wasDeleted`. */
  eraseDeletedAccount(): Promise<void>;
}

export interface ThunkContext {
  services: Services;
  api: ApiClient;
  recordStore: RecordStore;
  syncScheduler: SyncScheduler;
  /** Separate from `syncScheduler`, so that an upload never delays records. */
  feedbackScheduler: SyncScheduler;
  accountSwitcher: AccountSwitcher;
  replaceToken(token: string): Promise<void>;
  /** Resolves when the persisted slices are written. */
  flushSlices(): Promise<void>;
  /** Like `flushSlices`, but rejects if a write fails. */
  commitSlices(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
