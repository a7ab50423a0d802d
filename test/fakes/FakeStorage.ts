import type { KeyValueStorage } from '../../src/services/types';

/** In-memory databases that outlive a restart of the app. */
export class FakeStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  private readonly databases = new Map<string, Map<string, string>>();

  /** Returns the live entries of `databaseName`, to inspect or corrupt them. */
  getEntries(databaseName: string): Map<string, string> {
    const entries = this.databases.get(databaseName) ?? new Map();
    this.databases.set(databaseName, entries);
    return entries;
  }

  getNonEmptyDatabaseNames(): string[] {
    return [...this.databases.keys()].filter(
      name => this.getEntries(name).size > 0,
    );
  }

  openDatabase(databaseName: string): KeyValueStorage {
    const entries = this.getEntries(databaseName);
    const getValue = (key: string) => entries.get(key) ?? null;
    return {
      getItem: key => this.runRead(() => getValue(key)),
      getMany: keys =>
        this.runRead(() =>
          Object.fromEntries(keys.map(key => [key, getValue(key)])),
        ),
      getAllKeys: () => this.runRead(() => [...entries.keys()]),
      setItem: (key, value) => this.runWrite(() => entries.set(key, value)),
      setMany: newEntries =>
        this.runWrite(() => {
          for (const [key, value] of Object.entries(newEntries)) {
            entries.set(key, value);
          }
        }),
      removeItem: key => this.runWrite(() => entries.delete(key)),
      clear: () => this.runWrite(() => entries.clear()),
    };
  }

  private async runRead<Result>(operation: () => Result): Promise<Result> {
    if (this.shouldFailReads) {
      throw new Error('Storage read failed: shouldFailReads is true');
    }
    return operation();
  }

  private async runWrite(operation: () => void): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error('Storage write failed: shouldFailWrites is true');
    }
    operation();
  }
}
