import { scheduleTestReminder } from '../../reminders/oneOffReminders';
import type { NotificationPermission } from '../../services/reminderScheduler';
import { selectUser } from '../account/accountSlice';
import type { AppThunk } from '../types';
import { reminderAccessRead, selectReminderState } from './remindersSlice';

/** Reads the permission and the obstacles into the slice's `access`. */
export function refreshReminderAccess(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { reminderScheduler } }) => {
    const [permission, obstacles] = await Promise.all([
      reminderScheduler.getPermission(),
      reminderScheduler.listObstacles(),
    ]);
    const { access } = selectReminderState(getState());
    // A new `access` object triggers a reconciliation, which calls this thunk.
    if (
      permission !== access.permission ||
      obstacles.join() !== access.obstacles.join()
    ) {
      dispatch(reminderAccessRead({ permission, obstacles }));
    }
  };
}

/** Shows the phone's permission dialog. Resolves to the user's answer. */
export function requestReminderPermission(): AppThunk<
  Promise<NotificationPermission>
> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.reminderScheduler.requestPermission();
    await dispatch(refreshReminderAccess());
    return permission;
  };
}

/** Schedules a notification after `TEST_REMINDER_DELAY_MS`. Rejects if that fails. */
export function sendTestReminder(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const user = selectUser(getState());
    if (!user) {
      throw new Error('sendTestReminder requires a signed-in user.');
    }
    await scheduleTestReminder(services, user.id);
  };
}
