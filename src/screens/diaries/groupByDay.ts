import type { LocalDate } from '../../domain/localTime';

export interface DayGroup<Entry> {
  date: LocalDate;
  entries: Entry[];
}

/** Takes `entries` oldest first; returns the days and their entries newest first. */
export function groupByDay<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
): DayGroup<Entry>[] {
  // After travel across time zones, entries of one date need not be adjacent.
  const entriesByDate = new Map<LocalDate, Entry[]>();
  for (const entry of entries) {
    entriesByDate.set(entry.date, [
      entry,
      ...(entriesByDate.get(entry.date) ?? []),
    ]);
  }
  return [...entriesByDate]
    .map(([date, dayEntries]) => ({ date, entries: dayEntries }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}
