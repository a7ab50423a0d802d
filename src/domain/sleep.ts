import {
  addDays,
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
} from './localTime';
import { createNaturalId } from './recordIds';
import type { SleepEntry } from './records';
import { calculateRoundedMean } from './statistics';

/** `bedtime` and `riseTime` are ISO instants. */
export type SleepPeriod = Pick<
  SleepEntry,
  'bedtime' | 'riseTime' | 'latencyMin' | 'awakeMin'
>;

export function createSleepEntryId(riseDate: LocalDate): string {
  return createNaturalId('sleepEntry', riseDate);
}

const EARLIEST_MORNING_TIME = '04:00';

/** Returns the date of rising of the latest night that has ended. */
export function getLastNightDate(nowMs: number, timeZone: string): LocalDate {
  const { date, time } = toLocalDateTime(new Date(nowMs), timeZone);
  return time < EARLIEST_MORNING_TIME ? addDays(date, -1) : date;
}

/** Returns the elapsed minutes between two ISO instants. */
export function countMinutesBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);
}

export function calculateMinutesInBed(period: SleepPeriod): number {
  return countMinutesBetween(period.bedtime, period.riseTime);
}

export function calculateSleepMinutes(period: SleepPeriod): number {
  return calculateMinutesInBed(period) - period.latencyMin - period.awakeMin;
}

/** Returns a percentage rounded half up. `riseTime` must be after `bedtime`. */
export function calculateSleepEfficiency(period: SleepPeriod): number {
  return Math.round(
    (100 * calculateSleepMinutes(period)) / calculateMinutesInBed(period),
  );
}

/** Returns the rounded mean of the nights' displayed percentages, or null without entries. */
export function calculateAverageEfficiency(
  entries: readonly SleepPeriod[],
): number | null {
  return calculateRoundedMean(entries.map(calculateSleepEfficiency));
}

export function calculateAverageSleepMinutes(
  entries: readonly SleepPeriod[],
): number | null {
  return calculateRoundedMean(entries.map(calculateSleepMinutes));
}

/** Returns the times of `entry` as `HH:mm` in the zone of the night. */
export function getSleepClockTimes(
  entry: Pick<SleepEntry, 'bedtime' | 'wakeTime' | 'riseTime' | 'timeZone'>,
) {
  const toClockTime = (instant: string) =>
    toLocalDateTime(new Date(instant), entry.timeZone).time;
  return {
    bedtime: toClockTime(entry.bedtime),
    wakeTime: toClockTime(entry.wakeTime),
    riseTime: toClockTime(entry.riseTime),
  };
}
