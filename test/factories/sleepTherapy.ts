import { addDays, type LocalDate } from '../../src/domain/localTime';
import { createNaturalId } from '../../src/domain/recordIds';
import type { SleepEntry, SleepTherapy } from '../../src/domain/records';
import { buildSleepEntry } from './sleepEntry';

/** By default the first window is 23:30 to 06:30, for the rise dates 5 to 11 January 2027. */
export function buildSleepTherapy(
  overrides: Partial<SleepTherapy> = {},
): SleepTherapy {
  const startedAt = overrides.startedAt ?? '2027-01-04';
  const createdAt = `${startedAt}T10:00:00.000Z`;
  return {
    id: createNaturalId('sleepTherapy', startedAt),
    createdAt,
    updatedAt: createdAt,
    startedAt,
    riseTime: '06:30',
    initialWindowMinutes: 420,
    hasDoctorApproval: false,
    reviewedWeekCount: 0,
    hasBedtimeReminder: false,
    hasMorningReminder: false,
    stoppedOn: null,
    stopReason: null,
    ...overrides,
  };
}

/** Builds consecutive nights of 500 minutes in bed, each with `efficiency`. */
export function buildNights(
  firstDate: LocalDate,
  count: number,
  efficiency: number,
): SleepEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildSleepEntry({
      date: addDays(firstDate, index),
      bedtime: '22:10',
      riseTime: '06:30',
      latencyMin: 0,
      awakeMin: 5 * (100 - efficiency),
    }),
  );
}
