import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import {
  getCurrentSchedule,
  isDuplicateName,
  listPassedTimes,
} from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  addMedication,
  updateMedication,
} from '../../redux/medication/medicationThunks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { useServices } from '../../services/ServicesContext';
import { SaveQuestionSheet, type SaveQuestion } from './SaveQuestionSheet';

interface PendingSubmission {
  input: MedicationInput;
  questions: SaveQuestion[];
}

/** Asks the questions that a valid input raises, then saves it. Render `questionSheet`. */
export function useMedicationSubmit(
  medication: Medication | undefined,
  onSaved: () => void,
) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  const [pending, setPending] = useState<PendingSubmission | null>(null);
  const { save, isSaving } = useSaveAction(
    (input: MedicationInput, takenTimeIds: string[]) =>
      dispatch(
        medication
          ? updateMedication(medication.id, input)
          : addMedication(input, takenTimeIds),
      ),
  );

  function listQuestions(input: MedicationInput): SaveQuestion[] {
    const questions: SaveQuestion[] = [];
    const isNewName =
      !medication || getCurrentSchedule(medication).name !== input.name;
    const otherMedications = medications.filter(
      ({ id }) => id !== medication?.id,
    );
    if (isNewName && isDuplicateName(otherMedications, input.name)) {
      questions.push({ kind: 'duplicate' });
    }
    if (!medication) {
      for (const doseTime of listPassedTimes(
        input,
        clock.getNow(),
        clock.getTimeZone(),
      )) {
        questions.push({ kind: 'passedDose', doseTime });
      }
    }
    return questions;
  }

  async function saveInput(input: MedicationInput, takenTimeIds: string[]) {
    setPending(null);
    if (await save(input, takenTimeIds)) {
      displayToast({
        kind: 'success',
        message: t('form.saved', { name: input.name }),
      });
      onSaved();
    }
  }

  async function submitInput(input: MedicationInput) {
    const questions = listQuestions(input);
    if (questions.length > 0) {
      setPending({ input, questions });
    } else {
      await saveInput(input, []);
    }
  }

  const questionSheet = pending && (
    <SaveQuestionSheet
      name={pending.input.name}
      questions={pending.questions}
      onComplete={takenTimeIds => saveInput(pending.input, takenTimeIds)}
      onCancel={() => setPending(null)}
    />
  );

  return { submitInput, isSaving, questionSheet };
}
