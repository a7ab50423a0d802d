import { buildLesson } from '../../../test/factories/contentItem';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildMedication } from '../../../test/factories/medication';
import { openDiary } from '../diarySteps';
import {
  holdRequests,
  invalidateGlucoseUploads,
  overrideContent,
  restartWithReadFault,
} from '../faults';
import { scene } from '../scene';

scene('the first sync', async ({ app }) => {
  const abortRequests = await holdRequests(app.page, '**/sync');
  await app.start({ account: 'new' });
  await app.captureWithText('first-sync', 'status:firstSync.title');
  abortRequests();
  await app.captureWithText(
    'first-sync-failed',
    'status:firstSync.failedTitle',
  );
});

scene('storage that cannot be opened', async ({ app }) => {
  await app.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Simulated storage failure.');
    };
  });
  await app.start({ account: 'signedOut' });
  await app.captureWithText('start-failed', 'status:startFailed.title');
});

scene('a very high reading without its repeat', async ({ app }) => {
  const session = buildSession({
    date: '2027-01-12',
    time: '07:20',
    readings: [{ sys: 185, dia: 112 }],
  });
  await app.start({ records: { measurementSessions: [session] } });
  await app.capture('pending-repeat');
});

scene('stored data that cannot be read', async ({ app }) => {
  await app.start({ records: { medications: [buildMedication()] } });
  await restartWithReadFault(app.page, 'records/medications', 'corrupt');
  await app.captureWithText('unreadable-data', 'status:unreadable.title');
});

scene('an entry that the server rejects', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await invalidateGlucoseUploads(app.page);
  await app.disableToastTimeout();
  await openDiary(app, 'glucose');
  await app.pressButtons('diaries:glucose.add');
  await app.pressDigits('6');
  await app.pressButtons('common:save');
  await app.captureWithText('entry-rejected', 'status:rejectedToast');
});

scene('an error while rendering', async ({ app }) => {
  await overrideContent(app.page, {
    items: [{ ...buildLesson(), title: null }],
  });
  await app.start();
  await app.openTab('Learn');
  await app.captureWithText('error-boundary', 'common:unexpectedError.title');
});
