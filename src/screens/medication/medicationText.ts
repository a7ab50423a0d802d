import { addDays } from '../../domain/localTime';
import type { DateStyle, Formatter } from '../../localization/formatter';

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(
  formatter: Formatter,
  isoWeekday: number,
  style: DateStyle,
): string {
  return formatter.formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), style);
}

/** Returns "2", "½" or "1½", and a decimal number for other fractions. */
export function formatQuantity(formatter: Formatter, quantity: number): string {
  const wholePart = Math.floor(quantity);
  if (quantity - wholePart === 0.5) {
    return wholePart === 0 ? '½' : `${formatter.formatNumber(wholePart)}½`;
  }
  return formatter.formatNumber(quantity, quantity === wholePart ? 0 : 1);
}
