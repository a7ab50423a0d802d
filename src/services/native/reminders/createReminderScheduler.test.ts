import {
  DOSE_NOTIFICATION,
  DOSE_PAYLOAD,
  loadNotifeeAdapter,
} from '../../../../test/fakes/loadNotifeeAdapter';
import type { ReminderPayload } from '../../reminderScheduler';

const TRIGGER_AT = new Date('2027-01-12T07:00:00Z');
const LABELS = {
  channels: { doses: 'Doses', measurements: 'Measurements', general: 'Other' },
  actions: { taken: 'Taken', skipped: 'Skipped', later: 'Later' },
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T06:00:00Z') }));

async function scheduleReminder(
  platform: 'android' | 'ios',
  overrides: Partial<ReminderPayload> = {},
  alarm = 1,
) {
  const { scheduler, nativeModule } = loadNotifeeAdapter(platform, { alarm });
  await scheduler.registerLabels(LABELS);
  await scheduler.scheduleReminder('reminder-1', TRIGGER_AT, {
    ...DOSE_PAYLOAD,
    ...overrides,
  });
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.calls[0];
  return { nativeModule, notification, trigger };
}

describe('android', () => {
  test.each([
    ['an exact alarm with the permission', 1, 3],
    ['an exact alarm where no permission exists', -1, 3],
    ['an inexact alarm without the permission', 0, 1],
  ])('schedules %s', async (_name, alarm, expectedType) => {
    const { trigger } = await scheduleReminder('android', {}, alarm);

    expect(trigger).toEqual({
      type: 0,
      timestamp: 1799737200000,
      repeatFrequency: -1,
      alarmManager: { type: expectedType },
    });
  });

  test('creates three audible channels', async () => {
    const { nativeModule } = await scheduleReminder('android');

    expect(nativeModule.createChannels.mock.calls[0][0]).toMatchObject([
      { id: 'doses', name: 'Doses', importance: 4, sound: 'default' },
      { id: 'measurements', importance: 4, sound: 'default' },
      { id: 'general', importance: 3, sound: 'default' },
    ]);
  });

  test('builds a private notification that opens the app and expires', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android).toMatchObject({
      channelId: 'doses',
      smallIcon: 'ic_notification',
      visibility: 0,
      pressAction: { id: 'default', launchActivity: 'default' },
      timeoutAfter: 7_200_000,
    });
  });

  test('adds dose actions that launch no activity', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.actions).toEqual([
      { title: 'Taken', pressAction: { id: 'taken' } },
      { title: 'Skipped', pressAction: { id: 'skipped' } },
      { title: 'Later', pressAction: { id: 'later' } },
    ]);
  });

  test('omits actions and timeout for a measurement without expiry', async () => {
    const { notification } = await scheduleReminder('android', {
      target: { kind: 'measurement' },
      expiresAt: null,
      body: '',
    });

    expect(notification.android).not.toHaveProperty('actions');
    expect(notification.android).not.toHaveProperty('timeoutAfter');
  });

  test('escapes text that Notifee would render as HTML', async () => {
    const { notification } = await scheduleReminder('android', {
      title: 'A & B',
      body: '<b>\nC',
    });

    expect(notification).toMatchObject({
      title: 'A &amp; B',
      body: '&lt;b&gt;<br>C',
    });
  });

  test('cancels both the trigger and the displayed notification', async () => {
    const { scheduler, nativeModule } = loadNotifeeAdapter('android');

    await scheduler.cancelReminder('reminder-1');

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['reminder-1'],
      0,
      undefined,
    );
  });
});

describe('ios', () => {
  test.each([0, 1])(
    'passes no alarm type when the alarm setting is %i',
    async alarm => {
      const { trigger } = await scheduleReminder('ios', {}, alarm);

      expect(trigger).toEqual({
        type: 0,
        timestamp: 1799737200000,
        repeatFrequency: -1,
      });
    },
  );

  test('registers dose actions that open the app', async () => {
    const { nativeModule } = await scheduleReminder('ios');

    expect(
      nativeModule.setNotificationCategories.mock.calls[0][0],
    ).toMatchObject([
      {
        id: 'doses',
        actions: [
          { id: 'taken', title: 'Taken', foreground: true },
          { id: 'skipped', title: 'Skipped', foreground: true },
          { id: 'later', title: 'Later', foreground: true },
        ],
      },
    ]);
  });

  test('builds a time-sensitive notification with unescaped text', async () => {
    const { notification } = await scheduleReminder('ios', { body: 'A & B' });

    expect(notification).toMatchObject({
      body: 'A & B',
      ios: {
        categoryId: 'doses',
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      },
    });
  });

  test('omits the category for a measurement', async () => {
    const { notification } = await scheduleReminder('ios', {
      target: { kind: 'measurement' },
    });

    expect(notification.ios).not.toHaveProperty('categoryId');
  });
});

describe.each(['android', 'ios'] as const)('%s', platform => {
  test('stores the payload as strings', async () => {
    const { notification } = await scheduleReminder(platform);

    expect(notification.data).toEqual(DOSE_NOTIFICATION.data);
  });

  test('rejects a past triggerAt', async () => {
    jest.setSystemTime(TRIGGER_AT);

    await expect(scheduleReminder(platform)).rejects.toThrow('in the future');
  });

  test('rejects scheduling before registerLabels', async () => {
    const { scheduler } = loadNotifeeAdapter(platform);

    await expect(
      scheduler.scheduleReminder('reminder-1', TRIGGER_AT, DOSE_PAYLOAD),
    ).rejects.toThrow('registerLabels must resolve');
  });

  test('cancels all reminders', async () => {
    const { scheduler, nativeModule } = loadNotifeeAdapter(platform);

    await scheduler.cancelAllReminders();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  test('lists only displayed notifications with a valid payload', async () => {
    const { scheduler, nativeModule } = loadNotifeeAdapter(platform);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'summary' } },
      { notification: { id: 'truncated', data: { payload: '{' } } },
      { notification: { id: 'incomplete', data: { payload: '{}' } } },
      { notification: DOSE_NOTIFICATION },
    ]);

    expect(await scheduler.listDisplayedReminders()).toEqual([
      { id: 'reminder-1', payload: DOSE_PAYLOAD },
    ]);
  });
});

test('cancels a trigger with an invalid payload while listing', async () => {
  const { scheduler, nativeModule } = loadNotifeeAdapter('ios');
  nativeModule.getTriggerNotifications.mockResolvedValue([
    { notification: { id: 'incomplete', data: { payload: '{}' } } },
    { notification: DOSE_NOTIFICATION },
  ]);

  expect(await scheduler.listScheduledReminders()).toEqual([
    { id: 'reminder-1', payload: DOSE_PAYLOAD },
  ]);
  expect(nativeModule.cancelTriggerNotification.mock.calls).toEqual([
    ['incomplete'],
  ]);
});
