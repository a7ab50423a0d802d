import { buildProtocolWeek } from '../../../test/factories/protocolWeek';
import { uploadDeletion } from '../accounts';
import { buildActiveWeekRecords } from '../measurementSteps';
import { scene } from '../scene';

scene('a running week', async ({ app }) => {
  await app.start({ records: buildActiveWeekRecords() });
  await app.pressButtons('home:hero.openWeek');
  await app.capture('active');
});

scene('a week that cannot be completed', async ({ app }) => {
  await app.start({
    records: { protocolWeeks: [buildProtocolWeek('2027-01-08')] },
  });
  await app.pressButtons('home:hero.openWeek');
  await app.capture('unreachable');
  await app.pressButtons('protocolWeek:restart.action');
  await app.capture('restart');
});

scene('earlier weeks', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.openTab('Diaries');
  await app.pressButtons('diaries:bloodPressure.weeks');
  await app.capture('list');
  await app.getText('protocolWeek:progress.completed').click();
  await app.capture('completed');
});

scene('a week deleted on another phone', async ({ app }) => {
  const week = buildProtocolWeek('2027-01-11');
  const account = await app.start({ records: { protocolWeeks: [week] } });
  await app.pressButtons('home:hero.openWeek');
  await uploadDeletion(account!, 'protocolWeeks', week);
  await app.captureWithText('missing', 'protocolWeek:details.notFound');
  await app.pressButtons('protocolWeek:list.open');
  await app.captureWithText('list-empty', 'protocolWeek:list.emptyTitle');
});
