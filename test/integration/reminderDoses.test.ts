import { toMedicationInput } from '../../src/domain/medication';
import { answerDoses } from '../../src/redux/doses/doseThunks';
import {
  stopStoredMedication,
  updateMedication,
} from '../../src/redux/medication/medicationThunks';
import { nameVisibilityChosen } from '../../src/redux/reminders/remindersSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { buildDoseEvents } from '../factories/doseEvent';
import { buildDoseTime, buildMedication } from '../factories/medication';
import { TEST_LOGIN, type TestDevice } from '../TestDevice';
import {
  buildMedicationAt,
  createReminderDevice,
  getFirstPayload,
  listDisplayedIds,
  listDoses,
  listTriggerInstants,
  listTriggerTimes,
  openApp,
  runUntil,
} from './reminderDevice';

const TODAY = '2027-01-12';
const TODAY_DOSES = `dose/${TODAY}`;

async function takeFirstDose(device: TestDevice) {
  const doses = listDoses(device, TODAY).slice(0, 1);
  await device.store.dispatch(answerDoses(doses, 'taken'));
  await device.advanceTime(0);
}

describe('dose reminders', () => {
  test.each([
    ['none', ['08:00']],
    ['once', ['08:00', '08:30']],
    ['repeated', ['08:00', '08:30', '09:00', '09:30', '10:00', '10:30']],
  ] as const)('follow-up setting %s', async (doseFollowUp, expected) => {
    const device = await createReminderDevice({ profile: { doseFollowUp } });
    expect(listTriggerTimes(device, TODAY_DOSES)).toEqual(expected);
  });

  test.each(['wipeReminders', 'dropAlarms'] as const)(
    'a start after %s restores every trigger once',
    async method => {
      const device = await createReminderDevice();
      const { reminderScheduler } = device.services;
      const expected = reminderScheduler.getTriggers();
      reminderScheduler[method]();
      await device.restart();
      expect(expected).toHaveLength(40);
      expect(reminderScheduler.getTriggers()).toEqual(expected);
    },
  );

  test.each([
    ['08:00', '2027-03-27', '2027-03-27T07:00:00.000Z'],
    ['08:00', '2027-03-28', '2027-03-28T06:00:00.000Z'],
    ['02:30', '2027-03-28', '2027-03-28T01:30:00.000Z'],
    ['02:30', '2027-10-31', '2027-10-31T00:30:00.000Z'],
    ['00:00', '2027-03-27', '2027-03-26T23:00:00.000Z'],
    ['01:30', '2027-03-27', '2027-03-27T00:30:00.000Z'],
  ])('%s on %s fires once, at %s', async (time, date, expected) => {
    const device = await createReminderDevice({
      now: `${date.slice(0, 8)}25T12:00:00Z`,
      medications: [buildMedicationAt(time)],
      profile: { doseFollowUp: 'none' },
    });
    expect(listTriggerInstants(device, `dose/${date}`)).toEqual([expected]);
  });

  test('a dose taken early gets no reminder', async () => {
    const device = await createReminderDevice({ now: `${TODAY}T07:40+01:00` });
    await takeFirstDose(device);
    expect(listTriggerTimes(device, TODAY_DOSES)).toEqual([]);
  });

  test('after travel west, a taken dose is not reminded again', async () => {
    const device = await createReminderDevice({ now: `${TODAY}T08:05+01:00` });
    await takeFirstDose(device);
    device.services.clock.setTimeZone('America/New_York');
    await openApp(device);
    expect(listTriggerInstants(device)[0]).toBe('2027-01-13T13:00:00.000Z');
  });

  test('after travel east, a dose that became due is reminded at once', async () => {
    const device = await createReminderDevice();
    device.services.clock.setTimeZone('Europe/Istanbul');
    await openApp(device);
    await device.advanceTime(3000);
    expect(listDisplayedIds(device)).toEqual([`${TODAY_DOSES}/08:00`]);
  });

  describe('16:00 moved to 17:50 at noon', () => {
    const medication = buildMedicationAt('16:00');

    async function createEditedDevice() {
      const device = await createReminderDevice({
        now: `${TODAY}T12:00+01:00`,
        medications: [medication],
      });
      const input = toMedicationInput(medication);
      const times = input.times.map(time => ({ ...time, time: '17:50' }));
      await device.store.dispatch(
        updateMedication(medication.id, { ...input, times }),
      );
      await device.advanceTime(0);
      return device;
    }

    test('fires only for 17:50', async () => {
      const device = await createEditedDevice();
      expect(listTriggerTimes(device, TODAY_DOSES)).toEqual(['17:50', '18:20']);
    });

    test("does not fire once sync brings another phone's answer", async () => {
      const device = await createEditedDevice();
      const events = buildDoseEvents(medication, { from: TODAY, to: TODAY });
      device.server.putRecords(TEST_LOGIN.email, 'doseEvents', events);
      await device.store.dispatch(requestSync());
      await device.advanceTime(0);
      expect(listTriggerTimes(device, TODAY_DOSES)).toEqual([]);
    });
  });

  test('the follow-up covers only the unanswered dose', async () => {
    const device = await createReminderDevice({
      medications: [buildMedication(), buildMedication({ name: 'Amlodipine' })],
    });
    await runUntil(device, `${TODAY}T08:05+01:00`);
    await takeFirstDose(device);
    expect(listDisplayedIds(device)).toEqual([]);
    expect(getFirstPayload(device)?.target).toEqual({
      kind: 'doses',
      date: TODAY,
      doseIds: [listDoses(device, TODAY)[1]?.id],
    });
  });

  test('stopping a medication ends the reminders of its due dose', async () => {
    const medication = buildMedication();
    const device = await createReminderDevice({ medications: [medication] });
    await runUntil(device, `${TODAY}T08:05+01:00`);
    await device.store.dispatch(stopStoredMedication(medication.id));
    await device.advanceTime(0);
    expect(listDisplayedIds(device)).toEqual([]);
    expect(listTriggerTimes(device, TODAY_DOSES)).toEqual([]);
  });

  test('an overdue trigger stays until its dose is missed', async () => {
    const device = await createReminderDevice({
      profile: { doseFollowUp: 'none' },
    });
    device.services.reminderScheduler.dropAlarms();
    device.services.clock.setNow(`${TODAY}T10:59+01:00`);
    await openApp(device);
    expect(listTriggerTimes(device, TODAY_DOSES)).toEqual(['08:00']);
    device.services.clock.setNow(`${TODAY}T11:00+01:00`);
    await openApp(device);
    expect(listTriggerTimes(device, TODAY_DOSES)).toEqual([]);
  });

  test('names appear only after consent', async () => {
    const times = [buildDoseTime('08:00', { quantity: 0.5 })];
    const device = await createReminderDevice({
      medications: [buildMedication({ times })],
    });
    expect(
      JSON.stringify(device.services.reminderScheduler.getTriggers()),
    ).not.toContain('Ramipril');
    device.store.dispatch(nameVisibilityChosen(true));
    await device.advanceTime(0);
    expect(getFirstPayload(device)?.body).toBe('½ × Ramipril 5 mg');
  });
});
