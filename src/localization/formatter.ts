import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../domain/localTime';
import { i18n } from './i18n';
import type { Language } from './language';

const DATE_LOCALES = { en: enGB, de };

const DATE_PATTERNS = {
  /** 12 January 2027 */
  long: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
  /** 12 Jan 2027 */
  medium: { en: 'd MMM yyyy', de: 'd. MMM yyyy' },
  /** 12 January */
  dayMonth: { en: 'd MMMM', de: 'd. MMMM' },
  /** 12 Jan */
  dayMonthShort: { en: 'd MMM', de: 'd. MMM' },
  /** 12 */
  day: { en: 'd', de: 'd.' },
  /** Tuesday, 12 January */
  weekdayDayMonth: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM' },
  /** Tuesday */
  weekday: { en: 'EEEE', de: 'EEEE' },
  /** Tu */
  weekdayShort: { en: 'cccccc', de: 'cccccc' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
const REFERENCE_MONDAY = '2024-01-01';

export type Formatter = ReturnType<typeof createFormatter>;

/** Times of day need no formatting: both languages show `HH:mm`. */
export function createFormatter(language: Language) {
  const t = i18n.getFixedT(language, 'formats');
  const locale = DATE_LOCALES[language];
  const numberFormats: Intl.NumberFormat[] = [];

  function formatDate(date: LocalDate, style: DateStyle): string {
    return format(parseISO(date), DATE_PATTERNS[style][language], { locale });
  }

  /** `isoWeekday` runs from 1 (Monday) to 7 (Sunday). */
  function formatWeekday(
    isoWeekday: number,
    style: 'weekday' | 'weekdayShort',
  ): string {
    return formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), style);
  }

  /** Returns "Today", "Yesterday" or "Tomorrow", else the date. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (key) {
      return t(key);
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'long');
  }

  /** Returns "9–15 January" or "28 Dec – 3 Jan". */
  function formatDateRange({ from, to }: DateRange): string {
    if (from === to) {
      return formatDate(from, 'dayMonth');
    }
    return from.slice(0, 7) === to.slice(0, 7)
      ? `${formatDate(from, 'day')}–${formatDate(to, 'dayMonth')}`
      : `${formatDate(from, 'dayMonthShort')} – ${formatDate(to, 'dayMonthShort')}`;
  }

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const numberFormat = (numberFormats[fractionDigitCount] ??=
      new Intl.NumberFormat(locale.code, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }));
    return numberFormat.format(value);
  }

  /** Returns "2", "½" or "1½", and a decimal number for other fractions. */
  function formatQuantity(quantity: number): string {
    const wholePart = Math.floor(quantity);
    if (quantity - wholePart === 0.5) {
      return wholePart === 0 ? '½' : `${formatNumber(wholePart)}½`;
    }
    return formatNumber(quantity, quantity === wholePart ? 0 : 1);
  }

  /** Returns "75 min". */
  function formatMinutes(minutes: number): string {
    return t('minutes', { minutes });
  }

  /** Returns "6 h 10 min", "7 h" or "45 min". */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return formatMinutes(minutes);
    }
    return minutes === 0
      ? t('hours', { hours })
      : t('hoursMinutes', { hours, minutes });
  }

  /** Returns "A, B and C". */
  function formatList(items: readonly string[]): string {
    return items.length < 2
      ? items.join('')
      : t('list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  return {
    formatDate,
    formatDateRange,
    formatDuration,
    formatList,
    formatMinutes,
    formatNumber,
    formatQuantity,
    formatRelativeDate,
    formatWeekday,
  };
}
