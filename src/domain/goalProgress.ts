import {
  addDays,
  getCalendarWeek,
  getTrailingRange,
  listDates,
  toLocalDateTime,
  type DateRange,
  type LocalDate,
} from './localTime';
import type { Goal, GoalProgress, ProgressSource } from './records';
import { calculateRoundedMean, sumValues } from './statistics';

/** A daily goal's week is achieved with this many of its seven days. */
const REQUIRED_DAY_COUNT = 5;
const DAYS_PER_WEEK = 7;
const RECENT_DAY_COUNT = 14;

export interface GoalDay {
  date: LocalDate;
  value: number;
  /** The target that applied on `date`. */
  target: number;
  /** Null without an entry. */
  source: ProgressSource | null;
}

export interface GoalContext {
  today: LocalDate;
  timeZone: string;
}

export interface GoalWeekResult {
  range: DateRange;
  days: GoalDay[];
  /** The week's total for a weekly goal, the count of achieved days for a daily one. */
  value: number;
  /** The `value` that achieves the week. */
  requiredValue: number;
  /** False if the goal was added or resumed after the week's Monday. */
  isFullWeek: boolean;
  isAchieved: boolean;
  /** Whether `value` is above 0 and reaches the share of `requiredValue` for the days that have ended. */
  isOnTrack: boolean;
}

/** Returns the date on which `goal` was added or last resumed. */
export function getGoalStartDate(goal: Goal, timeZone: string): LocalDate {
  return toLocalDateTime(new Date(goal.createdAt), timeZone).date;
}

/** Of a manual and a health store entry on one date, the larger counts: both describe the same steps. */
export function listGoalDays(
  goal: Goal,
  progress: readonly GoalProgress[],
  range: DateRange,
  today: LocalDate,
): GoalDay[] {
  const entriesByDate = new Map<LocalDate, GoalProgress>();
  for (const entry of progress) {
    const knownValue = entriesByDate.get(entry.date)?.value ?? 0;
    if (entry.goalId === goal.id && entry.value > knownValue) {
      entriesByDate.set(entry.date, entry);
    }
  }
  return listDates(range).map(date => {
    const entry = entriesByDate.get(date);
    return {
      date,
      value: entry?.value ?? 0,
      target: entry && date < today ? entry.target : goal.target,
      source: entry?.source ?? null,
    };
  });
}

/** Excludes the unfinished current day. */
export function getRecentRange(today: LocalDate): DateRange {
  return getTrailingRange(addDays(today, -1), RECENT_DAY_COUNT);
}

/** Averages the days of `getRecentRange` that have an entry. */
export function calculateRecentAverage(
  goal: Goal | undefined,
  progress: readonly GoalProgress[],
  today: LocalDate,
): { dayCount: number; average: number | null } {
  const days = goal
    ? listGoalDays(goal, progress, getRecentRange(today), today)
    : [];
  const values = days.filter(day => day.source).map(day => day.value);
  return { dayCount: values.length, average: calculateRoundedMean(values) };
}

export function isDayAchieved({ value, target }: GoalDay): boolean {
  return value >= target;
}

/** Returns the result of the Monday-to-Sunday week that contains `date`. */
export function getGoalWeekResult(
  goal: Goal,
  progress: readonly GoalProgress[],
  date: LocalDate,
  { today, timeZone }: GoalContext,
): GoalWeekResult {
  const range = getCalendarWeek(date);
  const days = listGoalDays(goal, progress, range, today);
  const startDate = getGoalStartDate(goal, timeZone);
  const isFullWeek = startDate <= range.from;
  const endedDayCount = days.filter(
    day => startDate <= day.date && day.date < today,
  ).length;
  const lastEntryDay = days.filter(day => day.source).at(-1);
  const hasEnded = range.to < today;
  const weeklyTarget =
    hasEnded && lastEntryDay ? lastEntryDay.target : goal.target;

  const isDaily = goal.period === 'daily';
  const value = isDaily
    ? days.filter(isDayAchieved).length
    : sumValues(days.map(day => day.value));
  const requiredValue = isDaily ? REQUIRED_DAY_COUNT : weeklyTarget;
  const expectedValue = Math.floor(
    (requiredValue * endedDayCount) / DAYS_PER_WEEK,
  );
  return {
    range,
    days,
    value,
    requiredValue,
    isFullWeek,
    isAchieved: value >= requiredValue,
    isOnTrack: value > 0 && value >= expectedValue,
  };
}

export interface GoalSummary<GoalType extends Goal = Goal> {
  goal: GoalType;
  week: GoalWeekResult;
  todayValue: number;
  /** Today's value for a daily goal, this week's for a weekly one. */
  periodValue: number;
  /** A weekly goal is done for today with any entry. */
  isDoneToday: boolean;
}

export function summarizeGoal<GoalType extends Goal>(
  goal: GoalType,
  progress: readonly GoalProgress[],
  context: GoalContext,
): GoalSummary<GoalType> {
  const week = getGoalWeekResult(goal, progress, context.today, context);
  const todayValue =
    week.days.find(({ date }) => date === context.today)?.value ?? 0;
  const isDaily = goal.period === 'daily';
  return {
    goal,
    week,
    todayValue,
    periodValue: isDaily ? todayValue : week.value,
    isDoneToday: isDaily ? todayValue >= goal.target : todayValue > 0,
  };
}

/** Excludes a weekly goal that earlier days have already achieved. */
export function isTaskToday({ goal, week, todayValue }: GoalSummary): boolean {
  return (
    goal.status === 'active' &&
    (goal.period === 'daily' || !week.isAchieved || todayValue > 0)
  );
}
