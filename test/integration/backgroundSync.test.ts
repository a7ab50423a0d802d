import { createDoseEvent } from '../../src/domain/doses';
import { TEST_LOGIN } from '../TestDevice';
import {
  createReminderDevice,
  listDisplayedIds,
  listDoses,
  listTriggerTimes,
  runUntil,
} from './reminderDevice';

// Android suspends timers in the background, so these tests advance none.

const TODAY = '2027-01-12';
const DOSE_ID = `dose/${TODAY}/08:00`;

async function createBackgroundDevice() {
  const device = await createReminderDevice();
  device.services.appLifecycle.setForeground(false);
  return device;
}

test('a background answer reaches the server before its task ends', async () => {
  const device = await createBackgroundDevice();
  await runUntil(device, `${TODAY}T08:01+01:00`);

  await device.services.reminderScheduler.pressNotification(DOSE_ID, 'taken');

  expect(
    device.server.getRecords(TEST_LOGIN.email, 'doseEvents'),
  ).toMatchObject([{ date: TODAY, status: 'taken' }]);
});

test('a background delivery withdraws a dose taken on another phone', async () => {
  const device = await createBackgroundDevice();
  const takenAt = `${TODAY}T06:40:00.000Z`;
  device.server.putRecords(
    TEST_LOGIN.email,
    'doseEvents',
    listDoses(device, TODAY).map(dose => ({
      ...createDoseEvent(dose, 'taken', takenAt),
      createdAt: takenAt,
      updatedAt: takenAt,
    })),
  );

  await runUntil(device, `${TODAY}T08:01+01:00`);

  expect(listDisplayedIds(device)).toEqual([]);
  expect(listTriggerTimes(device, DOSE_ID)).toEqual([]);
});

test('an offline background answer is saved and cancels the follow-up', async () => {
  const device = await createBackgroundDevice();
  device.services.network.setOnline(false);
  await runUntil(device, `${TODAY}T08:01+01:00`);

  await device.services.reminderScheduler.pressNotification(DOSE_ID, 'taken');

  expect(listDoses(device, TODAY)).toMatchObject([{ status: 'taken' }]);
  expect(listTriggerTimes(device, DOSE_ID)).toEqual([]);
});
