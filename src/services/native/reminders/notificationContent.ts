import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  DoseAction,
  Reminder,
  ReminderChannel,
  ReminderLabels,
  ReminderPayload,
} from '../../reminderScheduler';

/** With this id, Notifee opens the app. Other ids run in the background on Android. */
export const OPEN_APP_ACTION_ID = 'default';
export const DOSE_ACTIONS: DoseAction[] = ['taken', 'skipped', 'later'];
const DOSE_CATEGORY_ID = 'doses';
const CHANNELS: ReminderChannel[] = ['doses', 'measurements', 'general'];

const payloadSchema: z.ZodType<ReminderPayload> = z.object({
  userId: z.string(),
  channel: z.enum(CHANNELS),
  title: z.string(),
  body: z.string(),
  target: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('doses'),
      doseIds: z.array(z.string()),
      date: z.iso.date(),
    }),
    z.object({ kind: z.literal('measurement') }),
    z.object({ kind: z.literal('medication'), medicationId: z.string() }),
    z.object({ kind: z.literal('sleepEntry'), date: z.iso.date() }),
    z.object({ kind: z.literal('sleepTherapy') }),
    z.object({ kind: z.literal('home') }),
  ]),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

const notificationSchema = z.object({
  id: z.string(),
  data: z.object({ payload: z.string() }),
});

export function buildChannels(labels: ReminderLabels): AndroidChannel[] {
  return CHANNELS.map(id => ({
    id,
    name: labels.channels[id],
    importance:
      id === 'general' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    // Without `sound`, Notifee creates a silent channel.
    sound: 'default',
    visibility: AndroidVisibility.PRIVATE,
  }));
}

export function buildDoseCategory(
  labels: ReminderLabels,
): IOSNotificationCategory {
  return {
    id: DOSE_CATEGORY_ID,
    // A background launch connects no scene, so it would not start JavaScript.
    actions: DOSE_ACTIONS.map(id => ({
      id,
      title: labels.actions[id],
      foreground: true,
    })),
  };
}

export function buildNotification(
  { id, payload }: Reminder,
  triggerAt: Date,
  labels: ReminderLabels,
): Notification {
  const hasActions = payload.target.kind === 'doses';
  const data = {
    payload: JSON.stringify(payload),
    triggerAt: triggerAt.toISOString(),
  };
  if (Platform.OS === 'ios') {
    return {
      id,
      title: payload.title,
      body: payload.body,
      data,
      ios: {
        sound: 'default',
        interruptionLevel: 'timeSensitive',
        ...(hasActions && { categoryId: DOSE_CATEGORY_ID }),
      },
    };
  }

  const body = escapeHtml(payload.body);
  return {
    id,
    title: escapeHtml(payload.title),
    body,
    data,
    android: {
      channelId: payload.channel,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: OPEN_APP_ACTION_ID },
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(hasActions && {
        actions: DOSE_ACTIONS.map(action => ({
          title: escapeHtml(labels.actions[action]),
          pressAction: { id: action },
        })),
      }),
      // A duration from delivery, which Notifee requires to be positive.
      ...(payload.expiresAt !== null && {
        timeoutAfter: Math.max(
          Date.parse(payload.expiresAt) - triggerAt.getTime(),
          1,
        ),
      }),
    },
  };
}

/**
 * Returns `null` for a notification without a valid payload: Android's own
 * group summary, or one that another app version scheduled.
 */
export function parseReminder(
  notification: Notification | undefined,
): Reminder | null {
  try {
    const { id, data } = notificationSchema.parse(notification);
    return { id, payload: payloadSchema.parse(JSON.parse(data.payload)) };
  } catch {
    return null;
  }
}

/** Notifee renders Android text as HTML, and medication names are user input. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}
