import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import type { LocalDate } from '../../domain/localTime';
import type { CollectionName, RecordOf } from '../../domain/records';
import { selectLatestRecords } from '../../redux/records/recordSelectors';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import type { RootState } from '../../redux/types';

export interface DiaryEntry {
  id: string;
}

interface DiaryPage<Entry> {
  /** Oldest first, and memoized. */
  entries: readonly Entry[];
  hasOlderEntries: boolean;
}

/** Describes a diary as data, so that one mounted `DiaryList` can show each in turn. */
export interface Diary<Entry extends DiaryEntry = DiaryEntry> {
  icon: IconName;
  groupPeriod: 'day' | 'week';
  /** Returns about the latest `entryLimit` entries. */
  selectPage(state: RootState, entryLimit: number): DiaryPage<Entry>;
  getDate(entry: Entry): LocalDate;
  renderOverview(
    entries: readonly Entry[],
    today: LocalDate,
  ): ReactElement | null;
  renderEntry(entry: Entry): ReactElement;
  emptyState: ReactElement;
}

export function selectRecordPage<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  entryLimit: number,
): DiaryPage<RecordOf<Name>> {
  const entries = selectLatestRecords(state, collection, entryLimit);
  return {
    entries,
    // A short page is the last one only after the history has loaded.
    hasOlderEntries:
      entries.length === entryLimit || !selectIsHistoryLoaded(state),
  };
}
