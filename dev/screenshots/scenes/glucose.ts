import { openDiary, selectChartColumn, selectRange } from '../diarySteps';
import { failStorageWrites } from '../faults';
import { scene } from '../scene';

scene('blood sugar diary in mmol/L', async ({ app }) => {
  await app.start({ account: 'demo' });
  await openDiary(app, 'glucose');
  await selectRange(app, 7);
  await app.capture('diary-mmol-7-days');
  await app.page
    .getByRole('button', { name: /mmol\/L/i })
    .first()
    .click();
  await app.capture('edit');
});

scene('blood sugar diary in mg/dL', async ({ app }) => {
  await app.start({ account: 'demo', profile: { glucoseUnit: 'mgdl' } });
  await openDiary(app, 'glucose');
  await selectRange(app, 30);
  await app.capture('diary-mgdl-30-days');
  await selectRange(app, 90);
  await selectChartColumn(app, 45);
  await app.capture('diary-mgdl-90-days-selected');
  await app.pressButtons('diaries:glucose.add');
  await app.pressDigits('115');
  await app.capture('entry-mgdl');
});

scene('blood sugar entry with errors and advice', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await openDiary(app, 'glucose');
  await app.pressButtons('diaries:glucose.add', 'common:save');
  await app.capture('entry-missing-value');
  await app.pressButtons('glucose:meterLimit.title');
  await app.capture('meter-limit-sheet');
  await app.pressButtons(/HI\W/);
  await app.capture('advice-very-high');
  await app.pressButtons('glucose:advice.acknowledge');
});

scene('blood sugar entry in the other unit', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await openDiary(app, 'glucose');
  await app.pressButtons('diaries:glucose.add');
  await app.pressDigits('50');
  await app.pressButtons('common:save');
  await app.capture('unit-sheet');
  await app.pressButtons(/^\W*50\smg\/dL/i);
  await app.capture('advice-very-low');
  await app.pressButtons('glucose:advice.acknowledge');
  await app.capture('diary-very-low');
});

scene('blood sugar entry that cannot be saved', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await openDiary(app, 'glucose');
  await app.pressButtons('diaries:glucose.add');
  await app.pressDigits('6');
  await app.getText('sessions:dateTime.label').click();
  await app.captureWithText('time-sheet', 'sessions:dateTime.date');
  await app.pressButtons('common:done', 'common:close');
  await app.captureWithText('discard-sheet', 'common:discard.title');
  await app.pressButtons('common:discard.cancel');
  await failStorageWrites(app.page);
  await app.pressButtons('common:save');
  await app.captureWithText('save-failed', 'common:saveFailed');
});
