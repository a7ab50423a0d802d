import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor, Unsubscribe } from '../../src/services/types';

export class FakeNetwork implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  /** Returns an adapter that fails with a network error while offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}
