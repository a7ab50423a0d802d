import { isDuplicateName } from '../../domain/medication';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';

/** Returns a function that tells whether another current medication has `name`. */
export function useDuplicateCheck(medicationId: string | undefined) {
  const today = useAppSelector(selectToday);
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  return (name: string): boolean =>
    isDuplicateName(
      medications.filter(({ id }) => id !== medicationId),
      name,
      today,
    );
}
