import {
  addDays,
  addMinutesToTime,
  isDateInRange,
  MINUTES_PER_DAY,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from './localTime';
import type { SleepEntry, SleepTherapy } from './records';
import {
  calculateAverageEfficiency,
  calculateAverageSleepMinutes,
} from './sleep';

export const BASELINE_ENTRY_COUNT = 7;
export const THERAPY_WEEK_COUNT = 8;
export const MIN_WEEK_ENTRY_COUNT = 5;
export const MIN_WINDOW_MINUTES = 300;
export const WINDOW_STEP_MINUTES = 15;
export const EXTENSION_EFFICIENCY = 90;
export const TARGET_EFFICIENCY = 85;
const DAYS_PER_WEEK = 7;

export interface SleepWindow {
  bedtime: LocalTime;
  riseTime: LocalTime;
}

/** The effect of a week's entries on the next week's window. */
export type WeekOutcome =
  'extended' | 'shortened' | 'unchanged' | 'atMinimum' | 'tooFewEntries';

export interface TherapyWeek {
  /** From 1. */
  weekNumber: number;
  riseDates: DateRange;
  window: SleepWindow;
  windowMinutes: number;
  /** The difference from the previous week's `windowMinutes`. */
  changeMinutes: number;
  entryCount: number;
  efficiency: number | null;
  outcome: WeekOutcome;
  nextWindowMinutes: number;
}

export interface TherapyProgress {
  therapy: SleepTherapy;
  status: 'active' | 'stopped' | 'finished';
  /** The weeks that have begun, oldest first. */
  weeks: TherapyWeek[];
  /** The last of `weeks`. */
  currentWeek: TherapyWeek;
  /** The completed weeks whose summary is unanswered, oldest first. */
  unreviewedWeeks: TherapyWeek[];
}

export function buildSleepWindow(
  riseTime: LocalTime,
  windowMinutes: number,
): SleepWindow {
  return { bedtime: addMinutesToTime(riseTime, -windowMinutes), riseTime };
}

/** Returns null with fewer than `BASELINE_ENTRY_COUNT` entries. `entries` are oldest first. */
export function calculateInitialWindow(
  entries: readonly SleepEntry[],
): number | null {
  const average = calculateAverageSleepMinutes(
    entries.slice(-BASELINE_ENTRY_COUNT),
  );
  return average === null || entries.length < BASELINE_ENTRY_COUNT
    ? null
    : Math.min(MINUTES_PER_DAY, Math.max(MIN_WINDOW_MINUTES, average));
}

function adjustWindow(
  windowMinutes: number,
  entryCount: number,
  efficiency: number | null,
): Pick<TherapyWeek, 'outcome' | 'nextWindowMinutes'> {
  if (efficiency === null || entryCount < MIN_WEEK_ENTRY_COUNT) {
    return { outcome: 'tooFewEntries', nextWindowMinutes: windowMinutes };
  }
  if (efficiency >= EXTENSION_EFFICIENCY) {
    return {
      outcome: 'extended',
      nextWindowMinutes: windowMinutes + WINDOW_STEP_MINUTES,
    };
  }
  if (efficiency >= TARGET_EFFICIENCY) {
    return { outcome: 'unchanged', nextWindowMinutes: windowMinutes };
  }
  return {
    outcome: windowMinutes > MIN_WINDOW_MINUTES ? 'shortened' : 'atMinimum',
    nextWindowMinutes: Math.max(
      MIN_WINDOW_MINUTES,
      windowMinutes - WINDOW_STEP_MINUTES,
    ),
  };
}

/** Returns the rise dates of the therapy's nights; empty if it stopped before the first. */
export function getTherapyRange({
  startedAt,
  stoppedOn,
}: SleepTherapy): DateRange {
  const lastDate = addDays(startedAt, THERAPY_WEEK_COUNT * DAYS_PER_WEEK);
  return {
    from: addDays(startedAt, 1),
    to: stoppedOn !== null && stoppedOn < lastDate ? stoppedOn : lastDate,
  };
}

/** Lists the weeks up to the stop or the end. A future week's window is provisional. */
export function listTherapyWeeks(
  therapy: SleepTherapy,
  entries: readonly SleepEntry[],
): [TherapyWeek, ...TherapyWeek[]] {
  const range = getTherapyRange(therapy);

  function buildWeek(previous?: TherapyWeek): TherapyWeek {
    const from = previous ? addDays(previous.riseDates.to, 1) : range.from;
    const lastDate = addDays(from, DAYS_PER_WEEK - 1);
    const riseDates = { from, to: lastDate < range.to ? lastDate : range.to };
    const weekEntries = entries.filter(({ date }) =>
      isDateInRange(date, riseDates),
    );
    const efficiency = calculateAverageEfficiency(weekEntries);
    const windowMinutes =
      previous?.nextWindowMinutes ?? therapy.initialWindowMinutes;
    return {
      weekNumber: (previous?.weekNumber ?? 0) + 1,
      riseDates,
      window: buildSleepWindow(therapy.riseTime, windowMinutes),
      windowMinutes,
      changeMinutes: previous ? windowMinutes - previous.windowMinutes : 0,
      entryCount: weekEntries.length,
      efficiency,
      ...adjustWindow(windowMinutes, weekEntries.length, efficiency),
    };
  }

  let week = buildWeek();
  const weeks: [TherapyWeek, ...TherapyWeek[]] = [week];
  while (week.riseDates.to < range.to) {
    week = buildWeek(week);
    weeks.push(week);
  }
  return weeks;
}

/** Returns the rise date of the night in progress, or else of the coming night. */
export function getNextRiseDate(
  riseTime: LocalTime,
  now: LocalDateTime,
): LocalDate {
  return now.time < riseTime ? now.date : addDays(now.date, 1);
}

export function calculateTherapyProgress(
  therapy: SleepTherapy,
  entries: readonly SleepEntry[],
  nextRiseDate: LocalDate,
): TherapyProgress {
  const [firstWeek, ...laterWeeks] = listTherapyWeeks(therapy, entries);
  const weeks = [
    firstWeek,
    ...laterWeeks.filter(({ riseDates }) => riseDates.from <= nextRiseDate),
  ];
  const progress = { therapy, weeks, currentWeek: weeks.at(-1) ?? firstWeek };
  if (therapy.stoppedOn !== null) {
    return { ...progress, status: 'stopped', unreviewedWeeks: [] };
  }
  const isFinished = getTherapyRange(therapy).to < nextRiseDate;
  return {
    ...progress,
    status: isFinished ? 'finished' : 'active',
    unreviewedWeeks: weeks
      .slice(therapy.reviewedWeekCount)
      .filter(({ riseDates }) => riseDates.to < nextRiseDate),
  };
}
