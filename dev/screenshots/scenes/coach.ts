import { buildMedication } from '../../../test/factories/medication';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import { pressReplies } from '../coachReplies';
import type { PreviewApp } from '../PreviewApp';
import { scene } from '../scene';

async function openConversation(app: PreviewApp) {
  await app.pressButtons('home:coach.title');
  await app.getControl('bloodPressure:unwell.title').waitFor();
}

scene('onboarding', async ({ app }) => {
  await app.start({ account: 'new' });
  await pressReplies(app, 'Yes', 'No', 'No');
  await app.getControl('coach:anotherTime').waitFor();
  await app.capture('onboarding-time');
  await app.pressButtons(/^07:30/, /^19:30/);
  await app.page.evaluate(() => window.preview.setPermissionAnswer('denied'));
  await pressReplies(app, 'Allow reminders');
  await app.getControl('coach:changeLastAnswer').waitFor();
  await app.capture('onboarding-notifications-denied');
});

scene('the menu with recommendations', async ({ app }) => {
  const measurementSessions = buildWeekSessions('2027-01-05', 164, 98);
  await app.start({ records: { measurementSessions } });
  await openConversation(app);
  await app.capture('menu');
  await app.pressButtons('recommendations:whyLabel');
  await app.capture('recommendation-reason');
});

scene('the result of a week', async ({ app }) => {
  await app.start({
    records: {
      protocolWeeks: [buildProtocolWeek('2027-01-04')],
      measurementSessions: buildWeekSessions('2027-01-04', 137, 84),
    },
  });
  await openConversation(app);
  await app.capture('week-result');
});

scene('the medication review', async ({ app }) => {
  await app.start({ records: { medications: [buildMedication()] } });
  await openConversation(app);
  await app.capture('medication-review');
});

scene('content without coach scripts', async ({ app }) => {
  await app.page.route('**/content', async route => {
    // A conditional request would return 304 without a body.
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });
    const json = { ...(await response.json()), scripts: [] };
    await route.fulfill({ response, json });
  });
  await app.start();
  await openConversation(app);
  await app.getText('coach:unavailable.title').waitFor();
  await app.capture('unavailable');
});
