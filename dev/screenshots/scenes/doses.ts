import { buildMedication } from '../../../test/factories/medication';
import { uploadDeletion } from '../accounts';
import { openDiary, selectRange } from '../diarySteps';
import { scene } from '../scene';

scene('medication diary with history', async ({ app }) => {
  await app.start({ account: 'demo' });
  await openDiary(app, 'medication');
  await app.capture('diary');
  await selectRange(app, 90);
  await app.capture('adherence-90-days');
});

scene('due and missed doses', async ({ app }) => {
  await app.start({
    now: '2027-01-12T08:05:00+01:00',
    records: {
      medications: [buildMedication(), buildMedication({ name: 'Amlodipine' })],
    },
  });
  await openDiary(app, 'medication');
  await app.capture('diary-due');
  await app.pressButtons('doses:action.more');
  await app.capture('menu-sheet');
  await app.pressButtons('common:close', /^Ramipril, 08:00/);
  await app.capture('details-missed');
  await app.pressButtons('doses:action.enterTime');
  await app.capture('taken-time-sheet');
});

scene('missed and skipped doses with a long name', async ({ app }) => {
  await app.start({
    now: '2027-01-12T12:00:00+01:00',
    records: { medications: [buildMedication({ name: 'Candesartan' })] },
  });
  await app.capture('home-missed');
  await openDiary(app, 'medication');
  await app.pressButtons(/^Candesartan, 08:00/, 'doses:action.markSkipped');
  await app.getText('common:undo').waitFor();
  await app.getText('common:undo').waitFor({ state: 'hidden' });
  await app.capture('details-skipped');
});

scene('a dose deleted on another phone', async ({ app }) => {
  const medication = buildMedication();
  const account = await app.start({ records: { medications: [medication] } });
  await openDiary(app, 'medication');
  await app.pressButtons(/^Ramipril, 08:00/);
  await uploadDeletion(account!, 'medications', medication);
  await app.captureWithText('missing', 'doses:details.unavailable');
});
