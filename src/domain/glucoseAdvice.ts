import { convertMmolToMgdl, GLUCOSE_BAND_MGDL } from './glucose';
import { HOUR_MS } from './localTime';

export type GlucoseAlertLevel = 'veryLow' | 'low' | 'high' | 'veryHigh';

const VERY_LOW_BELOW_MGDL = 54;
const HIGH_ABOVE_MGDL = 250;
const VERY_HIGH_FROM_MGDL = 300;

/** Classifies by rounded mg/dL; null if `valueMmol` needs no advice. */
export function classifyGlucose(valueMmol: number): GlucoseAlertLevel | null {
  const valueMgdl = convertMmolToMgdl(valueMmol);
  if (valueMgdl < GLUCOSE_BAND_MGDL.min) {
    return valueMgdl < VERY_LOW_BELOW_MGDL ? 'veryLow' : 'low';
  }
  if (valueMgdl > HIGH_ABOVE_MGDL) {
    return valueMgdl >= VERY_HIGH_FROM_MGDL ? 'veryHigh' : 'high';
  }
  return null;
}

/** Returns null if `takenAtMs` is more than an hour before `nowMs`. */
export function getGlucoseAdviceLevel(
  valueMmol: number,
  takenAtMs: number,
  nowMs: number,
): GlucoseAlertLevel | null {
  return nowMs - takenAtMs <= HOUR_MS ? classifyGlucose(valueMmol) : null;
}
