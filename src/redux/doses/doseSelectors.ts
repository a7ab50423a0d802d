import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { getMissedAtMs, resolveDoses, type Dose } from '../../domain/doses';
import { listScheduledDoses } from '../../domain/doseSchedule';
import { addDays, listDates, type LocalDate } from '../../domain/localTime';
import type { DoseEvent, Medication } from '../../domain/records';
import { selectNowMs, selectTimeZone, selectToday } from '../clock/clockSlice';
import {
  selectAllRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

/** More than the ranges that all mounted screens ask for at once. */
const RANGE_CACHE_SIZE = 24;
/** More than the dates of the longest report. */
const DATE_CACHE_SIZE = 1200;

// Hashing the dose ids dominates the cost, and ranges overlap.
const listDateDoses = weakMapMemoize(
  (medications: Medication[], timeZone: string, date: LocalDate) =>
    listScheduledDoses(medications, { from: date, to: date }, timeZone),
  { maxSize: DATE_CACHE_SIZE },
);

const listDoses = lruMemoize(
  (
    medications: Medication[],
    events: DoseEvent[],
    from: LocalDate,
    to: LocalDate,
    timeZone: string,
    nowMs: number,
  ) => {
    const medicationIds = new Set(medications.map(({ id }) => id));
    return resolveDoses(
      listDates({ from, to }).flatMap(date =>
        listDateDoses(medications, timeZone, date),
      ),
      events.filter(({ medicationId }) => medicationIds.has(medicationId)),
      nowMs,
    );
  },
  { maxSize: RANGE_CACHE_SIZE },
);

/** Returns the doses dated `from` to `to` inclusive with their status, by time. */
export function selectDoses(
  state: RootState,
  from: LocalDate,
  to: LocalDate,
): Dose[] {
  return listDoses(
    selectAllRecords(state, 'medications'),
    selectRecordsInRange(state, 'doseEvents', from, to),
    from,
    to,
    selectTimeZone(state),
    selectNowMs(state),
  );
}

/** Returns today's doses, preceded by last night's until they would be missed. */
export const selectCurrentDoses = createSelector(
  [
    (state: RootState) =>
      selectDoses(state, addDays(selectToday(state), -1), selectToday(state)),
    selectToday,
    selectNowMs,
  ],
  (doses, today, nowMs) =>
    doses.filter(dose => dose.date === today || nowMs < getMissedAtMs(dose)),
  { memoize: lruMemoize },
);

// Pages count doses, not days, so a long break in treatment cannot yield an empty page.
const findHistoryStart = lruMemoize(
  (
    medications: Medication[],
    timeZone: string,
    today: LocalDate,
    minimumDoseCount: number,
  ) => {
    const [firstDate = today] = medications
      .flatMap(({ schedules }) =>
        schedules.map(({ effectiveDate }) => effectiveDate),
      )
      .sort();
    let from = today;
    let doseCount = 0;
    while (from > firstDate && doseCount < minimumDoseCount) {
      from = addDays(from, -1);
      doseCount += listDateDoses(medications, timeZone, from).length;
    }
    return { from, hasOlderDoses: from > firstDate };
  },
);

/** Returns the latest date from which `minimumDoseCount` doses precede today. */
export function selectHistoryStart(state: RootState, minimumDoseCount: number) {
  return findHistoryStart(
    selectAllRecords(state, 'medications'),
    selectTimeZone(state),
    selectToday(state),
    minimumDoseCount,
  );
}
