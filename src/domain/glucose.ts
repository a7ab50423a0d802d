import {
  applyUtcOffset,
  type LocalDateTime,
  type LocalTime,
} from './localTime';
import type { GlucoseContext, GlucoseEntry, GlucoseUnit } from './records';

const MGDL_PER_MMOL = 18.016;

export const GLUCOSE_RANGES = {
  mmol: { min: 1, max: 33.3 },
  mgdl: { min: 18, max: 600 },
} as const;

export const GLUCOSE_FRACTION_DIGITS = { mmol: 1, mgdl: 0 } as const;

/** The charts' neutral band. It is not a treatment target. */
export const GLUCOSE_BAND_MGDL = { min: 70, max: 180 } as const;

export const GLUCOSE_CONTEXTS: readonly GlucoseContext[] = [
  'fasting',
  'beforeMeal',
  'afterMeal',
  'bedtime',
];

const CONTEXT_END_TIMES: readonly [LocalTime, GlucoseContext][] = [
  ['04:00', 'bedtime'],
  ['09:30', 'fasting'],
  ['11:30', 'afterMeal'],
  ['13:00', 'beforeMeal'],
  ['17:00', 'afterMeal'],
  ['19:00', 'beforeMeal'],
  ['21:30', 'afterMeal'],
];

export function getOtherUnit(unit: GlucoseUnit): GlucoseUnit {
  return unit === 'mmol' ? 'mgdl' : 'mmol';
}

export function convertMmolToMgdl(valueMmol: number): number {
  return Math.round(valueMmol * MGDL_PER_MMOL);
}

/** Rounds to two decimals, which preserves every integer mg/dL value. */
export function convertToMmol(value: number, unit: GlucoseUnit): number {
  return (
    Math.round((unit === 'mmol' ? value : value / MGDL_PER_MMOL) * 100) / 100
  );
}

/** Returns `valueMmol` in `unit`, rounded half up to the displayed precision. */
export function convertToDisplayValue(
  valueMmol: number,
  unit: GlucoseUnit,
): number {
  // `toFixed` removes the binary error that would round a mean of 6.35 down.
  return unit === 'mmol'
    ? Math.round(Number((valueMmol * 10).toFixed(6))) / 10
    : convertMmolToMgdl(valueMmol);
}

/** Parses an unsigned number with a decimal point or comma; null for any other `text`. */
export function parseGlucoseNumber(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function isValidGlucoseValue(value: number, unit: GlucoseUnit): boolean {
  const { min, max } = GLUCOSE_RANGES[unit];
  return min <= value && value <= max;
}

/** Returns mmol/L, or null if `text` is not a valid value in `unit`. */
export function parseGlucoseInput(
  text: string,
  unit: GlucoseUnit,
): number | null {
  const value = parseGlucoseNumber(text);
  return value !== null && isValidGlucoseValue(value, unit)
    ? convertToMmol(value, unit)
    : null;
}

/** True if `value` is valid in the other unit, whether or not it is valid in `unit`. */
export function requiresUnitConfirmation(
  value: number,
  unit: GlucoseUnit,
): boolean {
  return isValidGlucoseValue(value, getOtherUnit(unit));
}

export function getDefaultContext(time: LocalTime): GlucoseContext {
  return (
    CONTEXT_END_TIMES.find(([endTime]) => time < endTime)?.[1] ?? 'bedtime'
  );
}

/** Returns the date and time in the UTC offset that `entry` was recorded in. */
export function getGlucoseWallClock(entry: GlucoseEntry): LocalDateTime {
  return applyUtcOffset(new Date(entry.takenAt), entry.utcOffsetMinutes);
}
