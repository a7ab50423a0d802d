import {
  calculateSessionAverage,
  getDisplayCategory,
  isVeryHigh,
  type DisplayCategory,
  type ReadingValues,
} from './bloodPressure';
import { HOUR_MS, MINUTE_MS } from './localTime';
import type { BloodPressureCategory, BpReading } from './records';

export const REPEAT_DELAY_MS = 5 * MINUTE_MS;
export const MAX_REPEAT_DELAY_MS = HOUR_MS;
const VERY_LOW_SYS_THRESHOLD = 80;
const MAX_SLOW_PULSE = 40;
const MIN_FAST_PULSE = 131;
const MAX_SYS_SPREAD = 10;

export interface VeryHighRepeat {
  first: BpReading;
  repeat: BpReading;
}

interface Categorized {
  category: BloodPressureCategory;
}

export type ResultAdvice =
  | Exclude<DisplayCategory, 'veryHigh'>
  | 'veryHighPeak'
  | 'repeatedHigh'
  | 'veryLow'
  | 'slowPulse'
  | 'fastPulse'
  | 'largeSpread';

function getDelayMs(first: BpReading, second: BpReading): number {
  return Date.parse(second.takenAt) - Date.parse(first.takenAt);
}

/**
 * Returns a very high element of `readings` that follows another by 5 to 60
 * minutes. The first of the two may be in `otherReadings`, from other sessions.
 */
export function findVeryHighRepeat(
  readings: readonly BpReading[],
  otherReadings: readonly BpReading[],
): VeryHighRepeat | undefined {
  const candidates = [...otherReadings, ...readings].filter(isVeryHigh);
  return readings
    .filter(isVeryHigh)
    .flatMap(repeat => candidates.map(first => ({ first, repeat })))
    .filter(({ first, repeat }) => {
      const delayMs = getDelayMs(first, repeat);
      return REPEAT_DELAY_MS <= delayMs && delayMs <= MAX_REPEAT_DELAY_MS;
    })
    .at(-1);
}

/** Returns the last very high reading, unless another follows it by 5 minutes or more. */
export function findReadingToRepeat(
  readings: readonly BpReading[],
): BpReading | undefined {
  const peak = readings.filter(isVeryHigh).at(-1);
  const isRepeated =
    peak &&
    readings.some(reading => getDelayMs(peak, reading) >= REPEAT_DELAY_MS);
  return isRepeated ? undefined : peak;
}

function getPressureAdvice(readings: readonly ReadingValues[]): ResultAdvice {
  const { avgSys, avgDia } = calculateSessionAverage(readings);
  const category = getDisplayCategory(avgSys, avgDia);
  if (category === 'veryHigh' || readings.some(isVeryHigh)) {
    return 'veryHighPeak';
  }
  const veryLowReadings = readings.filter(
    ({ sys }) => sys < VERY_LOW_SYS_THRESHOLD,
  );
  return veryLowReadings.length >= 2 ? 'veryLow' : category;
}

export function isAtLeastHigh({ category }: Categorized): boolean {
  return category === 'high' || category === 'veryHigh';
}

/**
 * Returns the advice for a finished session, starting with that on its pressure.
 * `recentSessions` are the other sessions of the last 14 days. `followsPeak`
 * is true if `readings` repeat a very high reading of one of them.
 */
export function listResultAdvice(
  readings: readonly ReadingValues[],
  recentSessions: readonly Categorized[] = [],
  followsPeak = false,
): ResultAdvice[] {
  const pressureAdvice = getPressureAdvice(readings);
  const isRepeatedHigh =
    isAtLeastHigh(calculateSessionAverage(readings)) &&
    recentSessions.some(isAtLeastHigh);
  // The advice for a single high result is conditional on a second one.
  const advice: ResultAdvice[] =
    isRepeatedHigh && pressureAdvice === 'high' ? [] : [pressureAdvice];
  if (followsPeak && pressureAdvice !== 'veryHighPeak') {
    advice.push('veryHighPeak');
  }
  if (isRepeatedHigh) {
    advice.push('repeatedHigh');
  }
  if (readings.filter(({ pulse }) => pulse <= MAX_SLOW_PULSE).length >= 2) {
    advice.push('slowPulse');
  }
  if (readings.filter(({ pulse }) => pulse >= MIN_FAST_PULSE).length >= 2) {
    advice.push('fastPulse');
  }
  const sysValues = readings.map(({ sys }) => sys);
  const sysSpread = Math.max(...sysValues) - Math.min(...sysValues);
  // After a peak, a technique tip would suggest that the peak was an error.
  if (sysSpread > MAX_SYS_SPREAD && !advice.includes('veryHighPeak')) {
    advice.push('largeSpread');
  }
  return advice;
}
