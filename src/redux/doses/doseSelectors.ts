import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { resolveDoses, type Dose } from '../../domain/doses';
import { listScheduledDoses } from '../../domain/doseSchedule';
import { listDates, type LocalDate } from '../../domain/localTime';
import type { DoseEvent, Medication } from '../../domain/records';
import { selectNowMs, selectTimeZone } from '../clock/clockSlice';
import {
  selectAllRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

/** More than the ranges that all mounted screens ask for at once. */
const RANGE_CACHE_SIZE = 24;

// Hashing the dose ids dominates the cost, and ranges overlap.
const listDateDoses = weakMapMemoize(
  (medications: Medication[], timeZone: string, date: LocalDate) =>
    listScheduledDoses(medications, { from: date, to: date }, timeZone),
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
