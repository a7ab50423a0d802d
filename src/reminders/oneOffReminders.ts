import { i18n } from '../localization/i18n';
import type { Services } from '../services/types';

/** Leaves time to lock the phone. */
export const TEST_REMINDER_DELAY_MS = 5000;
export const TEST_REMINDER_ID = 'test';

export function scheduleTestReminder(
  { clock, reminderScheduler }: Services,
  userId: string,
): Promise<void> {
  return reminderScheduler.scheduleReminder(
    TEST_REMINDER_ID,
    new Date(clock.getNow().getTime() + TEST_REMINDER_DELAY_MS),
    {
      userId,
      // The test must pass the same phone settings as a dose reminder.
      channel: 'doses',
      title: i18n.t('notifications:test.title'),
      body: i18n.t('notifications:test.body'),
      target: { kind: 'home' },
      expiresAt: null,
    },
  );
}
