const EDIT_DEBOUNCE_MS = 500;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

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
        this.setTimer(this.getRetryDelayMs());
        this.failureCount += 1;
      }
    }
    // Cleared synchronously, or a request could join a loop that has ended.
    this.currentRun = null;
  }

  /** The jitter keeps phones from returning to a recovered server all at once. */
  private getRetryDelayMs(): number {
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    return delayMs * (0.5 + Math.random() / 2);
  }

  private setTimer(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) {
      this.timer = setTimeout(() => this.runNow(), delayMs);
    }
  }
}
