import { screen } from '@testing-library/react-native';
import { ONBOARDING_REPLIES, pressReplies } from '../actions/onboarding';
import {
  fillRegistration,
  openRegistration,
  submitRegistration,
} from '../actions/registration';

it('Empty start', async () => {
  const app = await openRegistration();
  await fillRegistration(app);
  await submitRegistration(app);
  // With diabetes, so that all four diaries exist.
  await pressReplies(
    app,
    'Yes',
    'Yes',
    'mmol/L, such as 6.1',
    ...ONBOARDING_REPLIES.slice(2),
    'Let’s start',
  );

  await app.user.press(await screen.findByRole('tab', { name: 'Diaries' }));

  for (const name of ['Blood pressure', 'Blood sugar', 'Sleep', 'Medication']) {
    await app.user.press(screen.getByRole('tab', { name }));
    expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '7 days' })).toBeNull();
  }
});
