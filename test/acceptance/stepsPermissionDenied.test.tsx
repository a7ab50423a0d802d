import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressControl } from '../actions/controls';
import { renderApp } from '../renderApp';

it('Steps permission denied', async () => {
  const { services, restart } = await renderApp();
  services.stepsSource.setPermission('denied');
  await restart();

  await pressControl('tab', 'Plan');

  expect(await screen.findByText('6,000 steps a day')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Allow access to your steps/ }),
  ).toBeOnTheScreen();

  await pressButton('Enter steps');
  await userEvent.type(screen.getByLabelText('Steps'), '3500');
  await pressButton('Save');

  expect(await screen.findByText('3,500 today')).toBeOnTheScreen();
});
