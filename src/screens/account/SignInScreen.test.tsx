import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions/controls';
import { renderApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { selectIsSignedIn } from '../../redux/account/accountSlice';

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  app.server.addAccount(TEST_LOGIN);
  await pressButton('Sign in');
  await fillField('E-mail', TEST_LOGIN.email);
  return app;
}

describe('SignInScreen', () => {
  it('signs in with valid credentials', async () => {
    const app = await openSignIn();

    await fillField('Password', TEST_LOGIN.password);
    await pressButton('Sign in');

    expect(selectIsSignedIn(app.store.getState())).toBe(true);
  });

  it('explains invalid credentials', async () => {
    await openSignIn();

    await fillField('Password', 'wrong password');
    await pressButton('Sign in');

    expect(
      screen.getByText(/^E-mail and password do not match/),
    ).toBeOnTheScreen();
  });
});

describe('SignInScreen with an expired token', () => {
  async function renderWithExpiredToken() {
    const app = await renderApp();
    app.server.revokeAllTokens();
    await app.restart();
    return app;
  }

  it('prefills the e-mail address', async () => {
    await renderWithExpiredToken();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'member@example.org',
    );
  });

  it('states that the entries are safe', async () => {
    await renderWithExpiredToken();

    expect(
      screen.getByText(/Your entries are safe on this phone/),
    ).toBeOnTheScreen();
  });

  it('navigates to Welcome', async () => {
    await renderWithExpiredToken();

    await pressButton('Go to the start page');

    expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestResetCode() {
    const app = await openSignIn();
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    return app;
  }

  async function submitResetCode(code: string) {
    await fillField('Code from the e-mail', code);
    await fillField('New password', 'calm morning tide');
    await pressButton('Save and sign in');
  }

  it('sets the new password with a pasted code', async () => {
    const app = await requestResetCode();

    await submitResetCode(' 123 456 ');

    expect(app.server.getAccount(TEST_LOGIN.email).password).toBe(
      'calm morning tide',
    );
  });

  it('explains an invalid code', async () => {
    await requestResetCode();

    await submitResetCode('654321');

    expect(
      screen.getByText(/^This code is wrong or has expired/),
    ).toBeOnTheScreen();
  });

  it('requests another code on resend', async () => {
    const app = await requestResetCode();

    await pressButton('Send a new code');

    expect(app.server.requestedUrls).toEqual(['/auth/reset', '/auth/reset']);
  });

  it('stays on the e-mail step when the request is rate-limited', async () => {
    const app = await openSignIn();
    await pressButton('Forgot your password?');
    app.server.failure = { status: 429, code: 'rate_limited' };

    await pressButton('Send code');

    expect(screen.getByText(/^There were too many attempts/)).toBeOnTheScreen();
    expect(
      screen.queryByLabelText('Code from the e-mail'),
    ).not.toBeOnTheScreen();
  });
});
