import { isVeryHigh } from './bloodPressure';
import { HOUR_MS } from './localTime';
import {
  findReadingToRepeat,
  findVeryHighRepeat,
  listResultAdvice,
  type ResultAdvice,
} from './measurementAdvice';
import type { BpReading, MeasurementSession } from './records';

const PAST_ADVICE = {
  veryHighPeak: 'pastVeryHigh',
  low: 'pastLow',
  veryLow: 'pastVeryLow',
  slowPulse: 'pastSlowPulse',
  fastPulse: 'pastFastPulse',
} as const;

type TimeSensitiveAdvice = keyof typeof PAST_ADVICE;
export type PastAdvice = (typeof PAST_ADVICE)[TimeSensitiveAdvice];

export interface VeryHighAlert {
  peak: BpReading;
  status: 'repeatDue' | 'confirmed' | 'settled';
}

function isRecent({ takenAt }: BpReading, nowMs: number): boolean {
  return nowMs - Date.parse(takenAt) <= HOUR_MS;
}

function isTimeSensitive(advice: ResultAdvice): advice is TimeSensitiveAdvice {
  return advice in PAST_ADVICE;
}

export function isPastAdvice(
  advice: ResultAdvice | PastAdvice,
): advice is PastAdvice {
  return Object.values<string>(PAST_ADVICE).includes(advice);
}

/**
 * Returns an alert if `readings` has a very high element from the last hour.
 * Its repeat may be in `otherReadings`, from other sessions.
 */
export function findVeryHighAlert(
  readings: readonly BpReading[],
  otherReadings: readonly BpReading[],
  nowMs: number,
): VeryHighAlert | undefined {
  const peak = readings
    .filter(reading => isVeryHigh(reading) && isRecent(reading, nowMs))
    .at(-1);
  if (!peak) {
    return undefined;
  }
  const allReadings = [...readings, ...otherReadings].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
  const recentReadings = allReadings.filter(reading =>
    isRecent(reading, nowMs),
  );
  if (findVeryHighRepeat(recentReadings, allReadings)) {
    return { peak, status: 'confirmed' };
  }
  return {
    peak,
    status: findReadingToRepeat(recentReadings) ? 'repeatDue' : 'settled',
  };
}

/** Advice to act now applies for an hour. `findVeryHighAlert` covers a recent very high reading. */
export function listSessionAdvice(
  readings: readonly BpReading[],
  nowMs: number,
  recentSessions: readonly MeasurementSession[] = [],
): (ResultAdvice | PastAdvice)[] {
  const recentReadings = readings.filter(reading => isRecent(reading, nowMs));
  return listResultAdvice(readings, recentSessions).flatMap<
    ResultAdvice | PastAdvice
  >(advice => {
    if (advice === 'veryHighPeak') {
      return recentReadings.some(isVeryHigh) ? [] : PAST_ADVICE[advice];
    }
    return recentReadings.length === 0 && isTimeSensitive(advice)
      ? PAST_ADVICE[advice]
      : advice;
  });
}
