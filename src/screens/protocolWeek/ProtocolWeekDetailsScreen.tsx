import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { WeekProgressDots } from '../../components/WeekProgressDots';
import { listDates, type LocalDate } from '../../domain/localTime';
import { REQUIRED_SESSION_COUNT } from '../../domain/protocolWeek';
import { getWeekOutlook } from '../../domain/protocolWeekReview';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { RestartWeekButton } from './RestartWeekButton';
import { WeekAdviceCard } from './WeekAdviceCard';
import { WeekDaySection } from './WeekDaySection';
import { WeekOutlookNotice } from './WeekOutlookNotice';
import { WeekResultCard } from './WeekResultCard';

export function ProtocolWeekDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ProtocolWeekDetails'>) {
  const { t } = useTranslation('protocolWeek');
  const { formatDateRange } = useFormatter();
  const week = useAppSelector(state =>
    selectProtocolWeek(state, route.params.startDate),
  );
  const header = (
    <ScreenHeader
      title={t('details.title')}
      subtitle={week && formatDateRange(week.range)}
    />
  );

  if (!week) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<EmptyDiaryIllustration />}
          title={t('details.notFound')}
          action={{
            label: t('list.open'),
            onPress: () => navigation.replace('ProtocolWeekList'),
          }}
        />
      </Screen>
    );
  }

  const isActive = week.status === 'active';
  const openWeek = (startDate: LocalDate) =>
    navigation.replace('ProtocolWeekDetails', { startDate });

  return (
    <Screen header={header}>
      <Card>
        <Typography role="heading" variant="heading">
          {t(`progress.${week.status}`, {
            sessionCount: week.validSessionCount,
            slotCount: week.slots.length,
          })}
        </Typography>
        <WeekProgressDots slots={week.slots} />
        <Typography variant="caption" color="textMuted">
          {t('details.rule', { requiredCount: REQUIRED_SESSION_COUNT })}
        </Typography>
      </Card>
      {isActive && <WeekOutlookNotice onRestarted={openWeek} />}
      {(week.average || !isActive) && <WeekResultCard week={week} />}
      <WeekAdviceCard week={week} />
      {listDates(week.range).map(date => (
        <WeekDaySection key={date} date={date} week={week} />
      ))}
      {isActive && getWeekOutlook(week) !== 'unreachable' && (
        <RestartWeekButton week={week} variant="text" onRestarted={openWeek} />
      )}
    </Screen>
  );
}
