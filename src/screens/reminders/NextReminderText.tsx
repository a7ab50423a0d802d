import { useTranslation } from 'react-i18next';
import { Typography } from '../../components/Typography';
import { addDays, toLocalDateTime } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTimeZone, selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

export function NextReminderText({ instant }: { instant: string | null }) {
  const { t } = useTranslation('reminders');
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  function formatText(): string {
    if (!instant) {
      return t('next.none');
    }
    const { date, time } = toLocalDateTime(new Date(instant), timeZone);
    if (date === today) {
      return t('next.today', { time });
    }
    return date === addDays(today, 1)
      ? t('next.tomorrow', { time })
      : t('next.onDate', { date: formatRelativeDate(date, today), time });
  }

  return (
    <Typography variant="caption" color="textMuted" align="center">
      {formatText()}
    </Typography>
  );
}
