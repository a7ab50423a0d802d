import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../renderApp';
import { pressReplies } from './onboarding';

export async function openGlucoseDiary({ user }: RenderedApp) {
  await user.press(screen.getByRole('tab', { name: 'Diaries' }));
  await user.press(screen.getByRole('tab', { name: 'Blood sugar' }));
}

/** Types `text` on the open form's keypad and presses Save. */
export async function submitGlucoseValue(app: RenderedApp, text: string) {
  const keyNames = [...text].map(key => (key === '.' ? 'Decimal point' : key));
  await pressReplies(app, ...keyNames, 'Save');
  await app.advanceTime(0);
}
