import type { LocalDate } from '../../domain/localTime';

export interface DateGroup<Entry> {
  date: LocalDate;
  entries: Entry[];
}

/** Takes `entries` oldest first; returns the groups and their entries newest first. */
export function groupByDate<Entry>(
  entries: readonly Entry[],
  getDate: (entry: Entry) => LocalDate,
): DateGroup<Entry>[] {
  // After travel across time zones, entries of one date need not be adjacent.
  const entriesByDate = new Map<LocalDate, Entry[]>();
  for (const entry of entries) {
    const date = getDate(entry);
    entriesByDate.set(date, [entry, ...(entriesByDate.get(date) ?? [])]);
  }
  return [...entriesByDate]
    .map(([date, groupEntries]) => ({ date, entries: groupEntries }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}
