import { toMinuteOfDay, type LocalTime } from './localTime';
import type { DoseTime } from './records';

const COMMON_DOSE_TIMES = ['08:00', '20:00', '12:00', '22:00'] as const;

/** Returns the most common intake time that `times` does not contain yet. */
export function suggestDoseTime(times: readonly DoseTime[]): LocalTime {
  return (
    COMMON_DOSE_TIMES.find(common =>
      times.every(({ time }) => time !== common),
    ) ?? COMMON_DOSE_TIMES[0]
  );
}

export function sortDoseTimes(times: readonly DoseTime[]): DoseTime[] {
  return [...times].sort(
    (first, second) => toMinuteOfDay(first.time) - toMinuteOfDay(second.time),
  );
}

/** Lower is better: the same time, then the same id, then the nearest time. */
function getMatchCost(previous: DoseTime, edited: DoseTime): number {
  if (previous.time === edited.time) {
    return -1;
  }
  return previous.id === edited.id
    ? 0
    : Math.abs(toMinuteOfDay(previous.time) - toMinuteOfDay(edited.time));
}

/**
 * Gives each of `editedTimes` the id of the previous time that it replaces.
 * A removal plus an addition is thus a move, which cannot add a second dose.
 */
export function reuseDoseTimeIds(
  previousTimes: readonly DoseTime[],
  editedTimes: readonly DoseTime[],
  createId: () => string,
): DoseTime[] {
  const pairs = previousTimes
    .flatMap(previous =>
      editedTimes.map(edited => ({
        previous,
        edited,
        cost: getMatchCost(previous, edited),
      })),
    )
    .sort((first, second) => first.cost - second.cost);

  const idByEditedTime = new Map<DoseTime, string>();
  const reusedIds = new Set<string>();
  for (const { previous, edited } of pairs) {
    if (!idByEditedTime.has(edited) && !reusedIds.has(previous.id)) {
      idByEditedTime.set(edited, previous.id);
      reusedIds.add(previous.id);
    }
  }
  return editedTimes.map(edited => ({
    ...edited,
    id: idByEditedTime.get(edited) ?? createId(),
  }));
}
