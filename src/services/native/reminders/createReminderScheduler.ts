import notifee, {
  AlarmType,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  Reminder,
  ReminderLabels,
  ReminderScheduler,
} from '../../reminderScheduler';
import type { CrashReporter } from '../../types';
import {
  buildChannels,
  buildDoseCategory,
  buildNotification,
  parseReminder,
} from './notificationContent';
import { subscribeToEvents } from './notificationEvents';
import {
  canScheduleExactAlarms,
  getPermission,
  listObstacles,
  openSettings,
  requestPermission,
  type PermissionStorage,
} from './notificationSettings';

/** Registers Notifee's event listeners, so call it once, while the bundle loads. */
export function createReminderScheduler(
  storage: PermissionStorage,
  crashReporter: CrashReporter,
): ReminderScheduler {
  let registeredLabels: ReminderLabels | undefined;

  return {
    async registerLabels(labels) {
      // Notifee ignores the call that belongs to the other platform.
      await notifee.createChannels(buildChannels(labels));
      await notifee.setNotificationCategories([buildDoseCategory(labels)]);
      registeredLabels = labels;
    },

    async scheduleReminder(id, triggerAt, payload) {
      if (!registeredLabels) {
        throw new Error('registerLabels must resolve before scheduleReminder');
      }
      await notifee.createTriggerNotification(
        buildNotification({ id, payload }, triggerAt, registeredLabels),
        await buildTrigger(triggerAt),
      );
    },

    cancelReminder: id => notifee.cancelNotification(id),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    listScheduledReminders,

    async listDisplayedReminders() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(
        ({ notification }) => parseReminder(notification) ?? [],
      );
    },

    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    listObstacles,
    openSettings,
    setEventHandler: subscribeToEvents(crashReporter),
  };
}

async function buildTrigger(triggerAt: Date): Promise<TimestampTrigger> {
  const trigger: TimestampTrigger = {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerAt.getTime(),
  };
  if (Platform.OS !== 'android') {
    return trigger;
  }
  // Without the permission, an exact alarm is not scheduled and raises no error.
  const type = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { ...trigger, alarmManager: { type } };
}

/** Cancels triggers with an invalid payload, which the caller could never cancel. */
async function listScheduledReminders(): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  for (const { notification } of await notifee.getTriggerNotifications()) {
    const reminder = parseReminder(notification);
    if (reminder) {
      reminders.push(reminder);
    } else if (notification.id) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
  return reminders;
}
