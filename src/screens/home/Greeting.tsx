import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader';
import { getLocalSlot } from '../../domain/measurementSlot';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

export function Greeting() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const now = useAppSelector(selectLocalNow);
  // The greeting follows the time of day, not the user's measurement times.
  const { slot } = getLocalSlot(now, undefined);

  return (
    <TabHeader
      overline={formatDate(now.date, 'weekdayDayMonth')}
      title={t(`greeting.${slot === 'other' ? 'afternoon' : slot}`)}
    />
  );
}
