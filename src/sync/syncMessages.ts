import type { AnyRecord, Schemas } from '../domain/records';
import { COLLECTION_NAMES } from '../storage/collections';
import type { RecordEntry } from '../storage/storedFormat';

export function buildSyncRequest(
  cursor: string | null,
  entries: RecordEntry[],
): Schemas['SyncRequest'] {
  const changes: Record<string, AnyRecord[]> = {};
  const deletions: Schemas['Deletion'][] = [];
  for (const { collection, id, updatedAt, record } of entries) {
    if (record) {
      (changes[collection] ??= []).push(record);
    } else {
      deletions.push({ collection, id, updatedAt });
    }
  }
  return { cursor, changes, deletions };
}

/** Leaves out collections that only a later release knows. */
export function readSyncResponse({
  changes,
  deletions,
}: Schemas['SyncResponse']): RecordEntry[] {
  const records = COLLECTION_NAMES.flatMap(collection =>
    (changes[collection] ?? []).map((record): RecordEntry => ({
      collection,
      id: record.id,
      updatedAt: record.updatedAt,
      syncStatus: 'synced',
      record,
    })),
  );
  const tombstones = deletions
    .filter(({ collection }) => COLLECTION_NAMES.includes(collection))
    .map((deletion): RecordEntry => ({
      ...deletion,
      syncStatus: 'synced',
      record: null,
    }));
  return [...records, ...tombstones];
}
