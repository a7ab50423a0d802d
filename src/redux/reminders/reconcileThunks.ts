import { shallowEqual } from 'react-redux';
import { i18n } from '../../localization/i18n';
import {
  applyPlan,
  cancelForeignReminders,
  readPhoneReminders,
} from '../../reminders/applyPlan';
import { COUNTDOWN_REMINDER_ID } from '../../reminders/kinds/countdownReminder';
import { OPEN_APP_REMINDER_ID } from '../../reminders/kinds/openAppReminder';
import { EMPTY_PLAN, planReminders } from '../../reminders/planReminders';
import { createReminderLabels } from '../../reminders/reminderLabels';
import type { PlannedReminder } from '../../reminders/types';
import { selectUser } from '../account/accountSlice';
import { refreshClock } from '../clock/clockThunks';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectHasFirstSyncEnded } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { buildReminderInput } from './reminderInput';
import {
  remindersReconciled,
  selectReminderState,
  storedTriggersChanged,
} from './remindersSlice';
import { refreshReminderAccess } from './reminderThunks';

function storeTriggers(reminders: PlannedReminder[]): AppThunk {
  return (dispatch, getState) => {
    const triggers = Object.fromEntries(
      reminders
        .filter(({ isTriggerStored }) => isTriggerStored)
        .map(({ id, triggerAtMs }) => [id, triggerAtMs]),
    );
    const { storedTriggers } = selectReminderState(getState());
    if (!shallowEqual(triggers, storedTriggers)) {
      dispatch(storedTriggersChanged(triggers));
    }
  };
}

/** One reconciliation pass. Only the account scope's runner may dispatch it. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { reportError } = services.crashReporter;
    const user = selectUser(getState());
    const t = i18n.getFixedT(selectLanguage(getState()), 'notifications');
    await services.reminderScheduler
      .registerLabels(createReminderLabels(t))
      .catch(reportError);
    await dispatch(refreshReminderAccess()).catch(reportError);
    if (!user || !selectHasFirstSyncEnded(getState())) {
      return cancelForeignReminders(services, user?.id);
    }

    // The clock is read after the lists, so that a notification delivered in
    // between never looks premature.
    const phone = await readPhoneReminders(services);
    dispatch(refreshClock());
    const input = buildReminderInput(getState());
    const scheduledIds = phone.scheduled.map(({ id }) => id);
    const plan = input ? planReminders(input, scheduledIds) : EMPTY_PLAN;
    const { scheduled, errors } = await applyPlan(
      plan,
      phone,
      user.id,
      services,
    );

    const next = scheduled.find(
      ({ id }) => id !== OPEN_APP_REMINDER_ID && id !== COUNTDOWN_REMINDER_ID,
    );
    dispatch(storeTriggers([...plan.due, ...scheduled]));
    dispatch(
      remindersReconciled(
        next ? new Date(next.triggerAtMs).toISOString() : null,
      ),
    );
    // Without permission iOS may refuse every trigger, which is not a defect.
    const { permission } = selectReminderState(getState()).access;
    if (errors.length > 0 && permission === 'granted') {
      reportError(errors[0]);
    }
  };
}
