import type { CollectionName, RecordDraft, RecordOf } from '../domain/records';
import type { RecordEntry } from './storedFormat';

/** An edit outranks the version it replaces, even if this phone's clock is behind. */
function getEditStamp(previous: RecordEntry | undefined, now: Date): string {
  const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}

export function buildSavedEntry<Name extends CollectionName>(
  collection: Name,
  draft: RecordDraft<Name>,
  previous: RecordEntry | undefined,
  now: Date,
): RecordEntry {
  const updatedAt = getEditStamp(previous, now);
  // A record that an undo saves again carries its own `createdAt`.
  const record = {
    createdAt: previous?.record?.createdAt ?? now.toISOString(),
    ...draft,
    updatedAt,
  } as RecordOf<Name>;
  return {
    collection,
    id: record.id,
    updatedAt,
    syncStatus: 'pending',
    record,
  };
}

export function buildTombstone(previous: RecordEntry, now: Date): RecordEntry {
  return {
    ...previous,
    updatedAt: getEditStamp(previous, now),
    syncStatus: 'pending',
    record: null,
  };
}
