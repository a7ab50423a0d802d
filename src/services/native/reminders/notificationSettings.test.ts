import { loadNotifeeAdapter } from '../../../../test/fakes/loadNotifeeAdapter';

test.each([
  ['android', 32, 0, 'denied'],
  ['android', 33, 0, 'undetermined'],
  ['android', 33, 1, 'granted'],
  ['ios', 0, -1, 'undetermined'],
  ['ios', 0, 0, 'denied'],
  ['ios', 0, 1, 'granted'],
  ['ios', 0, 2, 'granted'],
] as const)(
  '%s at API level %i maps status %i to %s',
  async (platform, apiLevel, authorizationStatus, expected) => {
    const { scheduler } = loadNotifeeAdapter(platform, {
      apiLevel,
      authorizationStatus,
    });

    expect(await scheduler.getPermission()).toBe(expected);
  },
);

test('a refused request on Android 13 stays denied after a restart', async () => {
  const options = { authorizationStatus: 0, storedItems: new Map() };

  expect(
    await loadNotifeeAdapter('android', options).scheduler.requestPermission(),
  ).toBe('denied');
  expect(
    await loadNotifeeAdapter('android', options).scheduler.getPermission(),
  ).toBe('denied');
});

test('requests alerts and sound on iOS', async () => {
  const { scheduler, nativeModule } = loadNotifeeAdapter('ios');

  expect(await scheduler.requestPermission()).toBe('granted');
  expect(nativeModule.requestPermission.mock.calls[0][0]).toMatchObject({
    alert: true,
    sound: true,
    badge: false,
  });
});

test.each(['android', 'ios'] as const)(
  'lists no obstacle on an unrestricted %s phone',
  async platform => {
    expect(
      await loadNotifeeAdapter(platform).scheduler.listObstacles(),
    ).toEqual([]);
  },
);

test('lists every Android obstacle', async () => {
  const { scheduler, nativeModule } = loadNotifeeAdapter('android', {
    alarm: 0,
  });
  nativeModule.getChannels.mockResolvedValue([{ id: 'doses', blocked: true }]);
  nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

  expect(await scheduler.listObstacles()).toEqual([
    'channelBlocked',
    'exactAlarmDenied',
    'batteryRestricted',
  ]);
});

test.each([
  ['permission', 'openNotificationSettings', [null]],
  ['channelBlocked', 'openNotificationSettings', ['doses']],
  ['exactAlarmDenied', 'openAlarmPermissionSettings', []],
  ['batteryRestricted', 'openBatteryOptimizationSettings', []],
] as const)(
  'opens the Android settings for %s',
  async (topic, method, expectedArguments) => {
    const { scheduler, nativeModule } = loadNotifeeAdapter('android');
    nativeModule.getChannels.mockResolvedValue([
      { id: 'general', blocked: false },
      { id: 'doses', blocked: true },
    ]);

    await scheduler.openSettings(topic);

    expect(nativeModule[method].mock.calls).toEqual([expectedArguments]);
  },
);

test("opens the app's settings on iOS", async () => {
  const { scheduler, openAppSettings } = loadNotifeeAdapter('ios');

  await scheduler.openSettings('permission');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});
