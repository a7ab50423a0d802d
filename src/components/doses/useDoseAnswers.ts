import { useTranslation } from 'react-i18next';
import { getMissedAtMs, isDoseDue, type Dose } from '../../domain/doses';
import { getSnoozeTriggerAtMs, SNOOZE_MS } from '../../domain/doseSnooze';
import { toLocalDateTime } from '../../domain/localTime';
import type { DoseAnswer } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { answerDoses, undoDoseAnswers } from '../../redux/doses/doseThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSnoozes } from '../../redux/reminders/remindersSlice';
import {
  restoreSnoozes,
  snoozeDoses,
} from '../../redux/reminders/snoozeThunks';
import { useServices } from '../../services/ServicesContext';
import { displayToast } from '../toast';
import { useCanRemind } from './useCanRemind';
import { useDoseText } from './useDoseText';

/** Taken, Skip and Later for the pending `doses`, each with undo. */
export function useDoseAnswers(doses: readonly Dose[]) {
  const { t } = useTranslation('doses');
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { formatNames } = useDoseText();
  const displayUndoToast = useUndoToast();
  const nowMs = useAppSelector(selectNowMs);
  const snoozes = useAppSelector(selectSnoozes);
  const canRemind = useCanRemind();

  const { save: saveAnswer } = useSaveAction(async (answer: DoseAnswer) => {
    const events = await dispatch(answerDoses(doses, answer));
    if (events.length === 0) {
      displayToast({ kind: 'info', message: t('toast.unchanged') });
      return;
    }
    displayUndoToast(t(`toast.${answer}`, { names: formatNames(events) }), () =>
      dispatch(undoDoseAnswers(events.map(({ id }) => id))),
    );
  });

  const { save: saveSnooze } = useSaveAction(async () => {
    const doseIds = doses.map(({ id }) => id);
    const snoozeEndMs = clock.getNow().getTime() + SNOOZE_MS;
    const triggerAt = new Date(
      Math.min(...doses.map(dose => getSnoozeTriggerAtMs(dose, snoozeEndMs))),
    );
    await dispatch(snoozeDoses(doseIds));
    const { time } = toLocalDateTime(triggerAt, clock.getTimeZone());
    displayUndoToast(t('toast.snoozed', { time }), () =>
      dispatch(restoreSnoozes(doseIds, snoozes)),
    );
  });

  // Later must not promise a reminder that will not fire.
  const canSnooze = doses.every(
    dose =>
      canRemind(dose) &&
      isDoseDue(dose, nowMs) &&
      nowMs + SNOOZE_MS < getMissedAtMs(dose),
  );

  return { saveAnswer, saveSnooze, canSnooze };
}
