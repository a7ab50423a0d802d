import { CATEGORY_THRESHOLDS, LOW_THRESHOLD } from './bloodPressure';
import { sumValues } from './statistics';

export const SCALE_CATEGORIES = [
  'normal',
  'elevated',
  'high',
  'veryHigh',
] as const;

const SCALE_MAXIMUM = { sys: 220, dia: 130 };

function getValuePosition(value: number, field: 'sys' | 'dia'): number {
  const { elevated, high, veryHigh } = CATEGORY_THRESHOLDS;
  const segments = [
    [LOW_THRESHOLD[field], elevated[field]],
    [elevated[field], high[field]],
    [high[field], veryHigh[field]],
    [veryHigh[field], SCALE_MAXIMUM[field]],
  ] as const;
  const segmentFractions = segments.map(([start, end]) =>
    Math.min(Math.max((value - start) / (end - start), 0), 1),
  );
  return sumValues(segmentFractions) / segments.length;
}

/** Returns 0 to 1 on a scale of four equal segments. The higher of `sys` and `dia` decides. */
export function getScalePosition(sys: number, dia: number): number {
  return Math.max(getValuePosition(sys, 'sys'), getValuePosition(dia, 'dia'));
}
