import { addDays, MINUTE_MS, resolveLocalTime } from '../../domain/localTime';
import { getMedicationStatus } from '../../domain/medication';
import type { PlannedReminder, ReminderInput } from '../types';
import { hasSleepRemindersAfterRange } from './sleepReminders';

export const OPEN_APP_REMINDER_ID = 'openApp';
const HORIZON_END_TIME = '18:00';

function hasRemindersAfterRange(input: ReminderInput): boolean {
  const { profile, medications, range } = input;
  return (
    profile.measurementFrequency !== 'none' ||
    hasSleepRemindersAfterRange(input) ||
    medications.some(
      medication =>
        getMedicationStatus(medication, addDays(range.to, 1)) === 'current',
    )
  );
}

/**
 * Lists the reminder that precedes `firstOmittedMs` or the end of the planning
 * horizon, unless no reminder would follow. It comes early enough for Android
 * to schedule the omitted reminder on its delivery.
 */
export function listOpenAppReminder(
  input: ReminderInput,
  firstOmittedMs: number | undefined,
): PlannedReminder[] {
  if (firstOmittedMs === undefined && !hasRemindersAfterRange(input)) {
    return [];
  }
  const { range, timeZone, t } = input;
  return [
    {
      id: OPEN_APP_REMINDER_ID,
      triggerAtMs:
        firstOmittedMs === undefined
          ? resolveLocalTime(range.to, HORIZON_END_TIME, timeZone).getTime()
          : firstOmittedMs - MINUTE_MS,
      expiresAtMs: null,
      // It stands in for dose reminders, so it must be as hard to miss.
      channel: 'doses',
      target: { kind: 'home' },
      getText: () => ({ title: t('openApp.title'), body: t('openApp.body') }),
    },
  ];
}
