import { pressButtons } from './controls';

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

export function finishOnboarding() {
  return pressButtons(...ONBOARDING_REPLIES, 'Let’s start');
}
