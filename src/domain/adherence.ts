import type { Dose, DoseStatus } from './doses';

export const ADHERENCE_TARGET_PERCENT = 80;

export interface DoseCounts {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
}

export function countDoses(doses: readonly Dose[]): DoseCounts {
  const countStatus = (status: DoseStatus) =>
    doses.filter(dose => dose.status === status).length;
  return {
    takenCount: countStatus('taken'),
    skippedCount: countStatus('skipped'),
    missedCount: countStatus('missed'),
  };
}

/** Returns null without doses: no data is not 0%. */
export function calculateAdherencePercent({
  takenCount,
  skippedCount,
  missedCount,
}: DoseCounts): number | null {
  const doseCount = takenCount + skippedCount + missedCount;
  return doseCount === 0 ? null : Math.round((takenCount * 100) / doseCount);
}
