import { EMERGENCY_NUMBER } from '../../domain/contacts';
import { RESUME_TIMEOUT_MS } from '../../domain/measurementFlow';
import type { PlannedReminder, ReminderInput } from '../types';

export const COUNTDOWN_REMINDER_ID = 'countdown';
/** Lets a flow that is on screen advance, and cancel the trigger, before it fires. */
const CANCELLATION_WINDOW_MS = 3000;

/**
 * The trigger is scheduled when the countdown starts, because a suspended or
 * terminated app can no longer schedule it.
 */
export function listCountdownReminder({
  countdownStep,
  t,
}: ReminderInput): PlannedReminder[] {
  if (!countdownStep) {
    return [];
  }
  const { name, countdown } = countdownStep;
  return [
    {
      id: COUNTDOWN_REMINDER_ID,
      triggerAtMs: countdown.endsAtMs + CANCELLATION_WINDOW_MS,
      expiresAtMs:
        countdown.endsAtMs - countdown.durationMs + RESUME_TIMEOUT_MS,
      channel: 'measurements',
      target: { kind: 'measurement' },
      getText: () => ({
        title: t(`countdown.${name}.title`),
        body: t(`countdown.${name}.body`, {
          emergencyNumber: EMERGENCY_NUMBER,
        }),
      }),
    },
  ];
}
