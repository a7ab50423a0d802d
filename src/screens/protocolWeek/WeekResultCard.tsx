import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { CategoryScale } from '../../components/bloodPressure/CategoryScale';
import { PressureValue } from '../../components/bloodPressure/PressureValue';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import { formatBloodPressure } from '../../domain/bloodPressure';
import {
  REQUIRED_SESSION_COUNT,
  SLOT_NAMES,
  type ProtocolWeekSummary,
} from '../../domain/protocolWeek';
import { calculateWeekChange } from '../../domain/protocolWeekReview';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectPreviousCompletedWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { spacing } from '../../theme/metrics';

function formatDifference(difference: number): string {
  if (difference === 0) {
    return '±0';
  }
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

export function WeekResultCard({ week }: { week: ProtocolWeekSummary }) {
  const { t } = useTranslation('protocolWeek');
  const { formatDateRange } = useFormatter();
  const previousWeek = useAppSelector(state =>
    selectPreviousCompletedWeek(state, week.range.from),
  );
  const range = formatDateRange(week.range);

  if (!week.average) {
    return (
      <Card>
        <Typography variant="label">{t('result.noAverage')}</Typography>
        <Typography color="textMuted">
          {t('result.noAverageReason', { range })}
        </Typography>
      </Card>
    );
  }

  const pressure = { sys: week.average.avgSys, dia: week.average.avgDia };
  const change = calculateWeekChange(week, previousWeek);
  const stats = SLOT_NAMES.map(slot => {
    const average = week.slotAverages[slot];
    return {
      label: t(`slot.${slot}`),
      value: average
        ? formatBloodPressure({ sys: average.avgSys, dia: average.avgDia })
        : '–',
    };
  });
  const changeStats = change
    ? [
        {
          label: t('result.change'),
          value: `${formatDifference(change.sys)}/${formatDifference(change.dia)}`,
        },
      ]
    : [];

  return (
    <Card>
      <View style={styles.header}>
        <Typography variant="caption" color="textMuted" style={styles.range}>
          {t('result.range', { range })}
        </Typography>
        <CategoryBadge {...pressure} />
      </View>
      <View style={styles.value}>
        <PressureValue {...pressure} align="left" />
        {week.status !== 'completed' && (
          <Typography variant="captionStrong" color="textMuted">
            {t('result.provisional', {
              sessionCount: week.validSessionCount,
              requiredCount: REQUIRED_SESSION_COUNT,
            })}
          </Typography>
        )}
      </View>
      <CategoryScale {...pressure} />
      <Divider />
      <StatRow stats={[...stats, ...changeStats]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  range: { flexShrink: 1 },
  value: { alignItems: 'flex-start', marginTop: -spacing.sm },
});
