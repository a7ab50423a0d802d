import {
  classifyBloodPressure,
  formatBloodPressure,
  getDisplayCategory,
  isVeryHigh,
} from '../../domain/bloodPressure';
import {
  calculateBloodPressureStatistics,
  getCalendarDate,
} from '../../domain/bloodPressureStatistics';
import {
  countDaysBetween,
  getTrailingRange,
  isDateInRange,
  type LocalDate,
} from '../../domain/localTime';
import {
  isAtLeastHigh,
  listResultAdvice,
} from '../../domain/measurementAdvice';
import { RECENT_DAY_COUNT } from '../../domain/measurementAdviceHistory';
import {
  MIN_READING_COUNT,
  type ProtocolWeekSummary,
} from '../../domain/protocolWeek';
import { getWeekAdviceLevel } from '../../domain/protocolWeekAdvice';
import { calculateWeekChange } from '../../domain/protocolWeekReview';
import type { MeasurementSession } from '../../domain/records';
import { calculatePercent } from '../../domain/statistics';

/** Two measuring days a week need this long to show a pattern. */
export const PRESSURE_DAY_COUNT = 28;
const VERY_HIGH_DAY_COUNT = 7;

type SessionPredicate = (session: MeasurementSession) => boolean;

function filterTrailingDays(
  sessions: readonly MeasurementSession[],
  today: LocalDate,
  dayCount: number,
) {
  const range = getTrailingRange(today, dayCount);
  return sessions.filter(session =>
    isDateInRange(getCalendarDate(session), range),
  );
}

/** Counts very high sessions over 7 days, high and low ones over 14. */
function calculateExtremeFacts(
  sessions: readonly MeasurementSession[],
  today: LocalDate,
) {
  const recentSessions = filterTrailingDays(sessions, today, RECENT_DAY_COUNT);
  const lowDates = recentSessions
    .filter(
      ({ avgSys, avgDia }) => getDisplayCategory(avgSys, avgDia) === 'low',
    )
    .map(getCalendarDate);
  return {
    veryHighSessionCount: filterTrailingDays(
      sessions,
      today,
      VERY_HIGH_DAY_COUNT,
    ).filter(({ readings }) => readings.some(isVeryHigh)).length,
    highSessionCount: recentSessions.filter(isAtLeastHigh).length,
    lowDayCount: new Set(lowDates).size,
  };
}

/** Ignores those of `allSessions` before the last `PRESSURE_DAY_COUNT` days. */
export function calculatePressureFacts(
  allSessions: readonly MeasurementSession[],
  lastSession: MeasurementSession | undefined,
  today: LocalDate,
) {
  const sessions = filterTrailingDays(allSessions, today, PRESSURE_DAY_COUNT);
  const {
    average,
    days,
    morningAverage: morning,
    eveningAverage: evening,
  } = calculateBloodPressureStatistics(
    sessions,
    getTrailingRange(today, PRESSURE_DAY_COUNT),
  );
  const countSessions = (predicate: SessionPredicate) =>
    sessions.filter(predicate).length;
  const calculateShare = (predicate: SessionPredicate) =>
    calculatePercent(countSessions(predicate), sessions.length);
  const lastSessionDate = lastSession ? getCalendarDate(lastSession) : null;

  return {
    ...calculateExtremeFacts(sessions, today),
    sessionCount: sessions.length,
    measuredDayCount: days.filter(day => day.average).length,
    averagePressure: average && formatBloodPressure(average),
    isAverageAboveLimit:
      average && classifyBloodPressure(average.sys, average.dia) !== 'normal',
    slotSessionCount: Math.min(
      countSessions(({ slot }) => slot === 'morning'),
      countSessions(({ slot }) => slot === 'evening'),
    ),
    morningAverage: morning && formatBloodPressure(morning),
    eveningAverage: evening && formatBloodPressure(evening),
    morningSysExcess: morning && evening && morning.sys - evening.sys,
    higherSlotSys: morning && evening && Math.max(morning.sys, evening.sys),
    largeSpreadPercent: calculateShare(({ readings }) =>
      listResultAdvice(readings).includes('largeSpread'),
    ),
    singleReadingPercent: calculateShare(
      ({ readings }) => readings.length < MIN_READING_COUNT,
    ),
    outsideSlotPercent: calculateShare(({ slot }) => slot === 'other'),
    lastSessionDate,
    daysSinceLastSession:
      lastSessionDate && countDaysBetween(lastSessionDate, today),
  };
}

function formatWeekAverage(week: ProtocolWeekSummary | undefined) {
  return week?.average
    ? formatBloodPressure({
        sys: week.average.avgSys,
        dia: week.average.avgDia,
      })
    : null;
}

/** `week` is the latest closed week, `previousWeek` the completed one before it. */
export function calculateWeekFacts(
  week: ProtocolWeekSummary | undefined,
  previousWeek: ProtocolWeekSummary | undefined,
  isWeekActive: boolean,
  today: LocalDate,
) {
  const isCompleted = week?.status === 'completed';
  const weekAgeDays = week ? countDaysBetween(week.range.to, today) : null;
  const change = isCompleted ? calculateWeekChange(week, previousWeek) : null;
  return {
    isWeekActive,
    hasRecentWeek: isCompleted && Number(weekAgeDays) < PRESSURE_DAY_COUNT,
    weekAgeDays,
    weekAdviceLevel: week ? getWeekAdviceLevel(week) : null,
    weekAverage: formatWeekAverage(week),
    weekEndDate: week?.range.to ?? null,
    weekSessionCount: week?.validSessionCount ?? null,
    weekSysChange: change?.sys ?? null,
    previousWeekAverage: formatWeekAverage(previousWeek),
  };
}
