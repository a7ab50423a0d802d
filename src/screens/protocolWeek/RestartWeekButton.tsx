import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { LocalDate } from '../../domain/localTime';
import {
  getProtocolWeekStartDate,
  type ProtocolWeekSummary,
} from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { useStartWeek } from './useStartWeek';

interface RestartWeekButtonProps {
  week: ProtocolWeekSummary;
  variant: 'secondary' | 'text';
  onRestarted?(startDate: LocalDate): void;
}

export function RestartWeekButton({
  week,
  variant,
  onRestarted,
}: RestartWeekButtonProps) {
  const { t } = useTranslation('protocolWeek');
  const { formatDate } = useFormatter();
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { startWeek, isSaving } = useStartWeek(newStartDate => {
    setIsSheetVisible(false);
    onRestarted?.(newStartDate);
  });
  const startDate = profile && getProtocolWeekStartDate(now, profile);

  if (!startDate || startDate <= week.range.from) {
    return null;
  }
  return (
    <>
      <ActionButton
        compact
        variant={variant}
        label={t('restart.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('restart.title')}
        message={t('restart.message', {
          date: formatDate(startDate, 'weekdayDayMonth'),
        })}
        confirmLabel={t('restart.confirm')}
        loading={isSaving}
        onConfirm={startWeek}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
