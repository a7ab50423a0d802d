import type { Dose } from '../../domain/doses';
import { isMedicationStopped } from '../../domain/medication';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { selectReminderState } from '../../redux/reminders/remindersSlice';

/** Returns a function that tells whether a reminder of a pending dose can fire. */
export function useCanRemind() {
  const canNotify = useAppSelector(state => {
    const { isEnabled, access } = selectReminderState(state);
    return isEnabled && access.permission !== 'denied';
  });
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  return ({ medicationId }: Dose): boolean =>
    canNotify && !isMedicationStopped(medications, medicationId);
}
