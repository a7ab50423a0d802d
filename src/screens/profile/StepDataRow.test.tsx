import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import type { StepsPermission } from '../../services/stepsSource';

async function openStepData(permission: StepsPermission) {
  const app = await renderApp({
    steps: { permission, dailySteps: { '2027-01-12': 3500 } },
  });
  await app.user.press(screen.getByRole('tab', { name: 'Profile' }));
  await app.user.press(screen.getByRole('button', { name: /Step data/ }));
  return app;
}

test('explains the permission and then requests it', async () => {
  const { user } = await openStepData('unknown');

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('opens the health store when the permission is denied', async () => {
  const { services, user } = await openStepData('denied');

  await user.press(screen.getByRole('button', { name: 'Open Apple Health' }));

  expect(services.stepsSource.getState().openSettingsCount).toBe(1);
});

test('offers no settings when the health store is unavailable', async () => {
  await openStepData('unavailable');

  expect(screen.getByText(/is missing on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});
