import {
  calculateSessionAverage,
  isVeryHigh,
  type BloodPressure,
} from './bloodPressure';
import { HOUR_MS } from './localTime';
import {
  findReadingToRepeat,
  findVeryHighRepeat,
  MAX_REPEAT_DELAY_MS,
  type VeryHighRepeat,
} from './measurementAdvice';
import type { SessionDraft } from './measurementSession';
import type { BpReading, MeasurementSession } from './records';

/** The period of the recent average and of repeated high results. */
export const RECENT_DAY_COUNT = 14;
const MIN_COMPARISON_SESSION_COUNT = 3;
/** Smaller differences, in mmHg, are ordinary variation. */
const MIN_TREND_DIFFERENCE = 5;

export interface UrgentAdvice extends VeryHighRepeat {
  /** The session of `repeat`, which stores the acknowledgement. */
  sessionId: string;
}

export interface AverageComparison {
  average: BloodPressure;
  trend: 'higher' | 'lower' | 'similar' | 'mixed';
}

function listReadings(sessions: readonly MeasurementSession[]): BpReading[] {
  return sessions.flatMap(({ readings }) => readings);
}

function isBackdated({ createdAt, startedAt }: MeasurementSession): boolean {
  return Date.parse(createdAt) - Date.parse(startedAt) > HOUR_MS;
}

/**
 * Returns the latest very high repeat in `sessions` (oldest first), unless it
 * is acknowledged. An acknowledgement also covers all earlier repeats.
 */
export function findUrgentAdvice(
  sessions: readonly MeasurementSession[],
): UrgentAdvice | undefined {
  const peaks = listReadings(sessions).filter(isVeryHigh);
  for (const session of [...sessions].reverse()) {
    const pair =
      !isBackdated(session) && findVeryHighRepeat(session.readings, peaks);
    if (pair) {
      return session.adviceAcknowledgedAt
        ? undefined
        : { ...pair, sessionId: session.id };
    }
  }
  return undefined;
}

/** Returns a very high reading of the hour before `nowMs` that has no repeat in any session. */
export function findPendingRepeat(
  sessions: readonly MeasurementSession[],
  nowMs: number,
): BpReading | undefined {
  const readings = listReadings(sessions);
  const peak = findReadingToRepeat(
    readings.filter(
      ({ takenAt }) => nowMs - Date.parse(takenAt) <= MAX_REPEAT_DELAY_MS,
    ),
  );
  return peak && !findVeryHighRepeat([peak], readings) ? peak : undefined;
}

/** Returns whether `reading` is the repeat of a very high reading in `otherSessions`. */
export function isRepeatOfPeak(
  reading: BpReading,
  otherSessions: readonly MeasurementSession[],
): boolean {
  return (
    findPendingRepeat(otherSessions, Date.parse(reading.takenAt)) !== undefined
  );
}

/** Returns `undefined` if `recentSessions` are too few for a meaningful average. */
export function compareWithAverage(
  result: BloodPressure,
  recentSessions: readonly MeasurementSession[],
): AverageComparison | undefined {
  if (recentSessions.length < MIN_COMPARISON_SESSION_COUNT) {
    return undefined;
  }
  const { avgSys, avgDia } = calculateSessionAverage(
    listReadings(recentSessions),
  );
  const average = { sys: avgSys, dia: avgDia };
  const differences = [result.sys - avgSys, result.dia - avgDia];
  const isHigher = Math.max(...differences) >= MIN_TREND_DIFFERENCE;
  const isLower = Math.min(...differences) <= -MIN_TREND_DIFFERENCE;
  if (isHigher === isLower) {
    return { average, trend: isHigher ? 'mixed' : 'similar' };
  }
  return { average, trend: isHigher ? 'higher' : 'lower' };
}

/** A very high repeat that an edit creates more than an hour later calls for no action now. */
export function acknowledgeLateRepeat(
  previous: SessionDraft,
  edited: SessionDraft,
  otherReadings: readonly BpReading[],
  now: Date,
): SessionDraft {
  const isLate = now.getTime() - Date.parse(edited.startedAt) > HOUR_MS;
  return isLate &&
    !findVeryHighRepeat(previous.readings, otherReadings) &&
    findVeryHighRepeat(edited.readings, otherReadings)
    ? { ...edited, adviceAcknowledgedAt: now.toISOString() }
    : edited;
}
