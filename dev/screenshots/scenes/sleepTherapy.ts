import {
  buildNights,
  buildSleepTherapy,
} from '../../../test/factories/sleepTherapy';
import { uploadDeletion } from '../accounts';
import { openDiary } from '../diarySteps';
import type { PreviewApp } from '../PreviewApp';
import { scene } from '../scene';

const INTRO_PAGE_COUNT = 5;

/** Answers the last question with yes, and all others with no. */
async function answerQuestions(app: PreviewApp) {
  const name = new RegExp(`^${app.translate('sleepTherapy:no')},`);
  const radios = app.page.getByRole('radio', { name });
  await radios.first().waitFor();
  for (const radio of await radios.all()) {
    await radio.click();
  }
  await app.getControl('sleepTherapy:yes', 'radio').click();
}

scene('sleep therapy with too few nights', async ({ app }) => {
  await app.start({
    records: { sleepEntries: buildNights('2027-01-09', 3, 78) },
  });
  await openDiary(app, 'sleep');
  await app.capture('diary-invitation');
  await app.pressButtons('sleepTherapy:title');
  await app.capture('invitation');
});

scene('sleep therapy setup', async ({ app }) => {
  await app.start({
    records: { sleepEntries: buildNights('2027-01-06', 7, 78) },
    notificationPermission: 'denied',
  });
  await openDiary(app, 'sleep');
  await app.pressButtons('sleepTherapy:title', 'sleepTherapy:intro.read');
  for (let pageNumber = 1; pageNumber < INTRO_PAGE_COUNT; pageNumber++) {
    await app.pressButtons('common:next');
  }
  await app.pressButtons('sleepTherapy:safety.open');
  await app.capture('setup-questions');
  await answerQuestions(app);
  await app.pressButtons('common:continue');
  await app.capture('setup-approval');
  await app.getControl('sleepTherapy:approval.confirm', 'checkbox').click();
  await app.pressButtons('common:continue');
  await app.capture('setup-window');
  await app.getControl('sleepTherapy:reminders.morning', 'switch').click();
  await app.capture('setup-notifications-denied');
});

scene(
  'sleep therapy from the weekly summary to a safety stop',
  async ({ app }) => {
    await app.start({
      records: {
        sleepTherapies: [buildSleepTherapy()],
        sleepEntries: buildNights('2027-01-05', 7, 92),
      },
    });
    await openDiary(app, 'sleep');
    await app.capture('diary-active');
    await app.pressButtons('sleepTherapy:window.overline');
    await app.capture('active');
    await app.pressButtons('sleepTherapy:stop.action');
    await app.capture('stop-sheet');
    await app.pressButtons(
      'sleepTherapy:stop.cancel',
      'sleepTherapy:review.open',
    );
    await app.capture('review');
    await answerQuestions(app);
    await app
      .getText('sleepTherapy:review.stopWarning')
      .scrollIntoViewIfNeeded();
    await app.capture('review-answered');
    await app.pressButtons('sleepTherapy:review.confirm');
    await app.captureWithText('stopped', 'sleepTherapy:end.stoppedTitle');
  },
);

scene('finished sleep therapy', async ({ app }) => {
  await app.start({
    records: {
      sleepTherapies: [
        buildSleepTherapy({ startedAt: '2026-11-09', reviewedWeekCount: 8 }),
      ],
      sleepEntries: [
        ...buildNights('2026-11-03', 7, 74),
        ...buildNights('2026-11-10', 56, 88),
      ],
    },
  });
  await openDiary(app, 'sleep');
  await app.pressButtons('sleepTherapy:title');
  await app.capture('finished');
});

scene('a therapy deleted during its weekly summary', async ({ app }) => {
  const therapy = buildSleepTherapy();
  const account = await app.start({
    records: {
      sleepTherapies: [therapy],
      sleepEntries: buildNights('2027-01-05', 7, 92),
    },
  });
  await app.pressButtons('sleepTherapy:review.due');
  await uploadDeletion(account!, 'sleepTherapies', therapy);
  await app.captureWithText('review-none', 'sleepTherapy:review.none');
});
