import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import type { LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';

export function useStartWeek(onStarted?: (startDate: LocalDate) => void) {
  const { t } = useTranslation('protocolWeek');
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const { save, isSaving } = useSaveAction(async () => {
    const { startDate } = await dispatch(startProtocolWeek());
    const date = formatDate(startDate, 'dayMonth');
    displayToast({ message: t('started', { date }) });
    onStarted?.(startDate);
  });
  return { startWeek: () => save(), isSaving };
}
