import {
  buildAdherenceReview,
  buildLowAdherenceRecords,
} from '../../../test/factories/adherenceReview';
import { scene } from '../scene';

scene('reminders with each permission', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.openTab('Profile');
  await app.pressButtons('reminders:title');
  await app.capture('granted');
  await app.page.evaluate(() =>
    window.preview.setObstacles(['exactAlarmDenied', 'batteryRestricted']),
  );
  await app.capture('obstacles');
  for (const permission of ['denied', 'undetermined'] as const) {
    await app.page.evaluate(
      value => window.preview.setNotificationPermission(value),
      permission,
    );
    await app.capture(permission);
  }
  await app.pressButtons('reminders:frequency.title');
  await app.capture('frequency-sheet');
});

scene('reminders with an agreed strategy', async ({ app }) => {
  const adherenceReviews = [buildAdherenceReview({ strategy: 'pillBox' })];
  await app.start({
    records: { ...buildLowAdherenceRecords(), adherenceReviews },
  });
  await app.openTab('Profile');
  await app.pressButtons('reminders:title');
  await app.captureWithText('strategy', 'reminders:strategies.title');
  await app.pressButtons('reminders:strategies.endLabel');
  await app.capture('strategy-end-sheet');
  await app.pressButtons('common:cancel');
  await app.getControl('reminders:phone.toggle', 'switch').click();
  await app.captureWithText('disabled', 'reminders:phone.disabledDetail');
});
