import { setOnline } from '../../../e2e/support/preview';
import { openDiary } from '../diarySteps';
import { holdRequests, invalidateGlucoseUploads } from '../faults';
import type { TranslationKey } from '../PreviewApp';
import { scene } from '../scene';

const DESTINATIONS: [string, TranslationKey, TranslationKey][] = [
  ['glucose-unit', 'profile:glucoseUnit.title', 'common:close'],
  ['language', 'profile:language.title', 'common:close'],
  ['monitor', 'profile:monitor.title', 'common:back'],
  ['legal', 'profile:legal.title', 'common:back'],
  ['licenses', 'profile:licenses.title', 'common:back'],
  ['delete-account', 'account:deletion.title', 'common:back'],
];

scene('profile and its settings', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await app.openTab('Profile');
  await app.capture('profile');
  for (const [captureName, openLabel, closeLabel] of DESTINATIONS) {
    await app.pressButtons(openLabel);
    await app.capture(captureName);
    await app.pressButtons(closeLabel);
  }
  await app.pressButtons('feedback:row', 'feedback:submit');
  await app.capture('feedback-invalid');
});

scene('profile while offline', async ({ app }) => {
  await app.start();
  await setOnline(app.page, false);
  await app.openTab('Profile');
  await app.pressButtons(/member-/, 'profile:patientName.notSet');
  await app.fillField('profile:patientName.label', 'Erika Mustermann');
  await app.capture('patient-name');
  await app.pressButtons('common:save');
  await app.capture('account-offline');
  await app.pressButtons('common:back');
  await app.captureWithText('changes-pending', 'profile:backup.pendingChanges');
  await app.pressButtons('profile:signOut.row');
  await app.capture('sign-out-unsynced');
  await app.pressButtons('profile:signOut.cancel', 'account:deletion.title');
  await app.capture('delete-account-offline');
});

scene('an entry that waits for backup and is rejected', async ({ app }) => {
  await app.start({ profile: { hasType2Diabetes: true } });
  await setOnline(app.page, false);
  await openDiary(app, 'glucose');
  await app.pressButtons('diaries:glucose.add');
  await app.pressDigits('6');
  await app.pressButtons('common:save');
  await app.openTab('Profile');
  await app.pressButtons(/member-/);
  await app.captureWithText('entry-pending', 'profile:entries.pending');
  await invalidateGlucoseUploads(app.page);
  await setOnline(app.page, true);
  await app.getText('status:rejectedToast').waitFor();
  await app.getText('status:rejectedToast').waitFor({ state: 'hidden' });
  await app.captureWithText('entry-rejected', 'profile:entries.rejected');
});

scene('a sync that fails', async ({ app }) => {
  await app.start();
  await app.openTab('Profile');
  await app.pressButtons(/member-/);
  await app.capture('account');
  const abortRequests = await holdRequests(app.page, '**/sync');
  await app.pressButtons('profile:account.syncNow');
  await app.capture('sync-running');
  await app.disableToastTimeout();
  abortRequests();
  await app.captureWithText('sync-failed', 'profile:account.syncDeferred');
});

scene('licence text and sign-out', async ({ app }) => {
  await app.start();
  await app.openTab('Profile');
  await app.pressButtons('profile:licenses.title', /^axios/);
  await app.capture('license-sheet');
  await app.pressButtons('common:close', 'common:back', 'profile:signOut.row');
  await app.captureWithText('sign-out', 'profile:signOut.synced');
});

scene('feedback that the server refuses', async ({ app }) => {
  await app.page.route('**/feedback', route =>
    route.fulfill({ status: 422, json: { code: 'unsupported_picture' } }),
  );
  await app.start();
  await app.openTab('Profile');
  await app.pressButtons('feedback:row');
  await app.fillField('feedback:textLabel', 'The chart is hard to read.');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButtons('feedback:picture.add');
  await (
    await fileChooser
  ).setFiles({
    name: 'screen.png',
    mimeType: 'image/png',
    buffer: await app.page.screenshot(),
  });
  await app.getControl('feedback:picture.remove').waitFor();
  await app.capture('feedback-filled');
  await app.pressButtons('feedback:submit');
  await app.captureWithText('feedback-refused', 'feedback:refused');
  await app.pressButtons('feedback:delete');
  await app.capture('feedback-delete-sheet');
});
