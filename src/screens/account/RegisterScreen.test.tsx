import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import {
  fillRegistration,
  openRegistration,
  submitRegistration,
} from '../../../test/actions/registration';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { selectUser } from '../../redux/account/accountSlice';

describe('RegisterScreen', () => {
  it('starts with both consent checkboxes unchecked', async () => {
    await openRegistration();

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  it('signs in a member who types the number in lower case with spaces', async () => {
    const app = await openRegistration();

    await fillRegistration({ insuranceNumber: 'a 123 456 780' });
    await submitRegistration(app);

    expect(selectUser(app.store.getState())?.email).toBe('name@example.org');
  });

  it.each([
    ['A12345', /^Enter 1 letter and 9 digits/],
    ['A123456789', /^This number seems to have a typo/],
  ])(
    'rejects the insurance number %s without a request',
    async (insuranceNumber, expectedMessage) => {
      const app = await openRegistration();

      await fillRegistration({ insuranceNumber });
      await submitRegistration(app);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.server.requestedUrls).toEqual([]);
    },
  );

  it.each([
    [/terms of use/, /^Please accept the terms/],
    [/health data/, /^Ebbwell needs your consent/],
  ])(
    'sends no request while %s is unchecked',
    async (name, expectedMessage) => {
      const app = await openRegistration();
      await fillRegistration();

      await pressControl('checkbox', name);
      await submitRegistration(app);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.server.requestedUrls).toEqual([]);
    },
  );

  it.each([
    [
      'already_registered',
      409,
      /^This insurance number already has an account/,
    ],
    ['email_taken', 409, /^This e-mail address already has an account/],
    ['invalid_request', 422, /^Some details were not accepted/],
    ['rate_limited', 429, /^There were too many attempts/],
    ['internal_error', 500, /^Something went wrong on our side/],
  ])('explains the error code %s', async (code, status, expectedMessage) => {
    const app = await openRegistration();
    app.server.failure = { code, status };

    await fillRegistration();
    await submitRegistration(app);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the entries after a network error', async () => {
    const app = await openRegistration();
    await fillRegistration();

    await act(() => app.services.network.setOnline(false));
    await submitRegistration(app);

    expect(screen.getByText(/^Ebbwell could not be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'calm morning tide',
    );
  });

  it('clears the mismatch error when the date of birth changes', async () => {
    const app = await openRegistration();
    await fillRegistration({ dateOfBirth: '1958-03-15' });
    await submitRegistration(app);

    await pressButton(/^Date of birth/);
    await answerDateTimePicker('1958-03-14');

    expect(screen.queryByText(/do not match/)).not.toBeOnTheScreen();
  });

  it('passes a taken e-mail address to Sign in', async () => {
    const app = await openRegistration();
    app.server.addAccount({
      email: 'name@example.org',
      password: 'another password',
    });
    await fillRegistration();
    await submitRegistration(app);

    await pressButton('Sign in instead');

    expect(
      screen.getByRole('heading', { name: 'Welcome back' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'name@example.org',
    );
  });

  it('opens the consent text from its link', async () => {
    await openRegistration();

    await pressControl('link', 'processing of my health data');

    expect(
      screen.getByRole('heading', { name: 'What you agree to' }),
    ).toBeOnTheScreen();
  });

  it('asks for confirmation before discarding entries', async () => {
    await openRegistration();
    await fillRegistration();

    await pressButton('Back');

    expect(
      screen.getByRole('heading', { name: 'Discard your changes?' }),
    ).toBeOnTheScreen();
  });
});
