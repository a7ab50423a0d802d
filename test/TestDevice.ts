import type { CollectionName, RecordOf } from '../src/domain/records';
import { signIn } from '../src/redux/account/accountThunks';
import { requestSync } from '../src/redux/sync/syncThunks';
import type { AppStore } from '../src/redux/types';
import { createRuntime, type Runtime } from '../src/runtime/createRuntime';
import { buildProfile } from './factories/profile';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/createFakeServices';
import { FakeApiServer } from './fakes/FakeApiServer';
import { getReadyStore } from './getReadyStore';

export const TEST_LOGIN = {
  email: 'member@example.org',
  password: 'correct-horse-battery',
};

export type TestRecords = { [Name in CollectionName]?: RecordOf<Name>[] };

export interface TestDeviceOptions extends Omit<
  FakeServicesOptions,
  'adapter'
> {
  /** Default true. If false, the server has no account. */
  isSignedIn?: boolean;
  /** Default true: adds `buildProfile()` unless `records` has profiles. */
  isOnboarded?: boolean;
  /** Stored on the server, and synced to the phone before the test starts. */
  records?: TestRecords;
}

/** The real runtime on fake services, connected to a fake API server. */
export class TestDevice {
  readonly server = new FakeApiServer();
  readonly services: FakeServices;
  runtime: Runtime;

  constructor(private readonly options: TestDeviceOptions = {}) {
    this.services = createFakeServices({
      ...options,
      adapter: this.server.adapter,
    });
    this.runtime = createRuntime(this.services);
  }

  /** The current store. A sign-in, a sign-out and a restart each replace it. */
  get store(): AppStore {
    return getReadyStore(this.runtime, this.services.crashReporter.errors);
  }

  async start(): Promise<void> {
    await completeTask(this.runtime.start());
    if (this.options.isSignedIn ?? true) {
      this.seedAccount();
      await completeTask(this.store.dispatch(signIn(TEST_LOGIN)));
      await completeTask(this.store.dispatch(requestSync()));
    }
  }

  /** Starts a new runtime on the same storage, token store and server. */
  readonly restart = async (): Promise<void> => {
    await completeTask(this.runtime.stop());
    this.runtime = createRuntime(this.services);
    await completeTask(this.runtime.start());
  };

  /** Advances the clock and runs the timers that fall due. */
  readonly advanceTime = (durationMs: number): Promise<void> =>
    jest.advanceTimersByTimeAsync(durationMs);

  private seedAccount(): void {
    const { isOnboarded = true, records } = this.options;
    const allRecords: TestRecords = {
      profiles: isOnboarded ? [buildProfile()] : [],
      ...records,
    };
    this.server.addAccount(TEST_LOGIN);
    for (const name of Object.keys(allRecords) as CollectionName[]) {
      this.server.putRecords(TEST_LOGIN.email, name, allRecords[name] ?? []);
    }
  }
}

/** Awaits `task` while running the zero-delay timers that redux-persist writes on. */
async function completeTask(task: Promise<unknown>): Promise<void> {
  await Promise.all([task, jest.advanceTimersByTimeAsync(0)]);
}
