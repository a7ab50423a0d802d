import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/actions/controls';
import { renderApp } from '../../test/renderApp';

test('a diary is labelled as loading until its history has loaded', async () => {
  const app = await renderApp();
  const { appLifecycle } = app.services;
  // A start in the background defers the history.
  await act(() => appLifecycle.setForeground(false));
  await app.restart();
  await pressControl('tab', 'Diaries');
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();

  await act(() => appLifecycle.setForeground(true));
  await app.advanceTime(0);

  expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
});
