import { setOnline } from '../../../e2e/support/preview';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import { buildMedication } from '../../../test/factories/medication';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import {
  buildNights,
  buildSleepTherapy,
} from '../../../test/factories/sleepTherapy';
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

scene('home with a due sleep therapy review', async ({ app }) => {
  await app.start({
    records: {
      sleepTherapies: [buildSleepTherapy()],
      sleepEntries: buildNights('2027-01-05', 7, 92),
    },
  });
  await app.captureWithText('therapy-review-due', 'sleepTherapy:review.due');
});

scene('home with the offer of a new week', async ({ app }) => {
  await app.start({
    records: {
      protocolWeeks: [buildProtocolWeek('2026-06-01')],
      measurementSessions: buildWeekSessions('2026-06-01', 137, 84),
    },
  });
  await app.captureWithText('week-offer', 'protocolWeek:offer.title');
});

scene('home with every task done', async ({ app }) => {
  const medication = buildMedication({ startDate: '2027-01-13' });
  const doseEvents = buildDoseEvents(medication, {
    from: '2027-01-13',
    to: '2027-01-13',
  });
  await app.start({
    now: '2027-01-13T12:00:00+01:00',
    records: { medications: [medication], doseEvents },
  });
  await app.captureWithText('all-done', 'home:tasks.allDone.title');
});
