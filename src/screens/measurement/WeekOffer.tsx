import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CoachBubble } from '../../components/CoachBubble';
import { displayToast } from '../../components/toast';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';

/** Renders nothing while a protocol week is active. */
export function WeekOffer() {
  const { t } = useTranslation('measurement');
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const week = useAppSelector(selectLatestProtocolWeek);
  const { save, isSaving } = useSaveAction(async () => {
    const { startDate } = await dispatch(startProtocolWeek());
    const date = formatDate(startDate, 'dayMonth');
    displayToast({ message: t('weekOffer.started', { date }) });
  });

  return week?.status === 'active' ? null : (
    <CoachBubble hasAvatar text={t('weekOffer.text')}>
      <ActionButton
        compact
        variant="secondary"
        label={t('weekOffer.start')}
        loading={isSaving}
        onPress={() => save()}
      />
    </CoachBubble>
  );
}
