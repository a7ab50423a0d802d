import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { buildGoal } from '../../../test/factories/goal';
import { renderApp } from '../../../test/renderApp';
import { GOAL_DEFINITIONS, type GoalKind } from '../../domain/goalCatalog';
import { createGoalId } from '../../domain/goalIds';
import { deleteGoal } from '../../redux/goals/goalThunks';

async function renderPlan(...kinds: GoalKind[]) {
  const goals = [
    buildGoal('steps', { status: 'done' }),
    ...kinds.map(kind => buildGoal(kind)),
  ];
  const app = await renderApp({ records: { goals } });
  await pressControl('tab', 'Plan');
  return app;
}

it('adds a suggestion with an adjusted target', async () => {
  await renderPlan();
  await pressButton('Add goal');
  await pressButton(/Low-salt days/);
  await pressButton('Decrease Target');
  await pressButton('Add to my plan');
  expect(await screen.findByText('0 of 4 days this week')).toBeOnTheScreen();
});

it('logs in one tap', async () => {
  await renderPlan('fruitVegetables');
  await pressButton('Add 1 portion: Fruit and vegetables');
  expect(screen.getByText('1 of 5 portions today')).toBeOnTheScreen();
});

it('omits the target once the progress exceeds it', async () => {
  await renderPlan('wholeGrains');
  for (let count = 0; count < 3; count++) {
    await pressButton('Add 1 portion: Whole grains');
  }
  expect(screen.getByText('3 portions today')).toBeOnTheScreen();
});

it('returns to the plan when no suggestion is left', async () => {
  const kinds = Object.keys(GOAL_DEFINITIONS) as GoalKind[];
  await renderPlan(...kinds.filter(kind => kind !== 'steps'));
  await pressButton('Add goal');
  await pressButton('Go to my plan');
  expect(screen.getByRole('heading', { name: 'Your plan' })).toBeOnTheScreen();
});

it('undoes a logged entry', async () => {
  await renderPlan('fruitVegetables');
  await pressButton('Add 1 portion: Fruit and vegetables');
  await pressButton('Undo');
  expect(screen.getByText('0 of 5 portions today')).toBeOnTheScreen();
});

it('counts a goal as on track only after its first entry', async () => {
  await renderPlan('lowSalt');
  expect(screen.getByText('Every bit counts')).toBeOnTheScreen();
  await pressButton('Mark today as done: Low-salt days');
  expect(screen.getByText('1 of 1 goal on track')).toBeOnTheScreen();
});

describe('the entry of a past day', () => {
  async function enterMinutesForYesterday(minutes: string) {
    await renderPlan('activeMinutes');
    await pressButton(/Active minutes.*this week/);
    await pressButton(/Yesterday/);
    await userEvent.type(screen.getByLabelText('Minutes'), minutes);
    await pressButton('Save');
  }

  it('refuses a value above the maximum', async () => {
    await enterMinutesForYesterday('4500');
    expect(
      screen.getByText('Enter a whole number from 0 to 720.'),
    ).toBeOnTheScreen();
  });

  it('saves the correction of a refused value', async () => {
    await enterMinutesForYesterday('4500');
    await userEvent.paste(screen.getByLabelText('Minutes'), '45');
    await pressButton('Save');
    expect(screen.getByText('45 of 150 minutes this week')).toBeOnTheScreen();
  });
});

it('lists a goal on Home only while it is active', async () => {
  await renderPlan('walk');
  await pressControl('tab', 'Coach');
  await pressButton(/Daily walk.*today/);
  await pressButton(/Pause goal/);
  await pressButton('Back');
  expect(screen.queryByText('Daily walk')).not.toBeOnTheScreen();
});

it('offers the plan when the open goal is deleted', async () => {
  const app = await renderPlan('walk');
  await pressButton(/Daily walk.*today/);
  await act(() => app.store.dispatch(deleteGoal(createGoalId('walk'))));
  await pressButton('Go to my plan');
  expect(screen.getByText('No active goals')).toBeOnTheScreen();
});

it('logs the breathing exercise when it ends', async () => {
  const app = await renderPlan('breathing');
  await pressButton('Start breathing exercise: Slow breathing');
  await pressButton('Start');
  app.services.clock.setNow('2027-01-12T07:36:00+01:00');
  await app.advanceTime(1000);
  await pressButton('Done');
  expect(screen.getByText('1 of 4 times this week')).toBeOnTheScreen();
});
