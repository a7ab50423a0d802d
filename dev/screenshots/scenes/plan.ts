import { advanceClock } from '../../../e2e/support/preview';
import {
  GOAL_DEFINITIONS,
  type GoalKind,
} from '../../../src/domain/goalCatalog';
import { MINUTE_MS } from '../../../src/domain/localTime';
import { buildGoal } from '../../../test/factories/goal';
import { uploadDeletion } from '../accounts';
import { selectRange } from '../diarySteps';
import { scene } from '../scene';

scene('plan without active goals', async ({ app }) => {
  await app.start({
    records: { goals: [buildGoal('steps', { status: 'paused' })] },
  });
  await app.page.evaluate(() => window.preview.setStepsPermission('denied'));
  await app.openTab('Plan');
  await app.capture('empty');
  await app.pressButtons('plan:empty.action');
  await app.capture('suggestions');
  await app.pressButtons('plan:kinds.activeMinutes.title');
  await app.capture('target-sheet');
});

scene('plan with history and denied step access', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.page.evaluate(() =>
    window.preview.setStepsPermissionAnswer('denied'),
  );
  await app.openTab('Plan');
  await app.capture('steps-request-sheet');
  await app.pressButtons('steps:request.confirm');
  await app.capture('steps-denied');
  await app.pressButtons('plan:stepTitle');
  await selectRange(app, 30);
  await app.capture('goal-details');
  await app.pressButtons('plan:log.enterSteps');
  await app.page.getByRole('textbox').fill('999999');
  await app.pressButtons('common:save');
  await app.capture('entry-error');
});

scene('step access states', async ({ app }) => {
  await app.start();
  await app.openTab('Profile');
  for (const permission of ['denied', 'unavailable', 'granted'] as const) {
    await app.page.evaluate(
      value => window.preview.setStepsPermission(value),
      permission,
    );
    await app.pressButtons('steps:title');
    await app.capture(`steps-access-${permission}`);
    await app.pressButtons('common:close');
  }
});

scene('breathing exercise', async ({ app }) => {
  await app.start({
    records: {
      goals: [buildGoal('breathing'), buildGoal('walk', { status: 'paused' })],
    },
  });
  await app.page.evaluate(() => window.preview.setStepsPermission('denied'));
  await app.openTab('Plan');
  await app.capture('paused-goal');
  await app.pressButtons('plan:log.breathe');
  await app.capture('breathing-ready');
  await app.pressButtons('plan:breathing.start');
  await app.capture('breathing-running');
  await advanceClock(app.page, 5 * MINUTE_MS);
  await app.captureWithText('breathing-finished', 'plan:breathing.finished');
});

scene('a goal deleted on another phone', async ({ app }) => {
  const goal = buildGoal('walk');
  const account = await app.start({ records: { goals: [goal] } });
  await app.page.evaluate(() => window.preview.setStepsPermission('denied'));
  await app.openTab('Plan');
  await app.pressButtons('plan:kinds.walk.title');
  await app.capture('goal-details-empty');
  await app.pressButtons('plan:details.delete');
  await app.captureWithText('delete-sheet', 'plan:details.deleteTitle');
  await app.pressButtons('common:cancel');
  await uploadDeletion(account!, 'goals', goal);
  await app.captureWithText('goal-missing', 'plan:details.missing');
});

scene('plan with every goal', async ({ app }) => {
  const kinds = Object.keys(GOAL_DEFINITIONS) as GoalKind[];
  await app.start({ records: { goals: kinds.map(kind => buildGoal(kind)) } });
  await app.page.evaluate(() => window.preview.setStepsPermission('denied'));
  await app.openTab('Plan');
  await app.pressButtons('plan:add');
  await app.captureWithText('suggestions-empty', 'plan:suggestions.empty');
});
