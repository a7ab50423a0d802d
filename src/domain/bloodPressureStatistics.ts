import {
  calculateSessionAverage,
  classifyBloodPressure,
  type ReadingValues,
} from './bloodPressure';
import {
  applyUtcOffset,
  isDateInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from './localTime';
import type { MeasurementSession } from './records';
import { calculatePercent } from './statistics';

export interface DailyAverage {
  date: LocalDate;
  average: ReadingValues | null;
}

/** A figure is null if no session contributes to it. */
export interface BloodPressureStatistics {
  sessionCount: number;
  average: ReadingValues | null;
  morningAverage: ReadingValues | null;
  eveningAverage: ReadingValues | null;
  /** The percentage of readings with both values below 135/85. */
  belowLimitPercent: number | null;
  /** One element per date of the range, oldest first. */
  days: DailyAverage[];
}

/**
 * Returns the date on which `session` started. `session.date` is the protocol
 * day, which is the previous date for an evening session after midnight.
 */
export function getCalendarDate(session: MeasurementSession): LocalDate {
  return applyUtcOffset(new Date(session.startedAt), session.utcOffsetMinutes)
    .date;
}

/** Averages the readings, since session averages are already rounded. */
export function calculateReadingAverage(
  sessions: readonly MeasurementSession[],
): ReadingValues | null {
  const readings = sessions.flatMap(session => session.readings);
  if (readings.length === 0) {
    return null;
  }
  const { avgSys, avgDia, avgPulse } = calculateSessionAverage(readings);
  return { sys: avgSys, dia: avgDia, pulse: avgPulse };
}

function calculateBelowLimitPercent(sessions: readonly MeasurementSession[]) {
  const readings = sessions.flatMap(session => session.readings);
  const belowLimitCount = readings.filter(
    ({ sys, dia }) => classifyBloodPressure(sys, dia) === 'normal',
  ).length;
  return calculatePercent(belowLimitCount, readings.length);
}

/**
 * Ignores sessions whose calendar date is outside `range`. Callers that select
 * by `session.date` must extend the selection by one day at both ends.
 */
export function calculateBloodPressureStatistics(
  sessions: readonly MeasurementSession[],
  range: DateRange,
): BloodPressureStatistics {
  const sessionsByDate = new Map<LocalDate, MeasurementSession[]>();
  for (const session of sessions) {
    const date = getCalendarDate(session);
    if (isDateInRange(date, range)) {
      sessionsByDate.set(date, [...(sessionsByDate.get(date) ?? []), session]);
    }
  }
  const included = [...sessionsByDate.values()].flat();
  const calculateSlotAverage = (slot: MeasurementSession['slot']) =>
    calculateReadingAverage(included.filter(session => session.slot === slot));

  return {
    sessionCount: included.length,
    average: calculateReadingAverage(included),
    morningAverage: calculateSlotAverage('morning'),
    eveningAverage: calculateSlotAverage('evening'),
    belowLimitPercent: calculateBelowLimitPercent(included),
    days: listDates(range).map(date => ({
      date,
      average: calculateReadingAverage(sessionsByDate.get(date) ?? []),
    })),
  };
}
