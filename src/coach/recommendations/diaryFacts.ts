import { summarizeAdherence } from '../../domain/adherence';
import { isDosePending, type Dose } from '../../domain/doses';
import {
  convertMmolToMgdl,
  convertToMmol,
  GLUCOSE_BAND_MGDL,
} from '../../domain/glucose';
import { calculateGlucoseStatistics } from '../../domain/glucoseStatistics';
import { countDaysBetween, type DateRange } from '../../domain/localTime';
import type {
  GlucoseEntry,
  SleepEntry,
  SleepTherapy,
} from '../../domain/records';
import { calculateSleepStatistics } from '../../domain/sleepStatistics';
import { calculatePercent } from '../../domain/statistics';

/** Covers a running therapy and the months after one that finished or was stopped. */
const RECENT_THERAPY_DAY_COUNT = 180;

export function calculateDoseFacts(doses: readonly Dose[], range: DateRange) {
  const summary = summarizeAdherence(doses, range);
  const dates = doses
    .filter(dose => !isDosePending(dose))
    .map(dose => dose.date);
  return {
    doseDayCount: new Set(dates).size,
    doseCount: summary.doseCount,
    takenDoseCount: summary.takenCount,
    skippedDoseCount: summary.skippedCount,
    missedDosePercent: calculatePercent(summary.missedCount, summary.doseCount),
    adherencePercent: summary.percent,
  };
}

function isBelowBand({ valueMmol }: GlucoseEntry): boolean {
  return convertMmolToMgdl(valueMmol) < GLUCOSE_BAND_MGDL.min;
}

export function calculateGlucoseFacts(
  entries: readonly GlucoseEntry[],
  range: DateRange,
) {
  const { days, overall, contexts, aboveBandCount } =
    calculateGlucoseStatistics(entries, range);
  const fasting = contexts.find(({ context }) => context === 'fasting');
  const afterMeal = contexts.find(({ context }) => context === 'afterMeal');
  return {
    glucoseDayCount: days.filter(day => day.entries.length > 0).length,
    lowGlucoseDayCount: days.filter(day => day.entries.some(isBelowBand))
      .length,
    highGlucosePercent: calculatePercent(
      aboveBandCount,
      overall?.entryCount ?? 0,
    ),
    glucoseLowerLimitMmol: convertToMmol(GLUCOSE_BAND_MGDL.min, 'mgdl'),
    glucoseUpperLimitMmol: convertToMmol(GLUCOSE_BAND_MGDL.max, 'mgdl'),
    fastingEntryCount: fasting?.entryCount ?? 0,
    fastingAverageMmol: fasting?.averageMmol ?? null,
    afterMealEntryCount: afterMeal?.entryCount ?? 0,
    afterMealAverageMmol: afterMeal?.averageMmol ?? null,
  };
}

export function calculateSleepFacts(
  entries: readonly SleepEntry[],
  latestTherapy: SleepTherapy | undefined,
  range: DateRange,
) {
  const statistics = calculateSleepStatistics(entries, range);
  return {
    sleepEntryCount: statistics.entryCount,
    sleepEfficiencyPercent: statistics.averageEfficiency,
    sleepMinutes: statistics.averageSleepMinutes,
    sleepLatencyMinutes: statistics.averageLatencyMinutes,
    hasRecentTherapy:
      latestTherapy !== undefined &&
      countDaysBetween(latestTherapy.startedAt, range.to) <
        RECENT_THERAPY_DAY_COUNT,
  };
}
