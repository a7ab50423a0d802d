import { createTestStore } from '../../../test/createTestStore';
import { buildGoal, buildGoalProgress } from '../../../test/factories/goal';
import { TEST_LOGIN, type TestDevice } from '../../../test/TestDevice';
import { selectAllRecords } from '../records/recordSelectors';
import { selectStepsStatus } from './stepsSelectors';
import { requestStepsPermission } from './stepsThunks';

const STEP_GOAL = buildGoal('steps', { createdAt: '2027-01-10T09:00:00.000Z' });

async function createDevice(
  dailySteps: Record<string, number>,
  goal = STEP_GOAL,
) {
  const device = await createTestStore({
    steps: { permission: 'granted', dailySteps },
    records: { goals: [goal] },
  });
  await device.advanceTime(5000);
  return device;
}

async function reopenApp(device: TestDevice) {
  device.services.appLifecycle.setForeground(true);
  await device.advanceTime(5000);
}

function getProgress(device: TestDevice) {
  return selectAllRecords(device.store.getState(), 'goalProgress');
}

function getTotals(device: TestDevice) {
  return Object.fromEntries(
    getProgress(device).map(({ date, value }) => [date, value]),
  );
}

test('imports the totals since the goal was created', async () => {
  const device = await createDevice({
    '2027-01-09': 900,
    '2027-01-10': 7000,
    '2027-01-12': 3500,
  });

  expect(getTotals(device)).toEqual({ '2027-01-10': 7000, '2027-01-12': 3500 });
  expect(selectStepsStatus(device.store.getState())).toBe('automatic');
});

test('completes the last imported day and imports the days since', async () => {
  const device = await createDevice({ '2027-01-12': 3500 });
  device.services.stepsSource.setSteps('2027-01-12', 8000);
  device.services.stepsSource.setSteps('2027-01-20', 5000);
  device.services.clock.setNow('2027-02-25T10:00:00+01:00');

  await reopenApp(device);

  expect(getTotals(device)).toEqual({ '2027-01-12': 8000, '2027-01-20': 5000 });
});

test('does not rewrite an unchanged total', async () => {
  const device = await createDevice({ '2027-01-12': 3500 });
  const [record] = getProgress(device);

  await reopenApp(device);

  expect(getProgress(device)).toEqual([record]);
});

test('keeps a higher total that another phone has synced meanwhile', async () => {
  const device = await createDevice({ '2027-01-12': 100 });
  device.server.putRecords(TEST_LOGIN.email, 'goalProgress', [
    {
      ...buildGoalProgress(STEP_GOAL, '2027-01-12', 9000, {
        source: 'healthStore',
      }),
      updatedAt: '2027-01-12T09:00:00.000Z',
    },
  ]);
  device.services.clock.setNow('2027-01-12T18:00:00Z');
  device.services.stepsSource.setSteps('2027-01-12', 300);

  await reopenApp(device);

  expect(getTotals(device)).toEqual({ '2027-01-12': 9000 });
});

test('imports while offline', async () => {
  const device = await createDevice({});
  device.services.network.setOnline(false);
  device.services.stepsSource.setSteps('2027-01-12', 300);

  await reopenApp(device);

  expect(getTotals(device)).toEqual({ '2027-01-12': 300 });
});

test('writes nothing for a paused goal', async () => {
  const device = await createDevice(
    { '2027-01-12': 3500 },
    { ...STEP_GOAL, status: 'paused' },
  );

  expect(getTotals(device)).toEqual({});
});

test('does not read in a headless run', async () => {
  const device = await createDevice({});
  device.services.appLifecycle.setForeground(false);
  device.services.stepsSource.readRanges.length = 0;

  await device.restart();
  await device.advanceTime(5000);

  expect(device.services.stepsSource.readRanges).toEqual([]);
});

test.each([
  ['granted', 'empty'],
  ['denied', 'denied'],
] as const)(
  'maps the answer %s without steps to the status %s',
  async (permissionAnswer, expected) => {
    const device = await createTestStore({ steps: { permissionAnswer } });

    await device.store.dispatch(requestStepsPermission());

    expect(selectStepsStatus(device.store.getState())).toBe(expected);
  },
);
