import { answerDateTimePicker, setOnline } from '../../../e2e/support/preview';
import { claimMember } from '../accounts';
import { scene } from '../scene';

scene('welcome and registration', async ({ app }) => {
  await app.start({ account: 'signedOut' });
  await app.getControl('account:welcome.register').waitFor();
  await app.capture('welcome');
  await app.pressButtons('account:welcome.monitorTitle');
  await app.capture('monitor-lists');
  await app.pressButtons('common:close', 'account:welcome.deviceTitle');
  await app.capture('device-notice');
  await app.pressButtons('common:back', 'account:welcome.register');
  await app.capture('register-empty');
  await app.pressButtons('account:register.submit');
  await app.capture('register-invalid');

  const { insuranceNumber } = claimMember();
  await app.fillField('account:fields.insuranceNumber', insuranceNumber);
  await app.pressButtons('account:fields.dateOfBirth');
  await answerDateTimePicker(app.page, '1960-01-01');
  await app.fillField('account:fields.email', 'name@example.org');
  await app.fillField('account:fields.password', 'calm morning tide');
  for (const checkbox of await app.page.getByRole('checkbox').all()) {
    await checkbox.click({ position: { x: 12, y: 24 } });
  }
  await app.pressButtons('account:register.submit');
  await app.captureWithText(
    'register-mismatch',
    'account:errors.identity_mismatch',
  );
});

scene('sign-in and password reset', async ({ app }) => {
  await app.start({ account: 'signedOut' });
  await app.pressButtons('account:welcome.signIn');
  await app.fillField('account:fields.email', 'name@example.org');
  await app.fillField('account:fields.password', 'calm morning tide');
  await app.pressButtons('account:signIn.submit');
  await app.captureWithText(
    'sign-in-refused',
    'account:errors.invalid_credentials',
  );
  await app.pressButtons('account:signIn.forgotPassword');
  await setOnline(app.page, false);
  await app.pressButtons('account:resetRequest.submit');
  await app.captureWithText('reset-request-offline', 'account:errors.network');
  await setOnline(app.page, true);
  await app.pressButtons(
    'account:resetRequest.submit',
    'account:resetConfirm.submit',
  );
  await app.capture('reset-confirm-invalid');
});

scene('an expired sign-in', async ({ app }) => {
  await app.start();
  await app.page.evaluate(() =>
    localStorage.setItem('preview.token', 'expired'),
  );
  await app.page.reload();
  await app.captureWithText('sign-in-expired', 'account:signIn.tokenExpired');
});

scene('deleting the account', async ({ app }) => {
  const account = await app.start();
  await app.openTab('Profile');
  await app.pressButtons('account:deletion.title');
  await app.fillField('account:deletion.password', 'wrong password');
  await app.pressButtons('account:deletion.submit');
  await app.captureWithText(
    'deletion-refused',
    'account:errors.wrong_password',
  );
  await app.fillField('account:deletion.password', account!.password);
  await app.pressButtons('account:deletion.submit');
  await app.captureWithText('deleted', 'account:deletion.doneTitle');
});
