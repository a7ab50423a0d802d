import {
  addDays,
  resolveLocalTime,
  type LocalDate,
} from '../../domain/localTime';
import { getCurrentSchedule } from '../../domain/medication';
import { REFILL_LEAD_DAYS } from '../../domain/medicationStock';
import type { PlannedReminder, ReminderInput } from '../types';

/** Practices and pharmacies are open. */
const REFILL_TIME = '10:00';

function getTriggerAtMs(
  id: string,
  refillDate: LocalDate,
  { nowMs, today, timeZone, storedTriggers }: ReminderInput,
): number {
  // Unanswered doses move `refillDate` forward daily, so only the stored
  // trigger can tell that this stock count has had its reminder.
  const storedMs = storedTriggers[id] ?? Infinity;
  if (storedMs <= nowMs && refillDate <= addDays(today, REFILL_LEAD_DAYS)) {
    return storedMs;
  }
  const resolveDate = (date: LocalDate) =>
    resolveLocalTime(date, REFILL_TIME, timeZone).getTime();
  const earliestMs = resolveDate(refillDate > today ? refillDate : today);
  return earliestMs > nowMs ? earliestMs : resolveDate(addDays(today, 1));
}

/** Lists one reminder per stock count. */
export function listRefillReminders(input: ReminderInput): PlannedReminder[] {
  const { medications, range, showsMedicationNames, t } = input;
  return medications.flatMap<PlannedReminder>(medication => {
    const { id: medicationId, stock } = medication;
    const refillDate = stock && input.getRefillDate(medicationId);
    if (!stock || !refillDate || refillDate > range.to) {
      return [];
    }
    const id = `refill/${medicationId}/${Date.parse(stock.countedAt)}`;
    return {
      id,
      triggerAtMs: getTriggerAtMs(id, refillDate, input),
      expiresAtMs: null,
      isTriggerStored: true,
      channel: 'general',
      target: { kind: 'medication', medicationId },
      getText: () => ({
        title: t('refill.title'),
        body: showsMedicationNames
          ? t('refill.body', { name: getCurrentSchedule(medication).name })
          : t('refill.hiddenNameBody'),
      }),
    };
  });
}
