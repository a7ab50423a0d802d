import type { AnyRecord, CollectionName } from '../domain/records';
import type { KeyValueStorage } from '../services/types';
import type { Database } from './Database';
import {
  getEntryKey,
  getOverflowKey,
  getPartitionKey,
  getPartitionMonth,
  isPartitionKey,
  parsePartition,
  serializePartition,
  type RecordEntry,
  type SyncStatus,
} from './storedFormat';

export interface RecordChange {
  collection: CollectionName;
  previous: AnyRecord | null;
  next: AnyRecord | null;
}

export interface RecordStoreUpdate {
  changes: RecordChange[];
  pendingEntries: RecordEntry[];
  rejectedEntries: RecordEntry[];
  unreadableKeys: string[];
}

export type EntryReader = (
  collection: CollectionName,
  id: string,
) => RecordEntry | undefined;

/** Partitions per history read, so that a write never waits long behind one. */
const HISTORY_BATCH_SIZE = 12;

/**
 * Keeps one user's records, partitioned by collection and month. Memory and
 * the listener change only after the storage write has resolved.
 */
export class RecordStore {
  private readonly partitions = new Map<string, Map<string, RecordEntry>>();
  private readonly partitionKeysByEntry = new Map<string, string>();
  private readonly unsyncedEntries = new Map<string, RecordEntry>();
  private readonly unloadedKeys = new Set<string>();
  readonly unreadableKeys = new Set<string>();

  constructor(
    readonly database: Database,
    private readonly onUpdate: (update: RecordStoreUpdate) => void,
  ) {}

  /** Loads the small collections and the partitions from `firstMonth` on. */
  loadRecent(firstMonth: string): Promise<void> {
    return this.database.enqueueTask(async storage => {
      const keys = (await storage.getAllKeys()).filter(isPartitionKey);
      keys.forEach(key => this.unloadedKeys.add(key));
      await this.loadPartitions(storage, this.listUnloadedKeys(firstMonth));
    });
  }

  /** Loads the remaining partitions from `firstMonth` on, by default all of them. */
  async loadHistory(firstMonth = ''): Promise<void> {
    while (this.listUnloadedKeys(firstMonth).length > 0) {
      await this.database.enqueueTask(storage =>
        this.loadPartitions(
          storage,
          this.listUnloadedKeys(firstMonth).slice(-HISTORY_BATCH_SIZE),
        ),
      );
    }
  }

  listPendingEntries(): RecordEntry[] {
    return this.listUnsyncedEntries('pending');
  }

  listEntriesByPartition(): RecordEntry[][] {
    return [...this.partitions.values()].map(partition => [
      ...partition.values(),
    ]);
  }

  /**
   * Writes the entries that `buildEntries` returns in one transaction. It runs
   * inside the write queue, and again if it names a partition not yet loaded.
   */
  writeEntries(
    buildEntries: (readEntry: EntryReader) => RecordEntry[],
  ): Promise<RecordEntry[]> {
    const readEntry: EntryReader = (collection, id) =>
      this.findEntry(getEntryKey({ collection, id }));

    return this.database.enqueueTask(async storage => {
      let entries = buildEntries(readEntry);
      let missingKeys = this.findUnloadedKeys(entries);
      while (missingKeys.length > 0) {
        await this.loadPartitions(storage, missingKeys);
        entries = buildEntries(readEntry);
        missingKeys = this.findUnloadedKeys(entries);
      }
      if (entries.length > 0) {
        await storage.setMany(this.serializePartitionsWith(entries));
        this.publishChanges(
          entries.map(entry =>
            this.indexEntry(entry, this.findPartitionKey(entry)),
          ),
        );
      }
      return entries;
    });
  }

  private listUnsyncedEntries(syncStatus: SyncStatus): RecordEntry[] {
    return [...this.unsyncedEntries.values()].filter(
      entry => entry.syncStatus === syncStatus,
    );
  }

  private listUnloadedKeys(firstMonth: string): string[] {
    return [...this.unloadedKeys].filter(
      key => (getPartitionMonth(key) ?? firstMonth) >= firstMonth,
    );
  }

  private findEntry(entryKey: string): RecordEntry | undefined {
    const partitionKey = this.partitionKeysByEntry.get(entryKey);
    return partitionKey === undefined
      ? undefined
      : this.partitions.get(partitionKey)?.get(entryKey);
  }

  /** A known entry stays in its partition; an unreadable one is never written. */
  private findPartitionKey(entry: RecordEntry): string {
    let key =
      this.partitionKeysByEntry.get(getEntryKey(entry)) ??
      getPartitionKey(entry);
    while (this.unreadableKeys.has(key)) {
      key = getOverflowKey(key);
    }
    return key;
  }

  private findUnloadedKeys(entries: RecordEntry[]): string[] {
    const keys = new Set(entries.map(entry => this.findPartitionKey(entry)));
    return [...keys].filter(key => this.unloadedKeys.has(key));
  }

  private serializePartitionsWith(
    entries: RecordEntry[],
  ): Record<string, string> {
    const copies = new Map<string, Map<string, RecordEntry>>();
    for (const entry of entries) {
      const key = this.findPartitionKey(entry);
      const copy = copies.get(key) ?? new Map(this.partitions.get(key));
      copies.set(key, copy.set(getEntryKey(entry), entry));
    }
    return Object.fromEntries(
      [...copies].map(([key, copy]) => [
        key,
        serializePartition([...copy.values()]),
      ]),
    );
  }

  private async loadPartitions(
    storage: KeyValueStorage,
    keys: string[],
  ): Promise<void> {
    const values = await storage.getMany(keys);
    const changes: RecordChange[] = [];
    for (const key of keys) {
      this.unloadedKeys.delete(key);
      for (const entry of this.readPartition(key, values[key])) {
        // A write before the history has loaded can store an id a second time.
        const known = this.findEntry(getEntryKey(entry));
        if (!known || known.updatedAt < entry.updatedAt) {
          changes.push(this.indexEntry(entry, key));
        }
      }
    }
    this.publishChanges(changes);
  }

  private readPartition(key: string, text?: string | null): RecordEntry[] {
    try {
      return text ? parsePartition(text) : [];
    } catch {
      this.unreadableKeys.add(key);
      return [];
    }
  }

  private indexEntry(entry: RecordEntry, partitionKey: string): RecordChange {
    const entryKey = getEntryKey(entry);
    const previous = this.findEntry(entryKey)?.record ?? null;
    const previousPartitionKey = this.partitionKeysByEntry.get(entryKey);
    if (previousPartitionKey && previousPartitionKey !== partitionKey) {
      this.partitions.get(previousPartitionKey)?.delete(entryKey);
    }

    const partition = this.partitions.get(partitionKey) ?? new Map();
    this.partitions.set(partitionKey, partition.set(entryKey, entry));
    this.partitionKeysByEntry.set(entryKey, partitionKey);
    if (entry.syncStatus === 'synced') {
      this.unsyncedEntries.delete(entryKey);
    } else {
      this.unsyncedEntries.set(entryKey, entry);
    }
    return { collection: entry.collection, previous, next: entry.record };
  }

  private publishChanges(changes: RecordChange[]): void {
    this.onUpdate({
      changes: changes.filter(change => change.previous !== change.next),
      pendingEntries: this.listPendingEntries(),
      rejectedEntries: this.listUnsyncedEntries('rejected'),
      unreadableKeys: [...this.unreadableKeys],
    });
  }
}
