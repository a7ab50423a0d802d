import { getMedicationStatus, isDuplicateName } from '../../domain/medication';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';

/** Returns whether a current medication other than `medicationId` has a name. */
export function useDuplicateCheck(medicationId: string | undefined) {
  const today = useAppSelector(selectToday);
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  return (name: string): boolean =>
    isDuplicateName(
      medications.filter(
        medication =>
          medication.id !== medicationId &&
          getMedicationStatus(medication, today) === 'current',
      ),
      name,
    );
}
