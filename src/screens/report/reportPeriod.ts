import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../../domain/localTime';
import { MAX_REPORT_DAY_COUNT } from '../../report/reportOptions';

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;

const DEFAULT_DAY_COUNT = 30;

/** A preset is a day count that ends today. */
export type ReportPeriod = (typeof PRESET_DAY_COUNTS)[number] | DateRange;

export type RangeErrorCode = 'future' | 'reversed' | 'tooLong';

export function resolvePeriod(
  period: ReportPeriod,
  today: LocalDate,
): DateRange {
  return typeof period === 'number' ? getTrailingRange(today, period) : period;
}

/** Returns the default period, or a longer one if it must contain `firstDate`. */
export function getInitialPeriod(
  today: LocalDate,
  firstDate: LocalDate = today,
): ReportPeriod {
  const requiredDayCount = Math.max(
    DEFAULT_DAY_COUNT,
    countDaysBetween(firstDate, today) + 1,
  );
  return (
    PRESET_DAY_COUNTS.find(dayCount => dayCount >= requiredDayCount) ?? {
      from: firstDate,
      to: addDays(firstDate, DEFAULT_DAY_COUNT - 1),
    }
  );
}

export function findRangeError(
  { from, to }: DateRange,
  today: LocalDate,
): RangeErrorCode | null {
  if (to > today) {
    return 'future';
  }
  if (from > to) {
    return 'reversed';
  }
  return countDaysBetween(from, to) >= MAX_REPORT_DAY_COUNT ? 'tooLong' : null;
}
