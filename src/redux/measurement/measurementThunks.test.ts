import { buildSession } from '../../../test/factories/measurementSession';
import {
  createReminderDevice,
  listDisplayedIds,
  listTriggerInstants,
} from '../../../test/integration/reminderDevice';
import type { TestDevice } from '../../../test/TestDevice';
import { createRandomId } from '../../domain/recordIds';
import { remindersToggled } from '../reminders/remindersSlice';
import { saveSessionReading } from '../sessions/sessionThunks';
import { selectComparisonSessions } from './adviceSelectors';
import { selectMeasurementStep } from './measurementSelectors';
import {
  closeMeasurement,
  openMeasurement,
  refreshMeasurement,
  saveFlowReading,
  sendMeasurementEvent,
} from './measurementThunks';

function buildInput(sys: number) {
  return { sys, dia: 80, pulse: 70, arm: 'left', note: null } as const;
}

async function saveReading(device: TestDevice, index: number, sys: number) {
  await device.store.dispatch(saveFlowReading(index, buildInput(sys)));
  await device.advanceTime(0);
}

async function openFlow(
  options: Parameters<typeof createReminderDevice>[0] = {},
) {
  const device = await createReminderDevice({ medications: [], ...options });
  device.store.dispatch(openMeasurement());
  return device;
}

const getStepName = ({ store }: TestDevice) =>
  selectMeasurementStep(store.getState())?.name;

it('schedules a notification for the end of the rest', async () => {
  const device = await openFlow();
  device.store.dispatch(sendMeasurementEvent({ type: 'restStarted' }));
  await device.advanceTime(0);
  expect(listTriggerInstants(device, 'countdown')).toEqual([
    '2027-01-12T06:35:03.000Z',
  ]);
});

it.each([
  [true, []],
  [false, ['countdown']],
])(
  'ends the pause with isForeground %s and displays %j',
  async (isForeground, expected) => {
    const device = await openFlow();
    await saveReading(device, 0, 130);
    device.services.appLifecycle.setForeground(isForeground);
    await device.advanceTime(60_000);
    device.store.dispatch(refreshMeasurement());
    await device.advanceTime(5000);
    expect(listDisplayedIds(device)).toEqual(expected);
  },
);

it('notifies of the repeat after leaving, even with reminders off', async () => {
  const device = await openFlow();
  device.store.dispatch(remindersToggled(false));
  await saveReading(device, 0, 185);
  device.store.dispatch(closeMeasurement());
  await device.advanceTime(303_000);
  expect(
    device.services.reminderScheduler.getDisplayed()[0]?.payload.body,
  ).toMatch(/contact a doctor now.*call 112/);
});

it('does not notify of a repeat whose wait ends on screen', async () => {
  const device = await openFlow();
  await saveReading(device, 0, 185);
  await device.advanceTime(300_000);
  device.store.dispatch(refreshMeasurement());
  await device.advanceTime(5000);
  expect(listDisplayedIds(device)).toEqual([]);
});

describe('a very high reading added to a saved session', () => {
  async function createDeviceWithSession(time: string) {
    const session = buildSession({ date: '2027-01-12', time });
    const device = await createReminderDevice({
      medications: [],
      records: { measurementSessions: [session] },
    });
    const readingId = createRandomId();
    async function saveAddedReading(sys: number) {
      await device.store.dispatch(
        saveSessionReading(session.id, readingId, buildInput(sys)),
      );
      await device.advanceTime(0);
    }
    return { device, saveAddedReading };
  }

  it('schedules the notification of the repeat', async () => {
    const { device, saveAddedReading } = await createDeviceWithSession('07:28');
    await saveAddedReading(185);
    expect(listTriggerInstants(device, 'countdown')).toEqual([
      '2027-01-12T06:35:03.000Z',
    ]);
  });

  it('takes precedence over the earlier countdown of an unfinished flow', async () => {
    const { device, saveAddedReading } = await createDeviceWithSession('07:28');
    device.store.dispatch(openMeasurement());
    await saveReading(device, 0, 130);
    await saveAddedReading(185);
    expect(listTriggerInstants(device, 'countdown')).toEqual([
      '2027-01-12T06:35:03.000Z',
    ]);
  });

  it('cancels the notification when it is corrected', async () => {
    const { device, saveAddedReading } = await createDeviceWithSession('07:28');
    await saveAddedReading(185);
    await saveAddedReading(135);
    expect(listTriggerInstants(device, 'countdown')).toEqual([]);
  });

  it.each(['06:50', '05:00'])(
    'does not notify at 07:30 for a session from %s',
    async time => {
      const { device, saveAddedReading } = await createDeviceWithSession(time);
      await saveAddedReading(185);
      await device.advanceTime(360_000);
      expect(listDisplayedIds(device)).toEqual([]);
    },
  );
});

it('starts a new flow when a reminder is pressed at a result', async () => {
  const device = await openFlow({
    now: '2027-01-12T07:00+01:00',
    profile: { measurementFrequency: 'daily' },
  });
  await saveReading(device, 0, 130);
  await saveReading(device, 1, 130);
  const { clock, reminderScheduler } = device.services;
  clock.setNow(new Date('2027-01-12T20:00+01:00'));
  await reminderScheduler.deliverDueReminders();
  await reminderScheduler.pressNotification('measurement/2027-01-12/evening');
  expect(getStepName(device)).toBe('preparation');
});

it('compares with the other sessions of the last 14 days', async () => {
  const measurementSessions = ['2026-12-29', '2026-12-30'].map(date =>
    buildSession({ date }),
  );
  const device = await openFlow({ records: { measurementSessions } });
  await saveReading(device, 0, 130);
  expect(selectComparisonSessions(device.store.getState())).toMatchObject([
    { date: '2026-12-30' },
  ]);
});
