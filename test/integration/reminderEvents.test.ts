import { selectIsTokenExpired } from '../../src/redux/account/accountSlice';
import { signIn, signOut } from '../../src/redux/account/accountThunks';
import { answerDoses } from '../../src/redux/doses/doseThunks';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { selectReminderState } from '../../src/redux/reminders/remindersSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createRuntime } from '../../src/runtime/createRuntime';
import { TEST_LOGIN, type TestDevice } from '../TestDevice';
import {
  buildMedicationAt,
  createReminderDevice,
  listDisplayedIds,
  listDoses,
  listTriggerInstants,
  listTriggerTimes,
  openApp,
  runUntil,
} from './reminderDevice';

const TODAY = '2027-01-12';
const DOSE_ID = `dose/${TODAY}/08:00`;

async function createRemindedDevice(platform: 'android' | 'ios' = 'android') {
  const device = await createReminderDevice({ platform });
  await runUntil(device, `${TODAY}T08:01+01:00`);
  return { device, scheduler: device.services.reminderScheduler };
}

function listAnswers(device: TestDevice) {
  return selectAllRecords(device.store.getState(), 'doseEvents').map(
    ({ date, status }) => `${date} ${status}`,
  );
}

function getPendingTarget(device: TestDevice) {
  return selectReminderState(device.store.getState()).pendingTarget;
}

/** Replaces the runtime with one that only a notification event starts. */
async function terminateApp(device: TestDevice) {
  await device.runtime.stop();
  device.services.appLifecycle.setForeground(false);
  device.runtime = createRuntime(device.services);
}

test.each(['taken', 'skipped'] as const)(
  '%s is saved headless and cancels the follow-up',
  async action => {
    const { device, scheduler } = await createRemindedDevice();
    await terminateApp(device);
    await scheduler.pressNotification(DOSE_ID, action);
    expect(listTriggerTimes(device, DOSE_ID)).toEqual([]);
    await device.restart();
    expect(listAnswers(device)).toEqual([`${TODAY} ${action}`]);
  },
);

test("a 23:00 dose answered at 00:20 is the previous day's", async () => {
  const device = await createReminderDevice({
    medications: [buildMedicationAt('23:00')],
  });
  await runUntil(device, '2027-01-13T00:20+01:00');
  await device.services.reminderScheduler.pressNotification(
    `dose/${TODAY}/23:00`,
    'taken',
  );
  expect(listAnswers(device)).toEqual([`${TODAY} taken`]);
  expect(listTriggerTimes(device, 'dose/2027-01-13')).toEqual([
    '23:00',
    '23:30',
  ]);
});

test('simultaneous answers in the list and the notification write once', async () => {
  const { device, scheduler } = await createRemindedDevice();
  await Promise.all([
    device.store.dispatch(answerDoses(listDoses(device, TODAY), 'taken')),
    scheduler.pressNotification(DOSE_ID, 'taken'),
  ]);
  expect(listAnswers(device)).toEqual([`${TODAY} taken`]);
  expect(listDisplayedIds(device)).toEqual([]);
});

test('an action on a missed dose opens it and writes nothing', async () => {
  const { device, scheduler } = await createRemindedDevice('ios');
  device.services.appLifecycle.setForeground(false);
  await runUntil(device, `${TODAY}T19:30+01:00`);
  await scheduler.pressNotification(DOSE_ID, 'taken');
  expect(listAnswers(device)).toEqual([]);
  expect(getPendingTarget(device)).toEqual({
    kind: 'doses',
    date: TODAY,
    doseIds: [listDoses(device, TODAY)[0]?.id],
  });
});

test('a snooze survives a restart and moves the follow-up', async () => {
  const { device, scheduler } = await createRemindedDevice();
  await scheduler.pressNotification(DOSE_ID, 'later');
  await device.restart();
  expect(listTriggerTimes(device, DOSE_ID)).toEqual(['08:16', '08:46']);
});

test('a late snooze fires before the dose is missed', async () => {
  const { device, scheduler } = await createRemindedDevice();
  await runUntil(device, `${TODAY}T10:50+01:00`);
  await scheduler.pressNotification(DOSE_ID, 'later');
  expect(listTriggerTimes(device, DOSE_ID)).toEqual(['10:55']);
});

test('a snooze in the last 5 minutes fires halfway to the expiry', async () => {
  const { device, scheduler } = await createRemindedDevice();
  await runUntil(device, `${TODAY}T10:56+01:00`);
  await scheduler.pressNotification(DOSE_ID, 'later');
  expect(listTriggerTimes(device, DOSE_ID)).toEqual(['10:58']);
});

test('a failed write shows the notification again, and a retry saves', async () => {
  const { device, scheduler } = await createRemindedDevice();
  device.services.storage.shouldFailWrites = true;
  await scheduler.pressNotification(DOSE_ID, 'taken');
  await device.advanceTime(3000);
  expect(scheduler.getDisplayed()[0]?.payload.body).toMatch(
    /^Your answer was not saved/,
  );
  device.services.storage.shouldFailWrites = false;
  await scheduler.pressNotification(DOSE_ID, 'taken');
  expect(listAnswers(device)).toEqual([`${TODAY} taken`]);
});

test('a failed headless start shows the notification again', async () => {
  const { device, scheduler } = await createRemindedDevice();
  await terminateApp(device);
  device.services.storage.shouldFailReads = true;
  await scheduler.pressNotification(DOSE_ID, 'taken');
  await device.advanceTime(3000);
  expect(scheduler.getDisplayed()[0]?.payload.body).toMatch(
    /^Your answer was not saved/,
  );
});

test("another user's payload is dropped", async () => {
  const { device, scheduler } = await createRemindedDevice();
  scheduler.getDisplayed().forEach(({ payload }) => {
    payload.userId = 'another-user';
  });
  await scheduler.pressNotification(DOSE_ID, 'taken');
  expect(listAnswers(device)).toEqual([]);
  expect(getPendingTarget(device)).toBeNull();
});

test('an expired token keeps reminders and answers working', async () => {
  const { device, scheduler } = await createRemindedDevice();
  device.server.revokeAllTokens();
  await device.store.dispatch(requestSync());
  await scheduler.pressNotification(DOSE_ID, 'taken');
  expect(selectIsTokenExpired(device.store.getState())).toBe(true);
  expect(listAnswers(device)).toEqual([`${TODAY} taken`]);
  expect(listTriggerInstants(device)[0]).toBe('2027-01-13T07:00:00.000Z');
});

test.each<[string, (device: TestDevice) => Promise<unknown>]>([
  ['signing out', device => device.store.dispatch(signOut())],
  [
    'deleting the account',
    device => {
      device.server.deleteAccount(TEST_LOGIN.email);
      return openApp(device);
    },
  ],
  [
    "another user's sign-in",
    device => {
      const login = { ...TEST_LOGIN, email: 'other@example.org' };
      device.server.addAccount(login);
      return device.store.dispatch(signIn(login));
    },
  ],
])('%s cancels every reminder', async (_name, changeAccount) => {
  const { device } = await createRemindedDevice();
  await Promise.all([changeAccount(device), device.advanceTime(1000)]);
  expect(listTriggerInstants(device)).toEqual([]);
  expect(listDisplayedIds(device)).toEqual([]);
});
