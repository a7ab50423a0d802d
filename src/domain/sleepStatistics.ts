import {
  isDateInRange,
  listDates,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type DateRange,
  type LocalTime,
} from './localTime';
import type { SleepEntry } from './records';
import {
  calculateAverageEfficiency,
  calculateAverageSleepMinutes,
} from './sleep';
import { calculateRoundedMean } from './statistics';

export type SleepStatistics = ReturnType<typeof calculateSleepStatistics>;

/** `nights` has one element per date of `range`. Averages are null without entries. */
export function calculateSleepStatistics(
  allEntries: readonly SleepEntry[],
  range: DateRange,
) {
  const entries = allEntries.filter(({ date }) => isDateInRange(date, range));
  const entriesByDate = new Map(entries.map(entry => [entry.date, entry]));
  return {
    nights: listDates(range).map(date => ({
      date,
      entry: entriesByDate.get(date) ?? null,
    })),
    entryCount: entries.length,
    averageEfficiency: calculateAverageEfficiency(entries),
    averageSleepMinutes: calculateAverageSleepMinutes(entries),
    averageLatencyMinutes: calculateRoundedMean(
      entries.map(entry => entry.latencyMin),
    ),
  };
}

/** Returns wall-clock minutes from the midnight that starts the date of rising; negative before it. */
export function toNightMinutes({
  bedtime,
  riseTime,
}: {
  bedtime: LocalTime;
  riseTime: LocalTime;
}) {
  return {
    start: toMinuteOfDay(bedtime) - (bedtime > riseTime ? MINUTES_PER_DAY : 0),
    end: toMinuteOfDay(riseTime),
  };
}
