import { createSerialQueue } from '../concurrency/serialQueue';
import type { KeyValueStorage } from '../services/types';

export class DatabaseClosedError extends Error {
  constructor() {
    super('The database is closed and accepts no further tasks.');
  }
}

/** Runs every task on one key-value storage serially, in submission order. */
export class Database {
  private readonly enqueue = createSerialQueue();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  enqueueTask<Result>(
    task: (storage: KeyValueStorage) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(() => {
      if (this.isClosed) {
        throw new DatabaseClosedError();
      }
      return task(this.storage);
    });
  }

  /** Finishes the queued tasks and rejects all later ones. */
  close({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    return this.enqueueTask(async storage => {
      if (shouldErase) {
        await storage.clear();
      }
      this.isClosed = true;
    });
  }
}
