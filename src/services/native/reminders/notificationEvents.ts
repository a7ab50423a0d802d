import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ReminderEvent, ReminderScheduler } from '../../reminderScheduler';
import type { CrashReporter } from '../../types';
import {
  DOSE_ACTIONS,
  OPEN_APP_ACTION_ID,
  parseReminder,
} from './notificationContent';

type EventHandler = (event: ReminderEvent) => Promise<void>;

/**
 * Subscribes to Notifee and returns the setter of the event handler. Must run
 * while the bundle loads, because a headless task renders no component.
 */
export function subscribeToEvents({
  reportError,
}: CrashReporter): ReminderScheduler['setEventHandler'] {
  let handler: EventHandler;
  let resolveHandlerReady: () => void;
  const handlerReady = new Promise<void>(resolve => {
    resolveHandlerReady = resolve;
  });
  const handledPressKeys = new Set<string>();

  async function handleEvent(event: Event): Promise<void> {
    const { notification } = event.detail;
    const type = getEventType(event);
    const reminder = type && parseReminder(notification);
    if (!type || !reminder) {
      return;
    }
    if (type === 'pressed') {
      // Android can report the launch press as an event and as the initial notification.
      const pressKey = `${reminder.id}@${notification?.data?.triggerAt}`;
      if (handledPressKeys.has(pressKey)) {
        return;
      }
      handledPressKeys.add(pressKey);
    }
    await handlerReady;
    try {
      await handler({ ...reminder, type });
    } catch (error) {
      // React Native leaves a rejected headless task running until its timeout.
      reportError(error);
    }
  }

  /** Android drops a foreground event that precedes the start of JavaScript. */
  async function handleLaunchPress(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    // Without `pressAction`, it is the old intent of a task reopened from Recents.
    if (detail?.pressAction?.id === OPEN_APP_ACTION_ID) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS queues events natively until JavaScript listens.
  if (Platform.OS === 'android') {
    handleLaunchPress().catch(reportError);
  }

  return nextHandler => {
    handler = nextHandler;
    resolveHandlerReady();
  };
}

function getEventType({
  type,
  detail,
}: Event): ReminderEvent['type'] | undefined {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'pressed';
    case EventType.ACTION_PRESS:
      return DOSE_ACTIONS.find(action => action === detail.pressAction?.id);
    default:
      return undefined;
  }
}
