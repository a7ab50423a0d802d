import type { BloodPressureCategory } from './records';
import { calculateRoundedMean } from './statistics';

export interface BloodPressure {
  sys: number;
  dia: number;
}

export interface ReadingValues extends BloodPressure {
  pulse: number;
}

export interface SessionAverage {
  avgSys: number;
  avgDia: number;
  avgPulse: number;
  category: BloodPressureCategory;
}

/** `low` is shown to the user but never stored. */
export type DisplayCategory = BloodPressureCategory | 'low';

/** Both ends are inclusive. */
export const READING_RANGES = {
  sys: { min: 60, max: 260 },
  dia: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
} as const;

/** The lowest values of each category above normal, for home measurement. */
export const CATEGORY_THRESHOLDS = {
  elevated: { sys: 135, dia: 85 },
  high: { sys: 160, dia: 100 },
  veryHigh: { sys: 180, dia: 110 },
} as const;

/** Values below these are displayed as low. */
export const LOW_THRESHOLD = { sys: 90, dia: 60 } as const;

const DESCENDING_CATEGORIES = ['veryHigh', 'high', 'elevated'] as const;

/** Returns the higher of the categories of `sys` and `dia`. */
export function classifyBloodPressure(
  sys: number,
  dia: number,
): BloodPressureCategory {
  return (
    DESCENDING_CATEGORIES.find(
      category =>
        sys >= CATEGORY_THRESHOLDS[category].sys ||
        dia >= CATEGORY_THRESHOLDS[category].dia,
    ) ?? 'normal'
  );
}

export function getDisplayCategory(sys: number, dia: number): DisplayCategory {
  const category = classifyBloodPressure(sys, dia);
  const isLow =
    sys < LOW_THRESHOLD.sys ||
    (dia < LOW_THRESHOLD.dia && category === 'normal');
  return isLow ? 'low' : category;
}

export function isVeryHigh({ sys, dia }: BloodPressure): boolean {
  return classifyBloodPressure(sys, dia) === 'veryHigh';
}

/** Classifies the rounded means, so the category matches the displayed values. */
export function calculateSessionAverage(
  readings: readonly ReadingValues[],
): SessionAverage {
  const avgSys = calculateRoundedMean(readings.map(({ sys }) => sys));
  const avgDia = calculateRoundedMean(readings.map(({ dia }) => dia));
  const avgPulse = calculateRoundedMean(readings.map(({ pulse }) => pulse));
  if (avgSys === null || avgDia === null || avgPulse === null) {
    throw new RangeError('readings must contain at least one element.');
  }
  const category = classifyBloodPressure(avgSys, avgDia);
  return { avgSys, avgDia, avgPulse, category };
}

export function formatBloodPressure({ sys, dia }: BloodPressure): string {
  return `${sys}/${dia}`;
}
