import { useState } from 'react';
import { CompactDoseRow } from '../../components/doses/CompactDoseRow';
import { RowGroup } from '../../components/RowGroup';
import { groupDosesByTime, isDosePending } from '../../domain/doses';
import { selectCurrentDoses } from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';

export function NextDoseCard() {
  const currentDoses = useAppSelector(selectCurrentDoses);
  // Fixed on mount, so a later dose never moves under a finger that just answered.
  const [scheduledAt] = useState(
    () => currentDoses.find(isDosePending)?.scheduledAt,
  );
  const doses = currentDoses.filter(dose => dose.scheduledAt === scheduledAt);
  const status = (doses.find(isDosePending) ?? doses[0])?.status;
  const [group] = groupDosesByTime(
    doses.filter(dose => dose.status === status),
  );
  return group ? (
    <RowGroup>
      <CompactDoseRow doses={group.doses} buttonVariant="secondary" />
    </RowGroup>
  ) : null;
}
