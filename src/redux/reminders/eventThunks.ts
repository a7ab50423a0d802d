import type {
  DoseAction,
  ReminderEvent,
  ReminderTarget,
} from '../../services/reminderScheduler';
import { selectUser } from '../account/accountSlice';
import { refreshClock } from '../clock/clockThunks';
import { selectDoses } from '../doses/doseSelectors';
import { answerDoses } from '../doses/doseThunks';
import { replaceFinishedMeasurement } from '../measurement/measurementThunks';
import type { AppThunk } from '../types';
import { pendingTargetChanged } from './remindersSlice';
import { snoozeDoses } from './snoozeThunks';

/** Resolves to false if none of the target's doses was pending. */
function applyDoseAction(
  action: DoseAction,
  { date, doseIds }: Extract<ReminderTarget, { kind: 'doses' }>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // Timers do not run in the background, so the clock slice can be hours old.
    dispatch(refreshClock());
    const doses = selectDoses(getState(), date, date).filter(
      ({ id, status }) => status === 'pending' && doseIds.includes(id),
    );
    if (doses.length === 0) {
      return false;
    }
    if (action === 'later') {
      await dispatch(snoozeDoses(doses.map(({ id }) => id)));
      return true;
    }
    return (await dispatch(answerDoses(doses, action))).length > 0;
  };
}

/** Saves the event's answer or requests its target. Rejects if the write fails. */
export function applyReminderEvent({
  type,
  payload: { userId, target },
}: ReminderEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (type === 'delivered' || userId !== selectUser(getState())?.id) {
      return;
    }
    if (target.kind === 'measurement') {
      dispatch(replaceFinishedMeasurement());
    }
    const isAnswered =
      type !== 'pressed' &&
      target.kind === 'doses' &&
      (await dispatch(applyDoseAction(type, target)));
    if (!isAnswered) {
      dispatch(pendingTargetChanged(target));
    }
  };
}
