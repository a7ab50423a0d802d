import { CoalescingRunner } from '../concurrency/CoalescingRunner';
import type { Clock } from '../services/types';
import { getRetryDelayMs } from './retryDelay';

const EDIT_DEBOUNCE_MS = 500;

export interface SyncResult {
  shouldRetry: boolean;
  /** The server's `Retry-After`. No run starts before it has elapsed. */
  retryAfterMs?: number;
}

/** Times the syncs: debounces edits, and retries a failed run with exponential backoff. */
export class SyncScheduler {
  private readonly runner = new CoalescingRunner(() => this.attemptSync());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** An instant, since the phone suspends `timer` in the background. */
  private throttledUntilMs: number | null = null;

  /** `runSync` never rejects. */
  constructor(
    private readonly clock: Clock,
    private readonly runSync: () => Promise<SyncResult>,
  ) {}

  /**
   * Resolves when a run that started after this call has ended. During a
   * `Retry-After` it resolves without a run, and the retry serves the request.
   */
  runNow(): Promise<void> {
    return this.runner.requestRun();
  }

  runAfterEdit(): void {
    if (!this.isThrottled()) {
      this.setTimer(EDIT_DEBOUNCE_MS);
    }
  }

  stop(): void {
    this.runner.stop().then(() => clearTimeout(this.timer));
  }

  private isThrottled(): boolean {
    return (
      this.throttledUntilMs !== null &&
      this.clock.getNow().getTime() < this.throttledUntilMs
    );
  }

  private async attemptSync(): Promise<void> {
    if (this.isThrottled()) {
      return;
    }
    clearTimeout(this.timer);
    const { shouldRetry, retryAfterMs = 0 } = await this.runSync();
    this.throttledUntilMs =
      shouldRetry && retryAfterMs > 0
        ? this.clock.getNow().getTime() + retryAfterMs
        : null;
    if (shouldRetry) {
      this.setTimer(retryAfterMs + getRetryDelayMs(this.failureCount));
      this.failureCount += 1;
    } else {
      this.failureCount = 0;
    }
  }

  private setTimer(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      // A clock that was set back must not cancel the retry.
      this.throttledUntilMs = null;
      this.runNow();
    }, delayMs);
  }
}
