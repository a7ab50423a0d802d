import { setOnline } from '../../../e2e/support/preview';
import { buildActiveWeekRecords } from '../measurementSteps';
import { scene } from '../scene';

scene('home with history', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.capture('filled');
});

scene('home in a measurement week', async ({ app }) => {
  await app.start({ records: buildActiveWeekRecords() });
  await app.capture('week');
  await setOnline(app.page, false);
  await app.page.evaluate(() =>
    window.preview.setNotificationPermission('denied'),
  );
  await app.capture('offline-notifications-denied');
});

scene('home without entries', async ({ app }) => {
  await app.start();
  await app.capture('empty');
});
