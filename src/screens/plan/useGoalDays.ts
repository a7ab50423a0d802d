import type { KnownGoal } from '../../domain/goalCatalog';
import { listGoalDays } from '../../domain/goalProgress';
import { getTrailingRange } from '../../domain/localTime';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';

/** Returns the last `dayCount` days of `goal`, oldest first. */
export function useGoalDays(goal: KnownGoal, dayCount: number) {
  const today = useAppSelector(selectToday);
  const range = getTrailingRange(today, dayCount);
  const progress = useAppSelector(state =>
    selectRecordsInRange(state, 'goalProgress', range.from, range.to),
  );
  return { days: listGoalDays(goal, progress, range, today), range, today };
}
