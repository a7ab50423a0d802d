import { addDays, listDates, type LocalDate } from './localTime';
import { isScheduledOnDate } from './medication';
import type { MedicationSchedule } from './records';

/** What a dose takes from the stock when its time has no quantity. */
const DEFAULT_DOSE_QUANTITY = 1;

export const REFILL_LEAD_DAYS = 7;

export function sumDoseQuantities(
  doses: readonly { quantity: number | null }[],
): number {
  return doses.reduce(
    (sum, { quantity }) => sum + (quantity ?? DEFAULT_DOSE_QUANTITY),
    0,
  );
}

/** Returns the whole days that `stockQuantity` lasts; `null` without doses. */
export function calculateStockDays(
  stockQuantity: number,
  { times, weekdays }: Pick<MedicationSchedule, 'times' | 'weekdays'>,
): number | null {
  const weeklyQuantity = sumDoseQuantities(times) * weekdays.length;
  return weeklyQuantity === 0
    ? null
    : Math.floor((stockQuantity * 7) / weeklyQuantity);
}

/**
 * Returns the first date from `from` on whose doses `stockQuantity` does not
 * cover; `null` if the schedule ends before that.
 */
export function findDepletionDate(
  stockQuantity: number,
  schedule: MedicationSchedule,
  from: LocalDate,
): LocalDate | null {
  const dailyQuantity = sumDoseQuantities(schedule.times);
  const weeklyDayCount = schedule.weekdays.length;
  if (dailyQuantity === 0 || weeklyDayCount === 0) {
    return null;
  }
  const coveredDayCount = Math.floor(stockQuantity / dailyQuantity);
  const lastWeekStart = addDays(
    schedule.startDate > from ? schedule.startDate : from,
    Math.floor(coveredDayCount / weeklyDayCount) * 7,
  );
  const doseDates = listDates({
    from: lastWeekStart,
    to: addDays(lastWeekStart, 6),
  }).filter(date => isScheduledOnDate(schedule, date));
  return doseDates[coveredDayCount % weeklyDayCount] ?? null;
}
