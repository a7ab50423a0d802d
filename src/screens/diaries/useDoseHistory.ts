import { useMemo, useState } from 'react';
import { isDosePending } from '../../domain/doses';
import { selectToday } from '../../redux/clock/clockSlice';
import {
  selectDoses,
  selectHistoryStart,
} from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';

const PAGE_SIZE = 60;

/** Returns the latest answered and missed doses, oldest first. */
export function useDoseHistory() {
  const [doseLimit, setDoseLimit] = useState(PAGE_SIZE);
  const { from, hasOlderDoses } = useAppSelector(state =>
    selectHistoryStart(state, doseLimit),
  );
  const doses = useAppSelector(state =>
    selectDoses(state, from, selectToday(state)),
  );
  const history = useMemo(
    // After travel, the order of instants can differ from the order of dates.
    () =>
      doses
        .filter(dose => !isDosePending(dose))
        .sort(
          (first, second) => Date.parse(first.date) - Date.parse(second.date),
        ),
    [doses],
  );

  function loadNextPage() {
    if (hasOlderDoses) {
      setDoseLimit(doseLimit + PAGE_SIZE);
    }
  }

  return { history, loadNextPage };
}
