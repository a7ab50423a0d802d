import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import { findShortDoseInterval } from '../../domain/doseInterval';
import type { LocalTime } from '../../domain/localTime';
import {
  editMedication,
  getCurrentSchedule,
  listPassedTimes,
} from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  addMedication,
  updateMedication,
} from '../../redux/medication/medicationThunks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { useServices } from '../../services/ServicesContext';
import { SaveQuestionSheet, type SaveQuestion } from './SaveQuestionSheet';
import { useDuplicateCheck } from './useDuplicateCheck';

interface PendingSubmission {
  input: MedicationInput;
  questions: SaveQuestion[];
}

/** Asks the questions that a valid input raises, then saves it. Render `questionSheet`. */
export function useMedicationSubmit(
  medication: Medication | undefined,
  initialStockQuantity: number | null,
  onSaved: () => void,
) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isDuplicate = useDuplicateCheck(medication?.id);
  const asksNameVisibility = useAppSelector(
    state =>
      selectReminderState(state).showsMedicationNames === null ||
      selectAllRecords(state, 'medications').length === 0,
  );
  const [pending, setPending] = useState<PendingSubmission | null>(null);
  const { save, isSaving } = useSaveAction(
    (input: MedicationInput, takenTimes: LocalTime[]) =>
      medication
        ? dispatch(
            updateMedication(
              medication.id,
              input,
              input.stockQuantity !== initialStockQuantity,
            ),
          )
        : dispatch(addMedication(input, takenTimes)),
  );

  function listQuestions(input: MedicationInput): SaveQuestion[] {
    const questions: SaveQuestion[] = [];
    const isNewName =
      !medication || getCurrentSchedule(medication).name !== input.name;
    if (isNewName && isDuplicate(input.name)) {
      questions.push({ kind: 'duplicate' });
    }
    const now = clock.getNow();
    const timeZone = clock.getTimeZone();
    if (medication) {
      const context = { now, timeZone, createId: createRandomId };
      const draft = editMedication(medication, input, context);
      const interval = findShortDoseInterval(draft, now, timeZone);
      // The form's notice can be scrolled out of view when Save is pressed.
      if (interval) {
        questions.push({ kind: 'shortInterval', interval });
      }
    } else {
      for (const { time } of listPassedTimes(input, now, timeZone)) {
        questions.push({ kind: 'passedDose', time });
      }
    }
    if (asksNameVisibility) {
      questions.push({ kind: 'nameVisibility' });
    }
    return questions;
  }

  async function saveInput(input: MedicationInput, takenTimes: LocalTime[]) {
    setPending(null);
    if (await save(input, takenTimes)) {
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
      input={pending.input}
      questions={pending.questions}
      onComplete={takenTimes => saveInput(pending.input, takenTimes)}
      onCancel={() => setPending(null)}
    />
  );

  return { submitInput, isSaving, questionSheet };
}
