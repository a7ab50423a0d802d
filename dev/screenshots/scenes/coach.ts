import {
  buildAdherenceReview,
  buildLowAdherenceRecords,
} from '../../../test/factories/adherenceReview';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import { buildGoal } from '../../../test/factories/goal';
import { buildMedication } from '../../../test/factories/medication';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import { findReply, pressReplies } from '../coachReplies';
import { overrideContent } from '../faults';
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
  await pressReplies(app, 'Link it to a routine', 'Something else');
  await app.pressButtons('coach:send');
  await app.captureWithText('routine-missing', 'coach:errors.textRequired');
});

scene('content without coach scripts', async ({ app }) => {
  await overrideContent(app.page, { scripts: [] });
  await app.start();
  await openConversation(app);
  await app.captureWithText('unavailable', 'coach:unavailable.title');
});

scene('onboarding without its script', async ({ app }) => {
  await overrideContent(app.page, { scripts: [] });
  await app.start({ account: 'new' });
  await app.captureWithText(
    'onboarding-unavailable',
    'coach:unavailable.title',
  );
  await app.pressButtons('coach:signOut.action');
  await app.captureWithText('onboarding-sign-out', 'coach:signOut.title');
});

scene('the medication review at 80% or more', async ({ app }) => {
  const medication = buildMedication();
  const doseEvents = buildDoseEvents(medication, {
    from: '2027-01-04',
    to: '2027-01-09',
  });
  await app.start({ records: { medications: [medication], doseEvents } });
  await openConversation(app);
  await findReply(app, 'Thanks').waitFor();
  await app.capture('medication-review-on-target');
});

scene('the medication review after a strategy', async ({ app }) => {
  const review = buildAdherenceReview({
    weekStart: '2026-12-28',
    createdAt: '2027-01-04T09:00:00.000Z',
    strategy: 'pillBox',
  });
  await app.start({
    records: { ...buildLowAdherenceRecords(), adherenceReviews: [review] },
  });
  await openConversation(app);
  await findReply(app, 'Yes, it helped').waitFor();
  await app.capture('medication-review-did-it-help');
});

scene('the medication review without data', async ({ app }) => {
  await app.start({
    records: { medications: [buildMedication({ startDate: '2027-01-12' })] },
  });
  await openConversation(app);
  await pressReplies(app, 'Medication', 'Review my week', 'Last week');
  await findReply(app, 'All right').waitFor();
  await app.capture('medication-review-no-data');
});

scene('the goal review', async ({ app }) => {
  await app.start({ records: { goals: [buildGoal('walk')] } });
  await openConversation(app);
  await findReply(app, 'Keep it').waitFor();
  await app.capture('goal-review');
});

scene('the sleep check-in', async ({ app }) => {
  await app.start();
  await openConversation(app);
  await pressReplies(app, 'Sleep', 'Record last night');
  await app.pressButtons(/^23:00/, /^06:30/);
  await pressReplies(app, 'Yes');
  await app.getControl('coach:send').waitFor();
  await app.capture('sleep-check-in');
});
