import { getRetryDelayMs } from './retryDelay';

const EDIT_DEBOUNCE_MS = 500;

/** Runs one sync at a time, and retries a failed one with exponential backoff. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private isStopped = false;

  /** `runSync` resolves to false if it should be retried, and never rejects. */
  constructor(private readonly runSync: () => Promise<boolean>) {}

  /** Resolves when a run that started after this call has ended. */
  runNow(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  runAfterEdit(): void {
    this.setTimer(EDIT_DEBOUNCE_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      clearTimeout(this.timer);
      if (await this.runSync()) {
        this.failureCount = 0;
      } else {
        this.setTimer(getRetryDelayMs(this.failureCount));
        this.failureCount += 1;
      }
    }
    // Cleared synchronously, or a request could join a loop that has ended.
    this.currentRun = null;
  }

  private setTimer(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) {
      this.timer = setTimeout(() => this.runNow(), delayMs);
    }
  }
}
