import type { Dose, DoseStatus } from './doses';
import {
  getCalendarWeek,
  isDateInRange,
  listDates,
  type DateRange,
} from './localTime';
import { calculatePercent } from './statistics';

export const ADHERENCE_TARGET_PERCENT = 80;

export interface DoseCounts {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
}

export interface AdherenceSummary extends DoseCounts {
  range: DateRange;
  /** Pending doses are not counted. */
  doseCount: number;
  percent: number | null;
}

function countDoses(doses: readonly Dose[]): DoseCounts {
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
  return calculatePercent(takenCount, takenCount + skippedCount + missedCount);
}

export function isAdherenceOnTarget(percent: number): boolean {
  return percent >= ADHERENCE_TARGET_PERCENT;
}

/** Ignores those of `doses` that are dated outside `range`. */
export function summarizeAdherence(
  doses: readonly Dose[],
  range: DateRange,
): AdherenceSummary {
  const counts = countDoses(
    doses.filter(({ date }) => isDateInRange(date, range)),
  );
  return {
    ...counts,
    range,
    doseCount: counts.takenCount + counts.skippedCount + counts.missedCount,
    percent: calculateAdherencePercent(counts),
  };
}

export function summarizeAdherenceByDay(
  doses: readonly Dose[],
  range: DateRange,
): AdherenceSummary[] {
  return listDates(range).map(date =>
    summarizeAdherence(doses, { from: date, to: date }),
  );
}

/** Returns one summary for each calendar week, clipped to `range`. */
export function summarizeAdherenceByWeek(
  doses: readonly Dose[],
  range: DateRange,
): AdherenceSummary[] {
  return listDates(range)
    .filter(date => date === range.from || date === getCalendarWeek(date).from)
    .map(from => {
      const { to } = getCalendarWeek(from);
      return summarizeAdherence(doses, {
        from,
        to: to < range.to ? to : range.to,
      });
    });
}
