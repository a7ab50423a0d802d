import { useTranslation } from 'react-i18next';
import {
  EXTENSION_EFFICIENCY,
  MIN_WEEK_ENTRY_COUNT,
  MIN_WINDOW_MINUTES,
  TARGET_EFFICIENCY,
  type TherapyWeek,
} from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns a function that explains a completed week's effect on the window. */
export function useOutcomeText() {
  const { t } = useTranslation('sleepTherapy');
  const { formatDuration } = useFormatter();
  return (week: TherapyWeek) =>
    t(`outcome.${week.outcome}`, {
      minutes: Math.abs(week.nextWindowMinutes - week.windowMinutes),
      lower: TARGET_EFFICIENCY,
      upper: EXTENSION_EFFICIENCY,
      total: MIN_WEEK_ENTRY_COUNT,
      duration: formatDuration(MIN_WINDOW_MINUTES),
    });
}
