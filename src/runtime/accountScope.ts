import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createApiClient } from '../api/apiClient';
import { addDays } from '../domain/localTime';
import { accountOpened, tokenRejected } from '../redux/account/accountSlice';
import { selectToday } from '../redux/clock/clockSlice';
import { refreshClock } from '../redux/clock/clockThunks';
import { uploadFeedbackQueue } from '../redux/feedback/feedbackThunks';
import {
  recordsUpdated,
  unreadableSliceFound,
} from '../redux/records/recordsSlice';
import { createRootReducer } from '../redux/rootReducer';
import { createSlicePersister } from '../redux/slicePersister';
import { runSync } from '../redux/sync/syncThunks';
import type { AccountSwitcher, AppStore, ThunkContext } from '../redux/types';
import type { ReminderEvent } from '../services/reminderScheduler';
import type { Services } from '../services/types';
import { Database, DatabaseClosedError } from '../storage/Database';
import { RecordStore } from '../storage/RecordStore';
import { readDatabaseId, type User } from '../storage/storedAccount';
import { SyncScheduler } from '../sync/SyncScheduler';
import { startReminderEngine } from './reminderEngine';
import { ScopedToken } from './ScopedToken';
import { startWatchers } from './watchers';

/** Start-up waits for these days, which cover the longest graph; the rest loads afterwards. */
const RECENT_DAY_COUNT = 90;

/** The store, database and background work of one user, or of the signed-out state. */
export interface AccountScope {
  store: AppStore;
  handleReminderEvent(event: ReminderEvent): Promise<void>;
  close(options: { shouldErase: boolean }): Promise<void>;
}

interface AccountScopeOptions {
  user: User | null;
  services: Services;
  deviceDatabase: Database;
  accountSwitcher: AccountSwitcher;
}

/** Resolves when Home can be shown. Rejects, having written nothing, if a read fails. */
export async function openAccountScope({
  user,
  services,
  deviceDatabase,
  accountSwitcher,
}: AccountScopeOptions): Promise<AccountScope> {
  const { reportError } = services.crashReporter;
  const databaseId = user
    ? await readDatabaseId(deviceDatabase, user)
    : 'signed-out';
  const database = new Database(services.openStorage(`ebbwell-${databaseId}`));
  const token = new ScopedToken(services.tokenStore);
  const readErrors: unknown[] = [];
  let lastWriteError: Error | null = null;
  const sliceListener = {
    onUnreadableValue: () => store.dispatch(unreadableSliceFound()),
    onReadError: (error: unknown) => readErrors.push(error),
    onWriteError(error: Error) {
      lastWriteError = error;
      if (!(error instanceof DatabaseClosedError)) {
        reportError(error);
      }
    },
  };

  let isOpen = true;
  const context: ThunkContext = {
    services,
    accountSwitcher,
    api: createApiClient(services.apiConnection, {
      readToken: () => token.read(),
      onTokenRejected: () => isOpen && store.dispatch(tokenRejected()),
      onAccountDeleted: () =>
        isOpen && accountSwitcher.eraseDeletedAccount().catch(reportError),
    }),
    recordStore: new RecordStore(database, update =>
      store.dispatch(recordsUpdated(update)),
    ),
    syncScheduler: new SyncScheduler(services.clock, () =>
      store.dispatch(runSync()),
    ),
    feedbackScheduler: new SyncScheduler(services.clock, () =>
      store.dispatch(uploadFeedbackQueue()),
    ),
    replaceToken: newToken => token.replace(newToken),
    flushSlices: () => persistor.flush(),
    async commitSlices() {
      lastWriteError = null;
      await persistor.flush();
      if (lastWriteError) {
        throw lastWriteError;
      }
    },
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(
      createSlicePersister(deviceDatabase, sliceListener),
      createSlicePersister(database, sliceListener),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(accountOpened(user));
  store.dispatch(refreshClock());

  let handleRehydration = () => {};
  const rehydration = new Promise<void>(resolve => {
    handleRehydration = resolve;
  });
  const persistor = persistStore(store, null, handleRehydration);
  await rehydration;
  if (readErrors.length > 0) {
    persistor.pause();
    throw readErrors[0];
  }
  const firstDate = addDays(selectToday(store.getState()), -RECENT_DAY_COUNT);
  await context.recordStore.loadRecent(firstDate.slice(0, 7));
  const stopWatchers = startWatchers(store, services);
  const reminderEngine = startReminderEngine(store, context);

  return {
    store,
    handleReminderEvent: reminderEngine.handleEvent,
    async close({ shouldErase }) {
      await persistor.flush();
      await database.close({ shouldErase });
      isOpen = false;
      persistor.pause();
      stopWatchers();
      context.syncScheduler.stop();
      context.feedbackScheduler.stop();
      token.close();
      // Last, so that reminders continue if closing the database fails.
      await reminderEngine.stop();
    },
  };
}
