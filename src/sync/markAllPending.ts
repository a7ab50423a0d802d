import type { RecordStore } from '../storage/RecordStore';
import { isPartitionKey, parsePartition } from '../storage/storedFormat';

/**
 * Marks every synced record and tombstone as pending, one partition per write.
 * Idempotent. The history of `store` must be loaded.
 */
export async function markAllPending(store: RecordStore): Promise<void> {
  const { database, unreadableKeys } = store;
  const keys = await database.enqueueTask(storage => storage.getAllKeys());
  for (const key of keys.filter(isPartitionKey)) {
    const text = unreadableKeys.has(key)
      ? null
      : await database.enqueueTask(storage => storage.getItem(key));
    const storedEntries = text ? parsePartition(text) : [];
    await store.writeEntries(readEntry =>
      storedEntries.flatMap(({ collection, id }) => {
        const entry = readEntry(collection, id);
        return entry?.syncStatus === 'synced'
          ? [{ ...entry, syncStatus: 'pending' }]
          : [];
      }),
    );
  }
}
