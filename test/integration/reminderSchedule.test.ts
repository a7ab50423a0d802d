import { languageOverrideChanged } from '../../src/redux/preferences/preferencesSlice';
import {
  remindersToggled,
  selectReminderState,
} from '../../src/redux/reminders/remindersSlice';
import { sendTestReminder } from '../../src/redux/reminders/reminderThunks';
import {
  buildMedicationAt,
  createReminderDevice,
  getFirstPayload,
  listDisplayedIds,
  listTriggerInstants,
  listTriggerTimes,
  openApp,
  runUntil,
} from './reminderDevice';

const TODAY = '2027-01-12';

describe('five dose times a day without interaction', () => {
  const medications = [
    buildMedicationAt('06:00', '10:00', '14:00', '18:00', '22:00'),
  ];

  test('cover 7 days on iOS and end by asking to open the app', async () => {
    const device = await createReminderDevice({
      medications,
      platform: 'ios',
      profile: { measurementFrequency: 'twiceWeekly' },
    });
    const last = device.services.reminderScheduler.getTriggers().at(-1);
    expect(listTriggerTimes(device, 'dose/2027-01-19')).toEqual(['06:00']);
    expect(last).toMatchObject({
      id: 'openApp',
      triggerAt: '2027-01-19T08:59:00.000Z',
    });
  });

  test('never run out on Android', async () => {
    const device = await createReminderDevice({
      medications,
      profile: { doseFollowUp: 'none' },
    });
    device.services.appLifecycle.setForeground(false);
    await runUntil(device, '2027-02-16T22:00+01:00');
    expect(listDisplayedIds(device)).toEqual(['dose/2027-02-16/22:00']);
    expect(listTriggerInstants(device)).toHaveLength(49);
  });
});

describe('the reconciler', () => {
  test('cancels everything when reminders are turned off', async () => {
    const device = await createReminderDevice();
    device.store.dispatch(remindersToggled(false));
    await device.advanceTime(0);
    expect(listTriggerInstants(device)).toEqual([]);
  });

  test('follows a change of language', async () => {
    const device = await createReminderDevice();
    device.store.dispatch(languageOverrideChanged('de'));
    await device.advanceTime(0);
    expect(getFirstPayload(device)?.title).toBe('Ihre Einnahme um 08:00 Uhr');
  });

  test('publishes the access and the next reminder', async () => {
    const device = await createReminderDevice();
    device.services.reminderScheduler.setObstacles(['exactAlarmDenied']);
    await openApp(device);
    expect(selectReminderState(device.store.getState())).toMatchObject({
      access: { permission: 'granted', obstacles: ['exactAlarmDenied'] },
      nextReminderAt: `${TODAY}T07:00:00.000Z`,
    });
  });

  test('continues after one trigger fails', async () => {
    const device = await createReminderDevice();
    const { reminderScheduler, crashReporter, network } = device.services;
    const error = new Error('Alarm refused');
    network.setOnline(false);
    reminderScheduler.wipeReminders();
    jest
      .spyOn(reminderScheduler, 'scheduleReminder')
      .mockRejectedValueOnce(error);
    await openApp(device);
    expect(listTriggerInstants(device)).toHaveLength(39);
    expect(crashReporter.errors).toEqual([error]);
  });

  test('keeps the test reminder', async () => {
    const device = await createReminderDevice();
    await device.store.dispatch(sendTestReminder());
    await openApp(device);
    await device.advanceTime(5000);
    expect(listDisplayedIds(device)).toEqual(['test']);
  });
});
