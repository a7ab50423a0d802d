import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { renderApp } from '../../../test/renderApp';
import type { StepsPermission } from '../../services/stepsSource';

async function openStepData(permission: StepsPermission) {
  const app = await renderApp({
    steps: { permission, dailySteps: { '2027-01-12': 3500 } },
  });
  await pressControl('tab', 'Profile');
  await pressButton(/Step data/);
  return app;
}

test('explains the permission and then requests it', async () => {
  await openStepData('unknown');

  await pressButton('Continue');

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('opens the health store when the permission is denied', async () => {
  const { services } = await openStepData('denied');

  await pressButton('Open Apple Health');

  expect(services.stepsSource.getState().openSettingsCount).toBe(1);
});

test('offers no settings when the health store is unavailable', async () => {
  await openStepData('unavailable');

  expect(screen.getByText(/is missing on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});
