import { weakMapMemoize } from '@reduxjs/toolkit';
import { isDateInRange, type LocalDate } from '../../domain/localTime';
import { PROFILE_ID } from '../../domain/recordIds';
import type {
  AnyRecord,
  CollectionName,
  Profile,
  RecordOf,
} from '../../domain/records';
import { getCollection } from '../../storage/collections';
import type { RootState } from '../types';
import type { MonthIndex } from './monthIndex';

type MonthRecords = readonly AnyRecord[];

const EMPTY_INDEX: MonthIndex = {};
const NO_RECORDS: MonthRecords = [];

function selectMonthIndex(state: RootState, collection: CollectionName) {
  return state.records.collections[collection] ?? EMPTY_INDEX;
}

const listMonths = weakMapMemoize((index: MonthIndex) =>
  Object.keys(index).sort(),
);

// These two are memoized on the months that they read, so a change to any other
// month, as while the history loads, keeps the result and re-renders nothing.
const joinLatest = weakMapMemoize(
  (count: number, ...months: MonthRecords[]) => {
    const records = months.flat();
    return records.slice(Math.max(0, records.length - count));
  },
);

const joinInRange = weakMapMemoize(
  (
    collection: CollectionName,
    from: LocalDate,
    to: LocalDate,
    ...months: MonthRecords[]
  ) => {
    const { getSortKey } = getCollection(collection);
    return months
      .flat()
      .filter(record =>
        isDateInRange(getSortKey(record).slice(0, 10), { from, to }),
      );
  },
);

const listLatest = weakMapMemoize((index: MonthIndex, count: number) => {
  const months: MonthRecords[] = [];
  let recordCount = 0;
  for (const month of [...listMonths(index)].reverse()) {
    if (recordCount >= count) {
      break;
    }
    const records = index[month] ?? NO_RECORDS;
    months.unshift(records);
    recordCount += records.length;
  }
  return joinLatest(count, ...months);
});

const listInRange = weakMapMemoize(
  (
    index: MonthIndex,
    collection: CollectionName,
    from: LocalDate,
    to: LocalDate,
  ) => {
    const months = listMonths(index)
      .filter(month => from.slice(0, 7) <= month && month <= to.slice(0, 7))
      .map(month => index[month] ?? NO_RECORDS);
    return joinInRange(collection, from, to, ...months);
  },
);

const findById = weakMapMemoize((index: MonthIndex, id: string) => {
  for (const month of [...listMonths(index)].reverse()) {
    const match = index[month]?.find(record => record.id === id);
    if (match) {
      return match;
    }
  }
  return undefined;
});

/** Returns the last `count` records, oldest first. */
export function selectLatestRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  count: number,
): RecordOf<Name>[] {
  const index = selectMonthIndex(state, collection);
  return listLatest(index, count) as RecordOf<Name>[];
}

/** Returns a whole collection, oldest first. For small collections. */
export function selectAllRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordOf<Name>[] {
  return selectLatestRecords(state, collection, Infinity);
}

/** Returns the records dated `from` to `to` inclusive, oldest first. */
export function selectRecordsInRange<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  from: LocalDate,
  to: LocalDate,
): RecordOf<Name>[] {
  const index = selectMonthIndex(state, collection);
  return listInRange(index, collection, from, to) as RecordOf<Name>[];
}

export function selectRecordById<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const index = selectMonthIndex(state, collection);
  return findById(index, id) as RecordOf<Name> | undefined;
}

/** The profile exists from the end of onboarding on. */
export function selectProfile(state: RootState): Profile | undefined {
  return selectRecordById(state, 'profiles', PROFILE_ID);
}
