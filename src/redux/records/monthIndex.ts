import type { AnyRecord, CollectionName } from '../../domain/records';
import { getCollection } from '../../storage/collections';
import type { RecordChange } from '../../storage/RecordStore';

/** A collection's records by `YYYY-MM`, so that a change or a query touches only its months. */
export type MonthIndex = Readonly<Record<string, readonly AnyRecord[]>>;

export type CollectionIndexes = Partial<Record<CollectionName, MonthIndex>>;

export function applyRecordChanges(
  indexes: CollectionIndexes,
  changes: RecordChange[],
): CollectionIndexes {
  const result = { ...indexes };
  for (const collection of new Set(changes.map(change => change.collection))) {
    result[collection] = updateMonthIndex(
      collection,
      indexes[collection] ?? {},
      changes.filter(change => change.collection === collection),
    );
  }
  return result;
}

function updateMonthIndex(
  collection: CollectionName,
  index: MonthIndex,
  changes: RecordChange[],
): MonthIndex {
  const { getSortKey } = getCollection(collection);
  const changedMonths = new Map<string, Map<string, AnyRecord>>();

  function getMonthRecords(record: AnyRecord): Map<string, AnyRecord> {
    const month = getSortKey(record).slice(0, 7);
    const records =
      changedMonths.get(month) ??
      new Map(index[month]?.map(stored => [stored.id, stored]));
    changedMonths.set(month, records);
    return records;
  }

  for (const { previous, next } of changes) {
    if (previous) {
      getMonthRecords(previous).delete(previous.id);
    }
    if (next) {
      getMonthRecords(next).set(next.id, next);
    }
  }

  const result = { ...index };
  for (const [month, records] of changedMonths) {
    // The id breaks ties, so that every phone shows the same order.
    result[month] = [...records.values()]
      .map(record => ({ record, key: getSortKey(record) + record.id }))
      .sort((left, right) => (left.key < right.key ? -1 : 1))
      .map(({ record }) => record);
  }
  // Immer does not descend into a frozen object, which saves a walk over every record.
  return Object.freeze(result);
}
