import { AxiosError, type AxiosAdapter } from 'axios';
import type { AppStore } from '../../src/redux/types';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { KeyValueStorage, TokenStore } from '../../src/services/types';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeApiServer } from '../fakes/FakeApiServer';
import { getReadyStore } from '../getReadyStore';

/** After a `timeout`, the request reaches the server with the phone's next one. */
export type NetworkFault =
  'none' | 'lostRequest' | 'lostReply' | 'timeout' | 'serverError';

/** The real runtime on a phone whose clock, network, disk and process can fail. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  networkFault: NetworkFault = 'none';
  readonly services = createFakeServices();
  private delayedRequest?: () => Promise<unknown>;
  private runtime?: Runtime;
  private process = { remainingWriteCount: Infinity };

  constructor(private readonly server: FakeApiServer) {}

  get store(): AppStore {
    return getReadyStore(this.runtime, this.services.crashReporter.errors);
  }

  get hasCrashed(): boolean {
    return this.process.remainingWriteCount <= 0;
  }

  get hasFault(): boolean {
    return (
      this.hasCrashed ||
      this.networkFault !== 'none' ||
      this.services.storage.shouldFailWrites
    );
  }

  /** Removes every fault, and restarts. */
  recover(): Promise<void> {
    this.networkFault = 'none';
    this.services.storage.shouldFailWrites = false;
    return this.restart();
  }

  /** Resolves when no change of account is under way. */
  async waitForAccount(): Promise<void> {
    await this.runtime?.start();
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
      apiConnection: {
        ...this.services.apiConnection,
        adapter: this.createAdapter(process),
      },
      clock: {
        getNow: () => new Date(Date.now() + this.clockOffsetMs),
        getTimeZone: () => 'Europe/Berlin',
      },
      tokenStore: wrapTokenStore(this.services.tokenStore, process),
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
      if (fault === 'serverError') {
        const response = {
          status: 503,
          statusText: '',
          data: '',
          headers: {},
          config,
        };
        throw new AxiosError('Unavailable', undefined, config, null, response);
      }
      if (fault === 'timeout') {
        this.delayedRequest = () => this.server.adapter(config);
        throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
      }
      const response = await this.server.adapter(config);
      this.delayedRequest?.().catch(() => undefined);
      this.delayedRequest = undefined;
      if (fault === 'lostReply') {
        throw networkError;
      }
      return response;
    };
  }
}

async function runWrite(
  process: SimulatedPhone['process'],
  write: () => Promise<void>,
): Promise<void> {
  if (process.remainingWriteCount > 0) {
    process.remainingWriteCount -= 1;
    await write();
  }
  if (process.remainingWriteCount <= 0) {
    throw new Error('The simulated process has crashed.');
  }
}

function wrapStorage(
  storage: KeyValueStorage,
  process: SimulatedPhone['process'],
): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, value) =>
      runWrite(process, () => storage.setItem(key, value)),
    setMany: entries => runWrite(process, () => storage.setMany(entries)),
    removeItem: key => runWrite(process, () => storage.removeItem(key)),
    clear: () => runWrite(process, () => storage.clear()),
  };
}

function wrapTokenStore(
  tokenStore: TokenStore,
  process: SimulatedPhone['process'],
): TokenStore {
  return {
    readToken: () => tokenStore.readToken(),
    writeToken: token => runWrite(process, () => tokenStore.writeToken(token)),
    clearToken: () => runWrite(process, () => tokenStore.clearToken()),
  };
}
