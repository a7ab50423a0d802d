import { answerDateTimePicker } from '../../../e2e/support/preview';
import { openDiary, selectChartColumn, selectRange } from '../diarySteps';
import { scene } from '../scene';

scene('sleep diary with history', async ({ app }) => {
  await app.start({ account: 'demo' });
  await openDiary(app, 'sleep');
  await app.capture('diary-7-days');
  await selectRange(app, 90);
  await selectChartColumn(app, 45);
  await app.capture('diary-90-days-selected');
  await app.pressButtons('sleep:lastNight');
  await app.capture('edit');
  await app.getText('sleep:efficiency.title').click();
  await app.captureWithText('efficiency-sheet', 'sleep:efficiency.explanation');
});

scene('sleep entry with errors', async ({ app }) => {
  await app.start();
  await openDiary(app, 'sleep');
  await app.pressButtons('sleep:addLastNight', 'sleep:form.riseTime');
  await answerDateTimePicker(app.page, '09:00');
  await app.pressButtons('common:save');
  await app.capture('entry-errors');
});
