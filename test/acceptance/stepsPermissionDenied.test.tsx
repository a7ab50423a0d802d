import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

it('Steps permission denied', async () => {
  const { services, restart, user } = await renderApp();
  services.stepsSource.setPermission('denied');
  await restart();

  await user.press(screen.getByRole('tab', { name: 'Plan' }));

  expect(await screen.findByText('6,000 steps a day')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Allow access to your steps/ }),
  ).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Enter steps' }));
  await user.type(screen.getByLabelText('Steps'), '3500');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('3,500 today')).toBeOnTheScreen();
});
