import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BloodPressureSummary } from '../../components/bloodPressure/BloodPressureSummary';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import type { LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';

export function WeekListItem({ startDate }: { startDate: LocalDate }) {
  const { t } = useTranslation('protocolWeek');
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const week = useAppSelector(state => selectProtocolWeek(state, startDate));
  if (!week) {
    return null;
  }
  const title = `${formatDateRange(week.range)} ${week.range.to.slice(0, 4)}`;
  const progress = t(`progress.${week.status}`, {
    sessionCount: week.validSessionCount,
    slotCount: week.slots.length,
  });

  return (
    <Card
      onPress={() => navigation.navigate('ProtocolWeekDetails', { startDate })}
    >
      {week.average ? (
        <BloodPressureSummary
          title={
            week.status === 'completed'
              ? title
              : t('list.provisional', { title })
          }
          average={week.average}
          detail={progress}
        />
      ) : (
        <>
          <Typography variant="caption" color="textMuted">
            {title}
          </Typography>
          <Typography variant="label">{progress}</Typography>
        </>
      )}
    </Card>
  );
}
