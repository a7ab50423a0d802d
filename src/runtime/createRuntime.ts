import { createSerialQueue } from '../concurrency/serialQueue';
import { findBestLanguage } from '../localization/language';
import { accountDeleted } from '../redux/account/accountSlice';
import type { AccountSwitcher, AppStore } from '../redux/types';
import { cancelForeignReminders } from '../reminders/applyPlan';
import { scheduleAnswerFailureNotice } from '../reminders/oneOffReminders';
import type { ReminderEvent } from '../services/reminderScheduler';
import type { Services, Unsubscribe } from '../services/types';
import { Database } from '../storage/Database';
import {
  assignDatabaseId,
  deleteDatabaseId,
  readStoredUser,
  writeStoredUser,
} from '../storage/storedAccount';
import { openAccountScope, type AccountScope } from './accountScope';

export type RuntimeState =
  | { status: 'starting' }
  | { status: 'failed' }
  /** `generation` changes whenever the store is replaced. */
  | { status: 'ready'; store: AppStore; generation: number };

/**
 * Owns the store of the current account. Each sign-in and sign-out replaces
 * the store, so work that is still under way cannot reach another user's data.
 * The screens and a headless notification handler share one runtime.
 */
export interface Runtime {
  services: Services;
  /** Opens the stored account unless it is open. Resolves to the state then. */
  start(): Promise<RuntimeState>;
  stop(): Promise<void>;
  getState(): RuntimeState;
  subscribe(listener: () => void): Unsubscribe;
}

export function createRuntime(services: Services): Runtime {
  const deviceDatabase = new Database(services.openStorage('ebbwell-device'));
  const listeners = new Set<() => void>();
  let state: RuntimeState = { status: 'starting' };
  let scope: AccountScope | null = null;
  let generation = 0;
  const enqueueTransition = createSerialQueue();

  async function openStoredAccount(): Promise<void> {
    try {
      const user = await readStoredUser(deviceDatabase);
      if (user === null) {
        // An iOS keychain item can outlive an uninstall.
        await services.tokenStore.clearToken();
      }
      scope = await openAccountScope({
        user,
        services,
        deviceDatabase,
        accountSwitcher,
      });
      generation += 1;
      state = { status: 'ready', store: scope.store, generation };
    } catch (error) {
      services.crashReporter.reportError(error);
      state = { status: 'failed' };
    }
    listeners.forEach(listener => listener());
  }

  async function closeScope(shouldErase: boolean): Promise<void> {
    await scope?.close({ shouldErase });
    scope = null;
  }

  /**
   * A `nextUserId` of null erases the current user's data. The token is cleared
   * first, so no interruption can pair it with another user.
   */
  function switchAccount(
    nextUserId: string | null,
    storeAccount: () => Promise<void>,
  ): Promise<void> {
    return enqueueTransition(async () => {
      await closeScope(nextUserId === null);
      await (
        nextUserId === null
          ? services.reminderScheduler.cancelAllReminders()
          : cancelForeignReminders(services, nextUserId)
      ).catch(services.crashReporter.reportError);
      try {
        await services.tokenStore.clearToken();
        await storeAccount();
      } finally {
        await openStoredAccount();
      }
    });
  }

  const accountSwitcher: AccountSwitcher = {
    openAccount: ({ user, token }) =>
      switchAccount(user.id, async () => {
        await assignDatabaseId(deviceDatabase, user);
        await writeStoredUser(deviceDatabase, user);
        await services.tokenStore.writeToken(token);
      }),
    eraseAccount: () =>
      switchAccount(null, async () => {
        await services.files
          .deleteAllFiles()
          .catch(services.crashReporter.reportError);
        const user = await readStoredUser(deviceDatabase);
        await writeStoredUser(deviceDatabase, null);
        if (user) {
          await deleteDatabaseId(deviceDatabase, user);
        }
      }),
    async eraseDeletedAccount() {
      await accountSwitcher.eraseAccount();
      scope?.store.dispatch(accountDeleted());
    },
  };

  async function startRuntime(): Promise<RuntimeState> {
    await enqueueTransition(async () => {
      if (scope === null) {
        await openStoredAccount();
      }
    });
    return state;
  }

  async function handleReminderEvent(event: ReminderEvent): Promise<void> {
    await startRuntime();
    if (scope) {
      await scope.handleReminderEvent(event);
    } else if (event.type !== 'delivered' && event.type !== 'pressed') {
      const language = findBestLanguage(services.getLanguageTags());
      await scheduleAnswerFailureNotice(services, event, language);
    }
  }

  // A headless task never mounts the app, so the handler is set right here.
  services.reminderScheduler.setEventHandler(event =>
    handleReminderEvent(event).catch(services.crashReporter.reportError),
  );

  return {
    services,
    start: startRuntime,
    stop: () => enqueueTransition(() => closeScope(false)),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
