import type { SleepTherapy } from '../../src/domain/records';
import { saveRecord } from '../../src/redux/records/recordThunks';
import { selectReminderState } from '../../src/redux/reminders/remindersSlice';
import { selectSleepWindow } from '../../src/redux/sleepTherapy/sleepTherapySelectors';
import { stopTherapy } from '../../src/redux/sleepTherapy/sleepTherapyThunks';
import { buildSleepEntry } from '../factories/sleepEntry';
import { buildNights, buildSleepTherapy } from '../factories/sleepTherapy';
import {
  createReminderDevice,
  listDisplayedIds,
  listTriggerInstants,
  runUntil,
} from './reminderDevice';

function createTherapyDevice(overrides: Partial<SleepTherapy>) {
  return createReminderDevice({
    now: '2027-01-12T06:45+01:00',
    medications: [],
    records: {
      sleepTherapies: [buildSleepTherapy(overrides)],
      sleepEntries: buildNights('2027-01-05', 7, 92),
    },
  });
}

test('no reminder is scheduled unless chosen', async () => {
  const device = await createTherapyDevice({});
  expect(listTriggerInstants(device, 'sleep')).toEqual([]);
});

test.each([
  [420, '2027-01-12T22:15:00.000Z'],
  [300, '2027-01-13T00:15:00.000Z'],
])(
  'the bedtime reminder follows the extension of a %i-minute window',
  async (initialWindowMinutes, expectedInstant) => {
    const device = await createTherapyDevice({
      initialWindowMinutes,
      hasBedtimeReminder: true,
    });
    expect(listTriggerInstants(device, 'sleep')[0]).toBe(expectedInstant);
  },
);

test('the morning reminder targets the entry of its night', async () => {
  const device = await createTherapyDevice({ hasMorningReminder: true });
  await runUntil(device, '2027-01-12T07:00+01:00');
  expect(listDisplayedIds(device)).toEqual(['sleep/morning/2027-01-12']);
  await device.services.reminderScheduler.pressNotification(
    'sleep/morning/2027-01-12',
  );
  expect(selectReminderState(device.store.getState()).pendingTarget).toEqual({
    kind: 'sleepEntry',
    date: '2027-01-12',
  });
});

test('an entry cancels its morning reminder', async () => {
  const device = await createTherapyDevice({ hasMorningReminder: true });
  await device.store.dispatch(
    saveRecord('sleepEntries', buildSleepEntry({ riseTime: '06:30' })),
  );
  await device.advanceTime(0);
  expect(listTriggerInstants(device, 'sleep')[0]).toBe(
    '2027-01-13T06:00:00.000Z',
  );
});

test.each([
  ['2027-01-04', true, ['2027-02-09T17:00:00.000Z']],
  ['2027-01-04', false, []],
  ['2026-12-01', true, []],
])(
  'a therapy from %s with hasMorningReminder %s asks to open the app at %j',
  async (startedAt, hasMorningReminder, expectedInstants) => {
    const device = await createTherapyDevice({ startedAt, hasMorningReminder });
    expect(listTriggerInstants(device, 'openApp')).toEqual(expectedInstants);
  },
);

describe('a stopped therapy', () => {
  async function createStoppedDevice() {
    const device = await createTherapyDevice({
      hasBedtimeReminder: true,
      hasMorningReminder: true,
    });
    await device.store.dispatch(stopTherapy(buildSleepTherapy().id, 'user'));
    await device.advanceTime(0);
    return device;
  }

  test('has no reminders', async () => {
    expect(listTriggerInstants(await createStoppedDevice(), 'sleep')).toEqual(
      [],
    );
  });

  test('has no window after its last night', async () => {
    const state = (await createStoppedDevice()).store.getState();
    expect(selectSleepWindow(state, '2027-01-12')?.bedtime).toBe('23:15');
    expect(selectSleepWindow(state, '2027-01-13')).toBeUndefined();
  });
});
