import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/localTime';
import {
  getProtocolWeekRange,
  summarizeProtocolWeek,
  type ProtocolWeekSummary,
} from '../../domain/protocolWeek';
import { getTreatmentStatus } from '../../domain/protocolWeekAdvice';
import { getNextWeekOffer } from '../../domain/protocolWeekOffer';
import { selectLocalNow, selectToday } from '../clock/clockSlice';
import {
  selectAllRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

// Exceeds the number of weeks that the list and the chat render at once.
const SUMMARY_CACHE_SIZE = 64;

const selectWeeks = (state: RootState) =>
  selectAllRecords(state, 'protocolWeeks');

const selectMedications = (state: RootState) =>
  selectAllRecords(state, 'medications');

/** Returns the start dates of all weeks, newest first. */
export const selectWeekStartDates = createSelector([selectWeeks], weeks =>
  weeks.map(({ startDate }) => startDate).reverse(),
);

export function selectWeekSessions(state: RootState, startDate: LocalDate) {
  const { from, to } = getProtocolWeekRange(startDate);
  return selectRecordsInRange(state, 'measurementSessions', from, to);
}

const summarizeMemoized = lruMemoize(summarizeProtocolWeek, {
  maxSize: SUMMARY_CACHE_SIZE,
});

/** Returns undefined if no week starts on `startDate`. */
export function selectProtocolWeek(
  state: RootState,
  startDate: LocalDate,
): ProtocolWeekSummary | undefined {
  const startDates = selectWeekStartDates(state);
  const index = startDates.indexOf(startDate);
  const profile = selectProfile(state);
  return index >= 0 && profile
    ? summarizeMemoized(
        startDate,
        selectWeekSessions(state, startDate),
        selectLocalNow(state),
        profile,
        startDates[index - 1],
      )
    : undefined;
}

function findLatestWeek(
  state: RootState,
  predicate: (week: ProtocolWeekSummary) => boolean,
): ProtocolWeekSummary | undefined {
  for (const startDate of selectWeekStartDates(state)) {
    const week = selectProtocolWeek(state, startDate);
    if (week && predicate(week)) {
      return week;
    }
  }
  return undefined;
}

/** Returns the summary of the week that starts last, whatever its status. */
export function selectLatestProtocolWeek(state: RootState) {
  return findLatestWeek(state, () => true);
}

export function selectLatestClosedWeek(state: RootState) {
  return findLatestWeek(state, ({ status }) => status !== 'active');
}

/** Skips incomplete weeks, whose provisional average is no baseline. */
export function selectPreviousCompletedWeek(
  state: RootState,
  startDate: LocalDate,
) {
  const previousStartDate = selectWeekStartDates(state).find(
    date =>
      date < startDate &&
      selectProtocolWeek(state, date)?.status === 'completed',
  );
  return previousStartDate
    ? selectProtocolWeek(state, previousStartDate)
    : undefined;
}

/** Returns null before the first week and while a week is active. */
export const selectNextWeekOffer = createSelector(
  [selectLatestProtocolWeek, selectMedications, selectToday],
  (week, medications, today) =>
    week ? getNextWeekOffer(week, medications, today) : null,
  { memoize: lruMemoize },
);

export function selectTreatmentStatus(state: RootState) {
  return getTreatmentStatus(
    selectProfile(state)?.hasHypertension ?? false,
    selectMedications(state),
    selectToday(state),
  );
}
