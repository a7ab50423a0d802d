import { render, screen, userEvent } from '@testing-library/react-native';
import '../localization/i18n';
import { TextField } from './TextField';

it('reveals a password on request', async () => {
  await render(<TextField label="Password" secureTextEntry />);
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('shows its error as an alert', async () => {
  await render(<TextField label="Name" error="Enter a name." />);
  expect(
    screen.getByRole('alert', { name: 'Enter a name.' }),
  ).toBeOnTheScreen();
});
