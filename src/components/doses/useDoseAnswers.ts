import { useTranslation } from 'react-i18next';
import { getMissedAtMs, isDoseDue, type Dose } from '../../domain/doses';
import { toLocalDateTime } from '../../domain/localTime';
import type { DoseAnswer } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectNowMs } from '../../redux/clock/clockSlice';
import {
  answerDoses,
  cancelSnoozes,
  undoDoseAnswers,
} from '../../redux/doses/doseThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { snoozeDoses } from '../../redux/reminders/snoozeThunks';
import { SNOOZE_MS } from '../../reminders/kinds/doseReminders';
import { useServices } from '../../services/ServicesContext';
import { displayToast } from '../toast';
import { useDoseText } from './useDoseText';
import { useUndoToast } from '../../hooks/useUndoToast';

/** Taken, Skip and Later for the pending `doses`, each with undo. */
export function useDoseAnswers(doses: readonly Dose[]) {
  const { t } = useTranslation('doses');
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { formatNames } = useDoseText();
  const displayUndoToast = useUndoToast();
  const nowMs = useAppSelector(selectNowMs);
  const canRemind = useAppSelector(state => {
    const { isEnabled, access } = selectReminderState(state);
    return isEnabled && access.permission !== 'denied';
  });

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
    const remindAt = new Date(clock.getNow().getTime() + SNOOZE_MS);
    await dispatch(snoozeDoses(doseIds));
    const { time } = toLocalDateTime(remindAt, clock.getTimeZone());
    displayUndoToast(t('toast.snoozed', { time }), () =>
      dispatch(cancelSnoozes(doseIds)),
    );
  });

  // Later must not promise a reminder that will not fire.
  const canSnooze =
    canRemind &&
    doses.every(
      dose => isDoseDue(dose, nowMs) && nowMs + SNOOZE_MS < getMissedAtMs(dose),
    );

  return { saveAnswer, saveSnooze, canSnooze };
}
