import { i18n } from '../localization/i18n';
import type { Language } from '../localization/language';
import type { Reminder } from '../services/reminderScheduler';
import type { Services } from '../services/types';

/** Leaves time to lock the phone. */
export const TEST_REMINDER_DELAY_MS = 5000;
export const TEST_REMINDER_ID = 'test';
/** A trigger must lie in the future when the phone receives it. */
export const IMMEDIATE_DELAY_MS = 3000;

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

/** Shows `reminder` again, with its buttons, saying that the answer was not saved. */
export function scheduleAnswerFailureNotice(
  { clock, reminderScheduler }: Services,
  { id, payload }: Reminder,
  language: Language,
): Promise<void> {
  const t = i18n.getFixedT(language, 'notifications');
  const triggerAt = new Date(clock.getNow().getTime() + IMMEDIATE_DELAY_MS);
  const isExpired =
    payload.expiresAt !== null && new Date(payload.expiresAt) <= triggerAt;
  return reminderScheduler.scheduleReminder(id, triggerAt, {
    ...payload,
    body: t('answerFailed'),
    expiresAt: isExpired ? null : payload.expiresAt,
  });
}
