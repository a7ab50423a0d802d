import { useTranslation } from 'react-i18next';
import type { Dose } from '../../domain/doses';
import type { DoseAnswer } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { correctDose, undoDoseAnswers } from '../../redux/doses/doseThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';
import { saveRecord } from '../../redux/records/recordThunks';

/** `save(null)` removes the answer. Undo restores the previous event. */
export function useDoseCorrection(dose: Dose) {
  const { t } = useTranslation('doses');
  const dispatch = useAppDispatch();
  const displayUndoToast = useUndoToast();
  const event = useAppSelector(state =>
    selectRecordsInRange(state, 'doseEvents', dose.date, dose.date).find(
      ({ id }) => id === dose.id,
    ),
  );
  const removeAnswer = () => dispatch(undoDoseAnswers([dose.id]));

  return useSaveAction(async (answer: DoseAnswer | null, takenAt?: string) => {
    await (answer
      ? dispatch(correctDose(dose, answer, takenAt))
      : removeAnswer());
    displayUndoToast(
      t(`toast.${answer ?? 'cleared'}`, { names: dose.name }),
      () =>
        event ? dispatch(saveRecord('doseEvents', event)) : removeAnswer(),
    );
  });
}
