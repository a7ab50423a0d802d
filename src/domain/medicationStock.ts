import type { MedicationSchedule } from './records';

/** What a dose takes from the stock when its time has no quantity. */
export const DEFAULT_DOSE_QUANTITY = 1;

/** Returns the whole days that `stockQuantity` lasts; `null` without doses. */
export function calculateStockDays(
  stockQuantity: number,
  { times, weekdays }: Pick<MedicationSchedule, 'times' | 'weekdays'>,
): number | null {
  const dailyQuantity = times.reduce(
    (sum, { quantity }) => sum + (quantity ?? DEFAULT_DOSE_QUANTITY),
    0,
  );
  const weeklyQuantity = dailyQuantity * weekdays.length;
  return weeklyQuantity === 0
    ? null
    : Math.floor((stockQuantity * 7) / weeklyQuantity);
}
