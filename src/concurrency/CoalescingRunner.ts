import { createSerialQueue } from './serialQueue';

/** Runs one task serially. All requests made during a run share the next run. */
export class CoalescingRunner {
  private readonly enqueue = createSerialQueue();
  private queuedRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves when a run that started after this call has ended. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.enqueue(async () => {
      this.queuedRun = null;
      if (!this.isStopped) {
        await this.task();
      }
    });
    return this.queuedRun;
  }

  /** Resolves when the current run has ended. No other run starts. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.enqueue(async () => {});
  }
}
