import * as fc from 'fast-check';
import { listScheduledDoses } from '../../src/domain/doseSchedule';
import {
  addDays,
  addMinutesToTime,
  DAY_MS,
  MINUTE_MS,
  toLocalDateTime,
} from '../../src/domain/localTime';
import { toMedicationInput } from '../../src/domain/medication';
import { answerDoses, undoDoseAnswers } from '../../src/redux/doses/doseThunks';
import { updateMedication } from '../../src/redux/medication/medicationThunks';
import { updateProfile } from '../../src/redux/profile/profileThunks';
import {
  selectAllRecords,
  selectRecordsInRange,
} from '../../src/redux/records/recordSelectors';
import { buildDoseTime } from '../factories/medication';
import type { FakePlatform, FakeTrigger } from '../fakes/FakeReminderScheduler';
import {
  buildMedicationAt,
  createReminderDevice,
  listDoses,
  openApp,
} from '../integration/reminderDevice';
import type { TestDevice } from '../TestDevice';

const SEED = 20270112;
const STEP_COUNT = 365;
const MAX_TRIGGER_COUNT = 50;
const INITIAL_ID_PATTERN = /^dose\/[\d-]+\/[\d:]+$/;

const operationArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('take', 'undo', 'restart', 'wipe', 'forceStop'),
  }),
  fc.record({
    type: fc.constant('press'),
    action: fc.constantFrom('taken', 'skipped', 'later'),
  }),
  fc.record({
    type: fc.constant('edit'),
    medicationIndex: fc.nat(1),
    halfHours: fc.uniqueArray(fc.nat(47), { minLength: 1, maxLength: 2 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('setFollowUp'),
    // Each follow-up costs a reconciliation on Android, so most days have none.
    doseFollowUp: fc.oneof(
      { arbitrary: fc.constant('none'), weight: 6 },
      { arbitrary: fc.constant('once'), weight: 2 },
      { arbitrary: fc.constant('repeated'), weight: 1 },
    ),
  }),
  fc.record({
    type: fc.constant('setZone'),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/New_York',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ),
  }),
  fc.record({
    type: fc.constant('shiftClock'),
    minuteCount: fc.integer({ min: -180, max: 180 }),
  }),
);

const stepArbitrary = fc.record({
  minuteOfDay: fc.nat(1439),
  operation: operationArbitrary,
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listDoseIds({ payload: { target } }: Pick<FakeTrigger, 'payload'>) {
  return target.kind === 'doses' ? target.doseIds : [];
}

function getToday({ services: { clock } }: TestDevice) {
  return toLocalDateTime(clock.getNow(), clock.getTimeZone()).date;
}

function listRecentAnswerIds(device: TestDevice): string[] {
  const today = getToday(device);
  return selectRecordsInRange(
    device.store.getState(),
    'doseEvents',
    addDays(today, -3),
    addDays(today, 3),
  ).map(({ id }) => id);
}

/** Lists `<dose id> <instant>` of each unanswered dose from now to `endMs`. */
function listExpectedReminders(device: TestDevice, endMs: number): string[] {
  const { clock } = device.services;
  const today = getToday(device);
  const answerIds = listRecentAnswerIds(device);
  return listScheduledDoses(
    selectAllRecords(device.store.getState(), 'medications'),
    { from: today, to: addDays(today, 4) },
    clock.getTimeZone(),
  )
    .filter(({ id, scheduledAt }) => {
      const scheduledMs = Date.parse(scheduledAt);
      return (
        !answerIds.includes(id) &&
        clock.getNow().getTime() < scheduledMs &&
        scheduledMs <= endMs
      );
    })
    .map(({ id, scheduledAt }) => `${id} ${scheduledAt}`);
}

function assertLimitAndAnswers(device: TestDevice): void {
  const { triggers, displayed } = device.services.reminderScheduler.getState();
  const answerIds = listRecentAnswerIds(device);
  const remindedIds = [...triggers, ...displayed].flatMap(listDoseIds);
  expect(triggers.length).toBeLessThanOrEqual(MAX_TRIGGER_COUNT);
  expect(remindedIds.filter(id => answerIds.includes(id))).toEqual([]);
}

/** Runs in the background until `endMs`. Returns the number of doses that fell due. */
async function runAndAssertDeliveries(
  device: TestDevice,
  endMs: number,
): Promise<number> {
  const { appLifecycle, clock, reminderScheduler } = device.services;
  const expected = listExpectedReminders(device, endMs);
  const delivered: FakeTrigger[] = [];
  appLifecycle.setForeground(false);
  while (clock.getNow().getTime() < endMs) {
    const triggers = reminderScheduler
      .getTriggers()
      .filter(({ isDropped }) => !isDropped);
    const nextMs = Math.min(
      endMs,
      ...triggers.map(({ triggerAt }) => Date.parse(triggerAt)),
    );
    delivered.push(
      ...triggers.filter(({ triggerAt }) => Date.parse(triggerAt) === nextMs),
    );
    clock.setNow(new Date(nextMs));
    await reminderScheduler.deliverDueReminders();
    assertLimitAndAnswers(device);
  }

  const initialReminders = delivered.filter(({ id }) =>
    INITIAL_ID_PATTERN.test(id),
  );
  const remindedIds = initialReminders.flatMap(listDoseIds);
  expect(remindedIds).toEqual([...new Set(remindedIds)]);
  expect(
    initialReminders.flatMap(trigger =>
      listDoseIds(trigger).map(id => `${id} ${trigger.triggerAt}`),
    ),
  ).toEqual(expect.arrayContaining(expected));
  return expected.length;
}

async function applyOperation(
  device: TestDevice,
  operation: Step['operation'],
): Promise<unknown> {
  const { clock, reminderScheduler } = device.services;
  const { dispatch, getState } = device.store;
  switch (operation.type) {
    case 'take': {
      const doses = listDoses(device, getToday(device)).filter(
        ({ status }) => status === 'pending',
      );
      return dispatch(answerDoses(doses.slice(0, 1), 'taken'));
    }
    case 'undo':
      return dispatch(undoDoseAnswers(listRecentAnswerIds(device).slice(-1)));
    case 'press': {
      const reminder = reminderScheduler
        .getDisplayed()
        .filter(({ payload }) => payload.target.kind === 'doses')
        .at(-1);
      return (
        reminder &&
        reminderScheduler.pressNotification(reminder.id, operation.action)
      );
    }
    case 'edit': {
      const medication = selectAllRecords(getState(), 'medications')[
        operation.medicationIndex
      ];
      const times = operation.halfHours.map(count =>
        buildDoseTime(addMinutesToTime('00:00', count * 30)),
      );
      return (
        medication &&
        dispatch(
          updateMedication(medication.id, {
            ...toMedicationInput(medication),
            times,
            weekdays: operation.weekdays,
          }),
        )
      );
    }
    case 'setFollowUp':
      return dispatch(updateProfile({ doseFollowUp: operation.doseFollowUp }));
    case 'setZone':
      clock.setTimeZone(operation.timeZone);
      return openApp(device);
    case 'shiftClock':
      clock.setNow(
        new Date(clock.getNow().getTime() + operation.minuteCount * MINUTE_MS),
      );
      return openApp(device);
    case 'wipe':
      reminderScheduler.wipeReminders();
      return device.restart();
    case 'forceStop':
      reminderScheduler.dropAlarms();
      return device.restart();
    case 'restart':
      return device.restart();
  }
}

async function simulateYear(platform: FakePlatform, steps: Step[]) {
  const device = await createReminderDevice({
    platform,
    medications: [
      buildMedicationAt('08:00', '23:00'),
      buildMedicationAt('08:00'),
    ],
    profile: { measurementFrequency: 'twiceWeekly' },
  });
  const startMs = device.services.clock.getNow().getTime();
  device.services.network.setOnline(false);
  let doseCount = 0;
  for (const [index, { minuteOfDay, operation }] of steps.entries()) {
    const endMs = startMs + (index + 1) * DAY_MS + minuteOfDay * MINUTE_MS;
    doseCount += await runAndAssertDeliveries(device, endMs);
    await applyOperation(device, operation);
    await device.advanceTime(0);
    assertLimitAndAnswers(device);
  }
  await device.runtime.stop();
  expect(doseCount).toBeGreaterThan(STEP_COUNT);
  expect(device.services.crashReporter.errors).toEqual([]);
}

test.each(['android', 'ios'] as const)(
  'a year on %s reminds of each unanswered dose once, and of no answered one',
  platform =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {
          minLength: STEP_COUNT,
          maxLength: STEP_COUNT,
        }),
        steps => simulateYear(platform, steps),
      ),
      // Shrinking would replay the year hundreds of times.
      { seed: SEED, numRuns: 1, unbiased: true, endOnFailure: true },
    ),
  600_000,
);
