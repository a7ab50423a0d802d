import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../redux/hooks';
import { selectNextWeekOffer } from '../../redux/protocolWeek/protocolWeekSelectors';
import { useStartWeek } from '../protocolWeek/useStartWeek';

export function WeekOfferNotice() {
  const { t } = useTranslation('protocolWeek');
  const offer = useAppSelector(selectNextWeekOffer);
  const { startWeek } = useStartWeek();
  return offer?.isDue ? (
    <Notice
      kind="success"
      icon="calendar-week-outline"
      title={t('offer.title')}
      message={t(`offer.${offer.reason}`)}
      action={{ label: t('start'), onPress: startWeek }}
    />
  ) : null;
}
