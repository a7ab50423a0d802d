import type { LocalDate } from '../../domain/localTime';

export interface DayGroup<Entry> {
  date: LocalDate;
  entries: Entry[];
}

/** Takes `entries` oldest first; returns the days and their entries newest first. */
export function groupByDay<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
): DayGroup<Entry>[] {
  const groups: DayGroup<Entry>[] = [];
  for (const entry of [...entries].reverse()) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === entry.date) {
      lastGroup.entries.push(entry);
    } else {
      groups.push({ date: entry.date, entries: [entry] });
    }
  }
  return groups;
}
