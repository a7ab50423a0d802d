import { CompactDoseRow } from '../../components/doses/CompactDoseRow';
import { RowGroup } from '../../components/RowGroup';
import { groupDosesByTime, isDoseDue } from '../../domain/doses';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { selectCurrentDoses } from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';

/** Separate from the task list, which can start below the viewport. */
export function DueDoses() {
  const nowMs = useAppSelector(selectNowMs);
  const doses = useAppSelector(selectCurrentDoses);
  const groups = groupDosesByTime(doses.filter(dose => isDoseDue(dose, nowMs)));
  return groups.length > 0 ? (
    <RowGroup>
      {groups.map(group => (
        <CompactDoseRow key={group.scheduledAt} doses={group.doses} />
      ))}
    </RowGroup>
  ) : null;
}
