import { screen } from '@testing-library/react-native';
import { buildProfile } from '../factories/buildProfile';
import { renderApp } from '../renderApp';

it('Diabetes diary toggle', async () => {
  const { user, advanceTime } = await renderApp({
    records: { profiles: [buildProfile({ hasType2Diabetes: false })] },
  });
  await user.press(screen.getByRole('tab', { name: 'Diaries' }));
  expect(screen.getByRole('tab', { name: 'Sleep' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Blood sugar' })).toBeNull();

  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await user.press(screen.getByRole('switch', { name: /Type 2 diabetes/ }));
  await advanceTime(0);
  await user.press(screen.getByRole('tab', { name: 'Diaries' }));

  expect(screen.getByRole('tab', { name: 'Blood sugar' })).toBeOnTheScreen();
});
