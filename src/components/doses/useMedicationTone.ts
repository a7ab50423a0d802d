import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import type { Tone } from '../../theme/colors';

const MEDICATION_TONES: Tone[] = ['indigo', 'blue', 'rose', 'violet'];

export function useMedicationTone(medicationId: string): Tone {
  const index = useAppSelector(state =>
    selectAllRecords(state, 'medications').findIndex(
      ({ id }) => id === medicationId,
    ),
  );
  return MEDICATION_TONES[index % MEDICATION_TONES.length] ?? 'neutral';
}
