import { advanceClock } from '../../../e2e/support/preview';
import { failStorageWrites } from '../faults';
import { buildActiveWeekRecords, saveReading } from '../measurementSteps';
import { scene } from '../scene';

scene('a measurement in a week', async ({ app }) => {
  await app.start({ records: buildActiveWeekRecords() });
  await app.pressButtons('home:hero.start.morning');
  await app.capture('preparation');
  await app.pressButtons('measurement:technique.open');
  await app.capture('technique-sheet');
  await app.pressButtons('common:close');
  await app.pressButtons('measurement:preparation.ready');
  await app.pressDigits('1428');
  await app.capture('entry');
  await saveReading(app, '872');
  await app.captureWithText('pause', 'measurement:pause.title');
  await advanceClock(app.page, 60_000);
  await saveReading(app, '1388470');
  await app.captureWithText('result', 'measurement:result.title');
  await app.pressButtons('bloodPressure:unwell.title');
  await app.capture('unwell');
});

scene('a first measurement with a typing error', async ({ app }) => {
  await app.start();
  await app.pressButtons('home:hero.measure');
  await app.capture('first-preparation');
  await app.pressButtons('measurement:preparation.rest');
  await app.capture('rest');
  await advanceClock(app.page, 300_000);
  await app.pressDigits('809072');
  await app.capture('entry-invalid');
  await app.pressButtons('common:close');
  await app.capture('exit');
});

scene('a very high measurement', async ({ app }) => {
  await app.start();
  await app.pressButtons('home:hero.measure', 'measurement:preparation.ready');
  await saveReading(app, '18511272');
  await app.captureWithText('repeat-pause', 'measurement:repeatPause.title');
  await advanceClock(app.page, 300_000);
  await saveReading(app, '18411274');
  await app.captureWithText('urgent', 'measurement:urgent.heading');
  await app.pressButtons('common:close');
  await app.capture('urgent-on-home');
  await app.openTab('Diaries');
  await app.pressButtons('bloodPressure:spokenValue');
  await app.captureWithText('urgent-details', 'sessions:readings');
});

scene('a reading that cannot be saved', async ({ app }) => {
  await app.start();
  await app.pressButtons('home:hero.measure', 'measurement:preparation.ready');
  await failStorageWrites(app.page);
  await saveReading(app, '1428872');
  await app.captureWithText('save-failed', 'common:saveFailed');
});
