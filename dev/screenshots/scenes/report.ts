import { buildSession } from '../../../test/factories/measurementSession';
import { failSharing, holdRequests, startWithPendingHistory } from '../faults';
import { scene } from '../scene';

scene('report with history', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.openTab('Profile');
  await app.pressButtons('profile:report');
  await app.capture('filled');
  await app.getText('report:period.custom').click();
  await app.capture('custom-period');
  await app.pressButtons('report:name.title');
  await app.capture('name');
  await app.fillField('report:name.label', 'Erika Mustermann');
  await app.pressButtons('common:close');
  await app.captureWithText('name-discard', 'common:discard.title');
});

scene('report and export without entries', async ({ app }) => {
  await app.start();
  await failSharing(app.page);
  await app.openTab('Profile');
  await app.pressButtons('profile:report');
  await app.capture('empty');
  await app.pressButtons('report:create');
  await app.captureWithText('name-before-sharing', 'report:name.hint');
  await app.pressButtons('report:create');
  await app.captureWithText('name-failed', 'report:failed');
  await app.pressButtons('common:close', 'common:back', 'profile:export');
  await app.capture('export');
});

scene('a report that cannot be created', async ({ app }) => {
  await app.start({
    profile: { patientName: 'Erika Mustermann' },
    records: { measurementSessions: [buildSession()] },
  });
  await app.openTab('Profile');
  await app.pressButtons('profile:report');
  await app.getControl('report:notes.title', 'switch').click();
  const abortRequests = await holdRequests(app.page, '**/assets/fonts/*');
  await app.pressButtons('report:create');
  await app.captureWithText('progress', 'report:progress');
  abortRequests();
  await app.captureWithText('failed', 'report:failed');
});

scene('an export that cannot be shared', async ({ app }) => {
  await app.start();
  await failSharing(app.page);
  await app.openTab('Profile');
  await app.pressButtons('profile:export', 'dataExport:create');
  await app.captureWithText('export-failed', 'dataExport:failed');
});

scene('an export that waits for the history', async ({ app }) => {
  await startWithPendingHistory(app);
  await app.openTab('Profile');
  await app.pressButtons('profile:export', 'dataExport:create');
  await app.captureWithText('export-progress', 'dataExport:progress');
});
