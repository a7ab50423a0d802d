import type { Event, InitialNotification } from '@notifee/react-native';
import type { ReminderPayload } from '../../src/services/reminderScheduler';

const EVENT_NAME = 'app.notifee.notification-event';

export const DOSE_PAYLOAD: ReminderPayload = {
  userId: 'user-1',
  channel: 'doses',
  title: 'Your 08:00 dose',
  body: 'Ramipril 5 mg',
  target: { kind: 'doses', doseIds: ['dose-1'], date: '2027-01-12' },
  expiresAt: '2027-01-12T09:00:00.000Z',
};

export const DOSE_NOTIFICATION = {
  id: 'reminder-1',
  data: {
    payload: JSON.stringify(DOSE_PAYLOAD),
    triggerAt: '2027-01-12T07:00:00.000Z',
  },
};

interface AdapterOptions {
  apiLevel?: number;
  /** Notifee's `AndroidNotificationSetting`. */
  alarm?: number;
  /** Notifee's `AuthorizationStatus`. */
  authorizationStatus?: number;
  initialNotification?: Partial<InitialNotification>;
  storedItems?: Map<string, string>;
}

/**
 * Loads the adapter on Notifee's real JavaScript, including its validators,
 * over a mock of the native module. Notifee reads the platform at import.
 */
export function loadNotifeeAdapter(
  platform: 'android' | 'ios',
  {
    apiLevel = 35,
    alarm = 1,
    authorizationStatus = 1,
    initialNotification,
    storedItems = new Map(),
  }: AdapterOptions = {},
) {
  const mockMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  const nativeModule = {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: mockMethod(),
    cancelAllNotificationsWithIds: mockMethod(),
    cancelNotification: mockMethod(),
    cancelTriggerNotification: mockMethod(),
    createChannels: mockMethod(),
    createTriggerNotification: mockMethod(),
    getChannels: mockMethod([]),
    getDisplayedNotifications: mockMethod([]),
    getInitialNotification: mockMethod(initialNotification ?? null),
    getNotificationSettings: mockMethod(settings),
    getTriggerNotifications: mockMethod([]),
    isBatteryOptimizationEnabled: mockMethod(false),
    openAlarmPermissionSettings: mockMethod(),
    openBatteryOptimizationSettings: mockMethod(),
    openNotificationSettings: mockMethod(),
    requestPermission: mockMethod(settings),
    setNotificationCategories: mockMethod(),
  };

  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
  });
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const addListener = jest.spyOn(
    reactNative.NativeEventEmitter.prototype,
    'addListener',
  );
  const {
    createReminderScheduler,
  }: typeof import('../../src/services/native/reminders/createReminderScheduler') = require('../../src/services/native/reminders/createReminderScheduler');

  const reportError = jest.fn();
  const scheduler = createReminderScheduler(
    {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => {
        storedItems.set(key, value);
      },
    },
    { reportError },
  );

  function emitNativeEvent(eventName: string, event: Event): void {
    addListener.mock.calls
      .filter(([name]) => name === eventName)
      .forEach(([, listener]) => listener(event));
  }

  return {
    scheduler,
    nativeModule,
    reportError,
    openAppSettings: reactNative.Linking.openSettings,
    emitForegroundEvent: (event: Event) => emitNativeEvent(EVENT_NAME, event),
    /** On Android, returns the promise of the headless task. */
    emitBackgroundEvent: (event: Event) =>
      platform === 'android'
        ? registerHeadlessTask.mock.calls.find(
            ([name]) => name === EVENT_NAME,
          )?.[1]()(event)
        : emitNativeEvent(`${EVENT_NAME}-background`, event),
  };
}
