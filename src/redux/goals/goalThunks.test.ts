import { createTestStore } from '../../../test/createTestStore';
import { buildGoal, buildGoalProgress } from '../../../test/factories/goal';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { STEP_GOAL_ID } from '../../domain/goalIds';
import { selectAllRecords } from '../records/recordSelectors';
import { selectGoals, selectGoalSummary } from './goalSelectors';
import {
  createInitialStepGoal,
  deleteGoal,
  logGoalProgress,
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
