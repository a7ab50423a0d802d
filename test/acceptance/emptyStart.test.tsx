import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../actions/controls';
import { ONBOARDING_REPLIES } from '../actions/onboarding';
import {
  fillRegistration,
  openRegistration,
  submitRegistration,
} from '../actions/registration';

it('Empty start', async () => {
  const app = await openRegistration();
  await fillRegistration();
  await submitRegistration(app);
  // With diabetes, so that all four diaries exist.
  await pressButtons(
    'Yes',
    'Yes',
    'mmol/L, such as 6.1',
    ...ONBOARDING_REPLIES.slice(2),
    'Let’s start',
  );

  await pressControl('tab', 'Diaries');

  for (const name of ['Blood pressure', 'Blood sugar', 'Sleep', 'Medication']) {
    await pressControl('tab', name);
    expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '7 days' })).toBeNull();
  }
});
