import { createTestStore } from '../../../test/createTestStore';
import { buildGoal, buildGoalProgress } from '../../../test/factories/goal';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { STEP_GOAL_ID } from '../../domain/goalIds';
import { selectGoalWeekResult } from '../coach/facts/goalFacts';
import { selectAllRecords } from '../records/recordSelectors';
import { selectGoals, selectGoalSummary } from './goalSelectors';
import {
  createInitialStepGoal,
  deleteGoal,
  logGoalProgress,
  setGoalStatus,
  setGoalTarget,
  undoStatusChange,
} from './goalThunks';

it('does not recreate a deleted step goal', async () => {
  const device = await createTestStore({
    records: { goals: [buildGoal('steps')] },
  });
  await device.store.dispatch(deleteGoal(STEP_GOAL_ID));
  await device.advanceTime(1000);
  await device.restart();

  await device.store.dispatch(createInitialStepGoal());

  expect(selectGoals(device.store.getState())).toEqual([]);
});

it('keeps an earlier edit of the step goal that was not synced yet', async () => {
  const device = await createTestStore();
  device.server.putRecords(TEST_LOGIN.email, 'goals', [
    buildGoal('steps', { target: 4000 }),
  ]);

  await device.store.dispatch(createInitialStepGoal());
  await device.advanceTime(5000);

  expect(selectGoals(device.store.getState())).toMatchObject([
    { target: 4000 },
  ]);
});

it('logs a day only once', async () => {
  const goal = buildGoal('lowSalt');
  const { store } = await createTestStore({ records: { goals: [goal] } });

  await Promise.all([
    store.dispatch(logGoalProgress(goal)),
    store.dispatch(logGoalProgress(goal)),
  ]);

  expect(selectGoalSummary(store.getState(), goal.id)?.periodValue).toBe(1);
});

it('deletes a goal with all of its progress and no other', async () => {
  const [walk, lowSalt] = [buildGoal('walk'), buildGoal('lowSalt')];
  const otherProgress = buildGoalProgress(lowSalt, '2027-01-11', 1);
  const device = await createTestStore({
    records: {
      goals: [walk, lowSalt],
      goalProgress: [
        buildGoalProgress(walk, '2024-03-01', 20),
        buildGoalProgress(walk, '2027-01-11', 20),
        otherProgress,
      ],
    },
  });
  await device.restart();

  await device.store.dispatch(deleteGoal(walk.id));

  const state = device.store.getState();
  expect(selectGoals(state)).toEqual([lowSalt]);
  expect(selectAllRecords(state, 'goalProgress')).toEqual([otherProgress]);
});

describe('a change of status', () => {
  it('does not rate the paused days after resuming', async () => {
    const goal = buildGoal('lowSalt', { status: 'paused' });
    const { store } = await createTestStore({ records: { goals: [goal] } });

    await store.dispatch(setGoalStatus(goal.id, 'active'));

    const [resumedGoal] = selectGoals(store.getState());
    expect(
      selectGoalWeekResult(store.getState(), resumedGoal!, '2027-01-04'),
    ).toMatchObject({ isFullWeek: false });
  });

  it('keeps the start date when a pause is undone', async () => {
    const goal = buildGoal('lowSalt');
    const { store } = await createTestStore({ records: { goals: [goal] } });
    await store.dispatch(setGoalStatus(goal.id, 'paused'));

    await store.dispatch(undoStatusChange(goal));

    expect(selectGoals(store.getState())).toMatchObject([
      { status: 'active', createdAt: '2027-01-01T09:00:00.000Z' },
    ]);
  });
});

it.each([
  ['walk', 10, [20, 20, 10]],
  ['activeMinutes', 90, [150, 90, 90]],
] as const)(
  'applies a new target of %s to the running period only',
  async (kind, target, expectedTargets) => {
    const goal = buildGoal(kind);
    // Sunday, Monday and today.
    const goalProgress = ['2027-01-10', '2027-01-11', '2027-01-12'].map(date =>
      buildGoalProgress(goal, date, 10),
    );
    const { store } = await createTestStore({
      records: { goals: [goal], goalProgress },
    });

    await store.dispatch(setGoalTarget(goal, target));

    expect(
      selectAllRecords(store.getState(), 'goalProgress').map(
        entry => entry.target,
      ),
    ).toEqual(expectedTargets);
  },
);
