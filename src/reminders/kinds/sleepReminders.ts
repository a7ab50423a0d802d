import {
  addDays,
  HOUR_MS,
  isDateInRange,
  listDates,
  MINUTE_MS,
  resolveLocalTime,
  type LocalDate,
} from '../../domain/localTime';
import type { SleepWindow } from '../../domain/sleepTherapy';
import type { PlannedReminder, ReminderInput } from '../types';

export const MORNING_DELAY_MINUTES = 30;
const BEDTIME_LIFETIME_MS = 2 * HOUR_MS;
const MORNING_LIFETIME_MS = 8 * HOUR_MS;

function createBedtimeReminder(
  riseDate: LocalDate,
  { bedtime, riseTime }: SleepWindow,
  { timeZone, t }: ReminderInput,
): PlannedReminder {
  const bedDate = bedtime < riseTime ? riseDate : addDays(riseDate, -1);
  const triggerAtMs = resolveLocalTime(bedDate, bedtime, timeZone).getTime();
  return {
    id: `sleep/bedtime/${riseDate}`,
    triggerAtMs,
    expiresAtMs: triggerAtMs + BEDTIME_LIFETIME_MS,
    channel: 'general',
    target: { kind: 'sleepTherapy' },
    getText: () => ({
      title: t('sleep.bedtimeTitle'),
      body: t('sleep.bedtimeBody', { riseTime }),
    }),
  };
}

function createMorningReminder(
  riseDate: LocalDate,
  { riseTime }: SleepWindow,
  { timeZone, t }: ReminderInput,
): PlannedReminder {
  const triggerAtMs =
    resolveLocalTime(riseDate, riseTime, timeZone).getTime() +
    MORNING_DELAY_MINUTES * MINUTE_MS;
  return {
    id: `sleep/morning/${riseDate}`,
    triggerAtMs,
    expiresAtMs: triggerAtMs + MORNING_LIFETIME_MS,
    channel: 'general',
    target: { kind: 'sleepEntry', date: riseDate },
    getText: () => ({
      title: t('sleep.morningTitle'),
      body: t('sleep.morningBody'),
    }),
  };
}

export function hasSleepRemindersAfterRange({
  sleepTherapy,
  therapyWeeks,
  range,
}: ReminderInput): boolean {
  return (
    sleepTherapy?.stoppedOn === null &&
    (sleepTherapy.hasBedtimeReminder || sleepTherapy.hasMorningReminder) &&
    therapyWeeks.some(({ riseDates }) => riseDates.to > range.to)
  );
}

export function listSleepReminders(input: ReminderInput): PlannedReminder[] {
  const { sleepTherapy, therapyWeeks, range } = input;
  if (!sleepTherapy || sleepTherapy.stoppedOn !== null) {
    return [];
  }
  const entryDates = input.listRecords('sleepEntries').map(({ date }) => date);
  return therapyWeeks.flatMap(({ riseDates, window }) =>
    listDates(riseDates)
      .filter(date => isDateInRange(date, range))
      .flatMap(date => [
        ...(sleepTherapy.hasBedtimeReminder
          ? [createBedtimeReminder(date, window, input)]
          : []),
        ...(sleepTherapy.hasMorningReminder && !entryDates.includes(date)
          ? [createMorningReminder(date, window, input)]
          : []),
      ]),
  );
}
