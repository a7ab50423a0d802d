import type { AnyRecord, CollectionName } from '../domain/records';
import { getCollection } from './collections';

/** Version of every stored value. A change needs a migration and its test. */
export const FORMAT_VERSION = 1;

export type SyncStatus = 'pending' | 'synced' | 'rejected';

/** A record with its sync status. `record` is null in a tombstone. */
export interface RecordEntry {
  collection: CollectionName;
  id: string;
  updatedAt: string;
  syncStatus: SyncStatus;
  record: AnyRecord | null;
}

const PARTITION_PREFIX = 'records/';

export function getEntryKey(entry: { collection: string; id: string }): string {
  return `${entry.collection}/${entry.id}`;
}

/** Returns `records/<collection>`, with `/<YYYY-MM>` if the collection grows. */
export function getPartitionKey({
  collection,
  record,
  updatedAt,
}: RecordEntry): string {
  const { getPartitionDate } = getCollection(collection);
  if (!getPartitionDate) {
    return PARTITION_PREFIX + collection;
  }
  const date = record ? getPartitionDate(record) : updatedAt;
  return `${PARTITION_PREFIX}${collection}/${date.slice(0, 7)}`;
}

export function isPartitionKey(key: string): boolean {
  return key.startsWith(PARTITION_PREFIX);
}

/** Returns the partition's `YYYY-MM`, or undefined for a small collection. */
export function getPartitionMonth(key: string): string | undefined {
  return key.split('/')[2]?.slice(0, 7);
}

/** Returns the key that takes the writes while `key` holds an unreadable value. */
export function getOverflowKey(key: string): string {
  return `${key}+`;
}

export function serializePartition(entries: RecordEntry[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, entries });
}

/** Throws if `text` is not a partition that this release can read. */
export function parsePartition(text: string): RecordEntry[] {
  const partition: { version: number; entries: RecordEntry[] } =
    JSON.parse(text);
  if (partition.version !== FORMAT_VERSION) {
    throw new Error(`Unsupported partition version ${partition.version}.`);
  }
  if (!partition.entries.every(isWellFormedEntry)) {
    throw new Error('A partition entry lacks its id, collection or sort key.');
  }
  return partition.entries;
}

function isWellFormedEntry({ collection, id, record }: RecordEntry): boolean {
  const { getSortKey } = getCollection(collection);
  return (
    typeof id === 'string' &&
    (record === null || typeof getSortKey(record) === 'string')
  );
}
