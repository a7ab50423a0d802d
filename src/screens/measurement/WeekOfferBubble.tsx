import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CoachBubble } from '../../components/CoachBubble';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { useStartWeek } from '../protocolWeek/useStartWeek';

/** Renders nothing while a protocol week is active. */
export function WeekOfferBubble() {
  const { t } = useTranslation(['measurement', 'protocolWeek']);
  const week = useAppSelector(selectLatestProtocolWeek);
  const { startWeek, isSaving } = useStartWeek();

  return week?.status === 'active' ? null : (
    <CoachBubble hasAvatar text={t('weekOffer')}>
      <ActionButton
        compact
        variant="secondary"
        label={t('protocolWeek:start')}
        loading={isSaving}
        onPress={startWeek}
      />
    </CoachBubble>
  );
}
