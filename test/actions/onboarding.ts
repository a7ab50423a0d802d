import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../renderApp';

/** Every answer before the final button, for a user without diabetes or medication. */
export const ONBOARDING_REPLIES = [
  'Yes',
  'No',
  'No',
  '07:00',
  '19:30',
  'Allow reminders',
  'Skip this question',
];

export async function pressReplies(
  { user }: Pick<RenderedApp, 'user'>,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

export function finishOnboarding(app: Pick<RenderedApp, 'user'>) {
  return pressReplies(app, ...ONBOARDING_REPLIES, 'Let’s start');
}
