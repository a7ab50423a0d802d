import { addDays, type LocalDate } from '../../domain/localTime';
import type { SleepEntry } from '../../domain/records';
import { getLastNightDate } from '../../domain/sleep';
import {
  createDefaultSleepAnswers,
  toSleepAnswers,
  type SleepAnswers,
} from '../../domain/sleepAnswers';
import { selectNowMs, selectTimeZone } from '../clock/clockSlice';
import {
  selectLatestRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import { selectSleepWindow } from '../sleepTherapy/sleepTherapySelectors';
import type { RootState } from '../types';

const PREFILL_LOOKBACK_DAYS = 30;

export function selectLastNightDate(state: RootState): LocalDate {
  return getLastNightDate(selectNowMs(state), selectTimeZone(state));
}

export function selectSleepEntry(
  state: RootState,
  riseDate: LocalDate,
): SleepEntry | undefined {
  return selectRecordsInRange(state, 'sleepEntries', riseDate, riseDate)[0];
}

export function selectHasLastNightEntry(state: RootState): boolean {
  return selectSleepEntry(state, selectLastNightDate(state)) !== undefined;
}

/**
 * Returns the saved answers of `riseDate`, else defaults from the previous night.
 * A therapy window that is new since that night provides the times. Not memoized.
 */
export function getInitialSleepAnswers(
  state: RootState,
  riseDate: LocalDate,
): SleepAnswers {
  const entry = selectSleepEntry(state, riseDate);
  if (entry) {
    return toSleepAnswers(entry);
  }
  const previousEntry =
    selectRecordsInRange(
      state,
      'sleepEntries',
      addDays(riseDate, -PREFILL_LOOKBACK_DAYS),
      riseDate,
    ).at(-1) ?? selectLatestRecords(state, 'sleepEntries', 1)[0];
  const window = selectSleepWindow(state, riseDate);
  const previousWindow =
    previousEntry && selectSleepWindow(state, previousEntry.date);
  return {
    ...createDefaultSleepAnswers(previousEntry),
    ...(window?.bedtime !== previousWindow?.bedtime && window),
  };
}
