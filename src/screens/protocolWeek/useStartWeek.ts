import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import type { LocalDate } from '../../domain/localTime';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';

export function useStartWeek(onStarted?: (startDate: LocalDate) => void) {
  const { t } = useTranslation('protocolWeek');
  const dispatch = useAppDispatch();
  const { save, isSaving } = useSaveAction(async () => {
    const { startDate } = await dispatch(startProtocolWeek());
    displayToast({ message: t('started') });
    onStarted?.(startDate);
  });
  return { startWeek: () => save(), isSaving };
}
