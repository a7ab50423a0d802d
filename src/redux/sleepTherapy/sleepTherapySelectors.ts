import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import {
  getTrailingRange,
  isDateInRange,
  type LocalDate,
} from '../../domain/localTime';
import type { SleepEntry, SleepTherapy } from '../../domain/records';
import {
  BASELINE_ENTRY_COUNT,
  calculateTherapyProgress,
  getNextRiseDate,
  getTherapyRange,
  listTherapyWeeks,
  type SleepWindow,
} from '../../domain/sleepTherapy';
import { selectLocalNow } from '../clock/clockSlice';
import {
  selectAllRecords,
  selectLatestRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

const BASELINE_LOOKBACK_DAY_COUNT = 365;
const NO_ENTRIES: SleepEntry[] = [];
const listMemoizedWeeks = weakMapMemoize(listTherapyWeeks);

/** The latest therapy supersedes the others, such as one started on another phone. */
export function selectLatestTherapy(
  state: RootState,
): SleepTherapy | undefined {
  return selectLatestRecords(state, 'sleepTherapies', 1)[0];
}

export function selectTherapyEntries(
  state: RootState,
  therapy: SleepTherapy | undefined,
): SleepEntry[] {
  if (!therapy) {
    return NO_ENTRIES;
  }
  const { from, to } = getTherapyRange(therapy);
  return selectRecordsInRange(state, 'sleepEntries', from, to);
}

export function selectTherapyWeeks(state: RootState, therapy: SleepTherapy) {
  return listMemoizedWeeks(therapy, selectTherapyEntries(state, therapy));
}

/** Returns the window prescribed for the night that ends on `riseDate`. */
export function selectSleepWindow(
  state: RootState,
  riseDate: LocalDate,
): SleepWindow | undefined {
  const therapy = selectAllRecords(state, 'sleepTherapies')
    .filter(({ startedAt }) => startedAt < riseDate)
    .at(-1);
  return (
    therapy &&
    selectTherapyWeeks(state, therapy).find(({ riseDates }) =>
      isDateInRange(riseDate, riseDates),
    )?.window
  );
}

function selectNextRiseDate(state: RootState): LocalDate | undefined {
  const therapy = selectLatestTherapy(state);
  return therapy && getNextRiseDate(therapy.riseTime, selectLocalNow(state));
}

export const selectTherapyProgress = createSelector(
  [
    selectLatestTherapy,
    (state: RootState) =>
      selectTherapyEntries(state, selectLatestTherapy(state)),
    selectNextRiseDate,
  ],
  (therapy, entries, nextRiseDate) =>
    therapy && nextRiseDate
      ? calculateTherapyProgress(therapy, entries, nextRiseDate)
      : undefined,
  { memoize: lruMemoize },
);

/** Returns the entries that a therapy started now would be based on. */
export function selectBaselineEntries(state: RootState): SleepEntry[] {
  return selectLatestRecords(state, 'sleepEntries', BASELINE_ENTRY_COUNT);
}

export function selectEntriesBeforeTherapy(
  state: RootState,
  { startedAt }: SleepTherapy,
): SleepEntry[] {
  const { from, to } = getTrailingRange(startedAt, BASELINE_LOOKBACK_DAY_COUNT);
  return selectRecordsInRange(state, 'sleepEntries', from, to);
}

export function selectIsTherapyReviewDue(state: RootState): boolean {
  return Boolean(selectTherapyProgress(state)?.unreviewedWeeks.length);
}
