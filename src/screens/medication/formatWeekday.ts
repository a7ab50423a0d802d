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
