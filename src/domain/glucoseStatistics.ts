import {
  convertMmolToMgdl,
  getGlucoseWallClock,
  GLUCOSE_BAND_MGDL,
  GLUCOSE_CONTEXTS,
} from './glucose';
import { listDates, type DateRange, type LocalDate } from './localTime';
import type { GlucoseContext, GlucoseEntry } from './records';
import { sumValues } from './statistics';

export interface GlucoseAverage {
  /** Unrounded: `convertToDisplayValue` rounds once, in the displayed unit. */
  averageMmol: number;
  entryCount: number;
}

export interface GlucoseStatistics {
  /** One element for each date of the range. */
  days: { date: LocalDate; entries: GlucoseEntry[] }[];
  overall: GlucoseAverage | null;
  /** The contexts that have entries, in the order of `GLUCOSE_CONTEXTS`. */
  contexts: (GlucoseAverage & { context: GlucoseContext })[];
  belowBandCount: number;
  aboveBandCount: number;
}

function calculateAverage(
  entries: readonly GlucoseEntry[],
): GlucoseAverage | null {
  const entryCount = entries.length;
  const sumMmol = sumValues(entries.map(entry => entry.valueMmol));
  return entryCount === 0
    ? null
    : { averageMmol: sumMmol / entryCount, entryCount };
}

/** Ignores the `entries` outside `range`. */
export function calculateGlucoseStatistics(
  entries: readonly GlucoseEntry[],
  range: DateRange,
): GlucoseStatistics {
  const entriesByDate = new Map<LocalDate, GlucoseEntry[]>(
    listDates(range).map(date => [date, []]),
  );
  for (const entry of entries) {
    entriesByDate.get(getGlucoseWallClock(entry).date)?.push(entry);
  }
  const rangeEntries = [...entriesByDate.values()].flat();
  const valuesMgdl = rangeEntries.map(entry =>
    convertMmolToMgdl(entry.valueMmol),
  );

  return {
    days: [...entriesByDate].map(([date, dayEntries]) => ({
      date,
      entries: dayEntries,
    })),
    overall: calculateAverage(rangeEntries),
    contexts: GLUCOSE_CONTEXTS.flatMap(context => {
      const average = calculateAverage(
        rangeEntries.filter(entry => entry.context === context),
      );
      return average ? { context, ...average } : [];
    }),
    belowBandCount: valuesMgdl.filter(value => value < GLUCOSE_BAND_MGDL.min)
      .length,
    aboveBandCount: valuesMgdl.filter(value => value > GLUCOSE_BAND_MGDL.max)
      .length,
  };
}
