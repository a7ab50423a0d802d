import type { AppLifecycle, Unsubscribe } from '../../src/services/types';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.forEach(listener => listener(isForeground));
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
