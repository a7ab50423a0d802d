import {
  PILL_BOX_ISO_WEEKDAY,
  PILL_BOX_TIME,
} from '../../domain/adherenceReview';
import {
  addDays,
  DAY_MS,
  getIsoWeekday,
  listDates,
  resolveLocalTime,
} from '../../domain/localTime';
import { listOngoingSchedules } from '../../domain/measurementTimes';
import type { PlannedReminder, ReminderInput } from '../types';

export function listPillBoxReminders({
  strategies,
  medications,
  range,
  timeZone,
  t,
}: ReminderInput): PlannedReminder[] {
  if (!strategies.hasPillBox) {
    return [];
  }
  return listDates(range)
    .filter(
      date =>
        getIsoWeekday(date) === PILL_BOX_ISO_WEEKDAY &&
        listOngoingSchedules(medications, addDays(date, 1)).length > 0,
    )
    .map(date => {
      const triggerAtMs = resolveLocalTime(
        date,
        PILL_BOX_TIME,
        timeZone,
      ).getTime();
      return {
        id: `pillBox/${date}`,
        triggerAtMs,
        expiresAtMs: triggerAtMs + DAY_MS,
        channel: 'general',
        target: { kind: 'home' },
        getText: () => ({ title: t('pillBox.title'), body: t('pillBox.body') }),
      };
    });
}
