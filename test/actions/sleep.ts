import { screen } from '@testing-library/react-native';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import type { renderApp } from '../renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openSleepDiary({ user }: App) {
  await user.press(screen.getByRole('tab', { name: 'Diaries' }));
  await user.press(screen.getByRole('tab', { name: 'Sleep' }));
}

export async function pressButton(
  { user }: App,
  name: string | RegExp,
  pressCount = 1,
) {
  for (let index = 0; index < pressCount; index++) {
    await user.press(screen.getByRole('button', { name }));
  }
}

export async function enterSleepTime(app: App, label: string, time: string) {
  await pressButton(app, new RegExp(`^${label}, `));
  await answerDateTimePicker(time);
}
