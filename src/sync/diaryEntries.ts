import type { CollectionName } from '../domain/records';
import type { RecordEntry } from '../storage/storedFormat';

const DIARY_COLLECTIONS = new Set<CollectionName>([
  'doseEvents',
  'glucoseEntries',
  'measurementSessions',
  'medications',
  'sleepEntries',
]);

/**
 * Counts what the user calls an entry. Chat messages, settings and tombstones
 * are left out: one reading or deletion can write many of them.
 */
export function countDiaryEntries(entries: RecordEntry[]): number {
  return entries.filter(
    ({ collection, record }) =>
      record !== null && DIARY_COLLECTIONS.has(collection),
  ).length;
}
