import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor, Unsubscribe } from '../../src/services/types';

export class FakeNetwork implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  /** Returns an adapter that fails with a network error while offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isConnected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}
