import axios from 'axios';
import type { Schemas } from '../../src/domain/records';
import { signIn } from '../../src/redux/account/accountThunks';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import type { AppStore } from '../../src/redux/types';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { getReadyStore } from '../getReadyStore';

/**
 * The real runtime on real timers and real HTTP. A test file that uses it needs
 * `@jest-environment node`: axios's React Native build has no http adapter.
 */
export class HttpDevice {
  readonly services: FakeServices;
  private readonly runtime: Runtime;

  constructor(baseUrl: string) {
    const httpAdapter = axios.getAdapter('http');
    this.services = createFakeServices({
      adapter: config => httpAdapter({ ...config, proxy: false }),
    });
    this.services.apiConnection.baseUrl = baseUrl;
    // FakeClock has installed fake timers.
    jest.useRealTimers();
    this.runtime = createRuntime(this.services);
  }

  get store(): AppStore {
    return getReadyStore(this.runtime, this.services.crashReporter.errors);
  }

  get syncState() {
    return selectSyncState(this.store.getState());
  }

  /** Resolves when the first sync after the sign-in has ended. */
  async signIn(login: Schemas['LoginRequest']): Promise<void> {
    await this.runtime.start();
    await this.store.dispatch(signIn(login));
    await this.runSync();
  }

  runSync(): Promise<void> {
    return this.store.dispatch(requestSync());
  }

  /** Resolves when the app's own retry has emptied the queue. */
  waitUntilSynced(): Promise<void> {
    return new Promise(resolve => {
      const checkSyncState = () => {
        const { pendingCount, isSyncing, hasLastSyncFailed } = this.syncState;
        if (pendingCount === 0 && !isSyncing && !hasLastSyncFailed) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(checkSyncState);
      checkSyncState();
    });
  }

  async stop(): Promise<void> {
    await this.runtime.stop();
    // The fake's timer for the next reminder would keep Jest from exiting.
    await this.services.reminderScheduler.cancelAllReminders();
  }
}
