import type { RecordStore } from '../storage/RecordStore';

/**
 * Marks every synced record and tombstone as pending, one partition per write.
 * Idempotent. The history of `store` must be loaded.
 */
export async function markAllPending(store: RecordStore): Promise<void> {
  for (const partitionEntries of store.listEntriesByPartition()) {
    await store.writeEntries(readEntry =>
      partitionEntries.flatMap(({ collection, id }) => {
        const entry = readEntry(collection, id);
        return entry?.syncStatus === 'synced'
          ? [{ ...entry, syncStatus: 'pending' }]
          : [];
      }),
    );
  }
}
