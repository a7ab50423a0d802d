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
});

scene('report and export without entries', async ({ app }) => {
  await app.start();
  await app.openTab('Profile');
  await app.pressButtons('profile:report');
  await app.capture('empty');
  await app.pressButtons('common:back', 'profile:export');
  await app.capture('export');
});
