import { screen } from '@testing-library/react-native';
import { pressControl } from '../actions/controls';
import { buildProfile } from '../factories/profile';
import { renderApp } from '../renderApp';

it('Diabetes diary toggle', async () => {
  const { advanceTime } = await renderApp({
    records: { profiles: [buildProfile({ hasType2Diabetes: false })] },
  });
  await pressControl('tab', 'Diaries');
  expect(screen.getByRole('tab', { name: 'Sleep' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Blood sugar' })).toBeNull();

  await pressControl('tab', 'Profile');
  await pressControl('switch', /Type 2 diabetes/);
  await advanceTime(0);
  await pressControl('tab', 'Diaries');

  expect(screen.getByRole('tab', { name: 'Blood sugar' })).toBeOnTheScreen();
});
