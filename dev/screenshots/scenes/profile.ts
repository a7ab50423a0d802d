import { setOnline } from '../../../e2e/support/preview';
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
  await app.pressButtons('common:back', 'profile:signOut.row');
  await app.capture('sign-out-unsynced');
  await app.pressButtons('profile:signOut.cancel', 'account:deletion.title');
  await app.capture('delete-account-offline');
});
