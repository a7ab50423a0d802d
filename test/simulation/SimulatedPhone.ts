import { AxiosError, type AxiosAdapter } from 'axios';
import type { AppStore } from '../../src/redux/types';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { KeyValueStorage } from '../../src/services/types';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeApiServer } from '../fakes/FakeApiServer';

export type NetworkFault = 'none' | 'lostRequest' | 'lostReply';

/** The real runtime on a phone whose clock, network and process can fail. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  networkFault: NetworkFault = 'none';
  private readonly services = createFakeServices();
  private runtime?: Runtime;
  private process = { remainingWriteCount: Infinity };

  constructor(private readonly server: FakeApiServer) {}

  get store(): AppStore {
    const state = this.runtime?.getState();
    if (state?.status !== 'ready') {
      throw new Error(`The runtime's status is ${state?.status}.`);
    }
    return state.store;
  }

  get hasCrashed(): boolean {
    return this.process.remainingWriteCount <= 0;
  }

  /** The process dies with its `writeCount`-th write, which is stored but never confirmed. */
  crashAtWrite(writeCount: number): void {
    this.process.remainingWriteCount = writeCount;
  }

  /** Kills the running process without any clean-up, and starts another. */
  async restart(): Promise<void> {
    this.process.remainingWriteCount = 0;
    const process = { remainingWriteCount: Infinity };
    this.process = process;
    this.runtime = createRuntime({
      ...this.services,
      apiConnection: { baseUrl: '', adapter: this.createAdapter(process) },
      clock: {
        getNow: () => new Date(Date.now() + this.clockOffsetMs),
        getTimeZone: () => 'Europe/Berlin',
      },
      openStorage: name =>
        wrapStorage(this.services.openStorage(name), process),
    });
    await this.runtime.start();
  }

  private createAdapter(process: SimulatedPhone['process']): AxiosAdapter {
    return async config => {
      const fault = this.networkFault;
      const networkError = new AxiosError('Lost', AxiosError.ERR_NETWORK);
      if (process.remainingWriteCount <= 0 || fault === 'lostRequest') {
        throw networkError;
      }
      const response = await this.server.adapter(config);
      if (fault === 'lostReply') {
        throw networkError;
      }
      return response;
    };
  }
}

function wrapStorage(
  storage: KeyValueStorage,
  process: SimulatedPhone['process'],
): KeyValueStorage {
  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (process.remainingWriteCount > 0) {
      process.remainingWriteCount -= 1;
      await write();
    }
    if (process.remainingWriteCount <= 0) {
      throw new Error('The simulated process has crashed.');
    }
  }
  return {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    setMany: entries => runWrite(() => storage.setMany(entries)),
  };
}
