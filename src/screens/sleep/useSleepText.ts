import { useTranslation } from 'react-i18next';
import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import type { SleepEntry } from '../../domain/records';
import {
  calculateSleepEfficiency,
  calculateSleepMinutes,
  getSleepClockTimes,
} from '../../domain/sleep';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectLastNightDate } from '../../redux/sleep/sleepSelectors';

/** Returns "Last night", the weekday within a week, else the date, with its year once a year has passed. */
export function useNightName(riseDate: LocalDate): string {
  const { t } = useTranslation('sleep');
  const { formatDate } = useFormatter();
  const lastNightDate = useAppSelector(selectLastNightDate);
  const ageDays = countDaysBetween(riseDate, lastNightDate);
  if (ageDays === 0) {
    return t('lastNight');
  }
  if (ageDays < 7) {
    return formatDate(riseDate, 'weekday');
  }
  return formatDate(riseDate, ageDays < 365 ? 'dayMonthShort' : 'medium');
}

/** Returns a function that maps an entry to the interpolation values of its texts. */
export function useSleepEntryValues() {
  const { formatDuration } = useFormatter();
  return (entry: SleepEntry) => ({
    ...getSleepClockTimes(entry),
    // A line breaks before the duration, not between its hours and minutes.
    duration: formatDuration(calculateSleepMinutes(entry)).replace(
      ' ',
      '\u00A0',
    ),
    percent: calculateSleepEfficiency(entry),
    rating: entry.rating,
  });
}
