import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { LocalDate } from '../../domain/localTime';
import { REQUIRED_SESSION_COUNT } from '../../domain/protocolWeek';
import { getWeekOutlook } from '../../domain/protocolWeekReview';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { RestartWeekButton } from './RestartWeekButton';

interface WeekOutlookNoticeProps {
  onRestarted?(startDate: LocalDate): void;
}

/** Renders nothing unless the active week is at risk or cannot complete. */
export function WeekOutlookNotice({ onRestarted }: WeekOutlookNoticeProps) {
  const { t } = useTranslation('protocolWeek');
  const week = useAppSelector(selectLatestProtocolWeek);
  if (week?.status !== 'active') {
    return null;
  }
  const outlook = getWeekOutlook(week);
  if (outlook === 'onTrack') {
    return null;
  }
  return (
    <Notice
      kind="warning"
      title={t(`outlook.${outlook}.title`)}
      message={t(`outlook.${outlook}.message`, {
        requiredCount: REQUIRED_SESSION_COUNT,
      })}
    >
      {outlook === 'unreachable' && (
        <RestartWeekButton
          week={week}
          variant="secondary"
          onRestarted={onRestarted}
        />
      )}
    </Notice>
  );
}
