import { buildSession } from '../../../test/factories/measurementSession';
import { openDiary, selectChartColumn, selectRange } from '../diarySteps';
import { startWithPendingHistory } from '../faults';
import { scene } from '../scene';

scene('diaries without entries', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  for (const name of [
    'bloodPressure',
    'glucose',
    'sleep',
    'medication',
  ] as const) {
    await openDiary(app, name);
    await app.capture(`empty-${name}`);
  }
});

scene('blood pressure diary with history', async ({ app }) => {
  await app.start({ account: 'demo', profile: { hasType2Diabetes: false } });
  await openDiary(app, 'bloodPressure');
  await selectRange(app, 30);
  await app.capture('pressure-30-days');
  await selectRange(app, 90);
  await selectChartColumn(app, 45);
  await app.capture('pressure-90-days-selected');
  await app.pressButtons('diaries:bloodPressure.add');
  await app.capture('pressure-add-sheet');
});

scene('blood pressure diary without recent entries', async ({ app }) => {
  await app.start({
    records: { measurementSessions: [buildSession({ date: '2026-11-02' })] },
  });
  await openDiary(app, 'bloodPressure');
  await app.capture('pressure-empty-range');
});

scene('diary while its history loads', async ({ app }) => {
  await startWithPendingHistory(app);
  await openDiary(app, 'bloodPressure');
  await app.getControl('common:loading', 'progressbar').waitFor();
  await app.capture('loading');
});
