import { buildSession } from '../../../test/factories/measurementSession';
import { scene } from '../scene';

scene('the first sync', async ({ app }) => {
  const { promise: disconnection, resolve: disconnect } =
    Promise.withResolvers<void>();
  await app.page.route('**/sync', async route => {
    await disconnection;
    await route.abort();
  });
  await app.start({ account: 'new' });
  await app.getText('status:firstSync.title').waitFor();
  await app.capture('first-sync');
  disconnect();
  await app.getText('status:firstSync.failedTitle').waitFor();
  await app.capture('first-sync-failed');
});

scene('storage that cannot be opened', async ({ app }) => {
  await app.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Simulated storage failure.');
    };
  });
  await app.start({ account: 'signedOut' });
  await app.getText('status:startFailed.title').waitFor();
  await app.capture('start-failed');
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
