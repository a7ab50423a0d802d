import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { WeekProgressDots } from '../../components/WeekProgressDots';
import { isDateInRange } from '../../domain/localTime';
import { useAppSelector } from '../../redux/hooks';
import { selectFlowSession } from '../../redux/measurement/measurementSelectors';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { spacing } from '../../theme/metrics';

/** Renders nothing unless the flow's session lies in a protocol week. */
export function WeekProgressCard() {
  const { t } = useTranslation('measurement');
  const session = useAppSelector(selectFlowSession);
  const week = useAppSelector(selectLatestProtocolWeek);
  if (!session || !week || !isDateInRange(session.date, week.range)) {
    return null;
  }
  return (
    <Card>
      <View style={styles.titles}>
        <Typography role="heading" variant="label" style={styles.title}>
          {t('result.week')}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('result.weekCount', {
            sessionCount: week.validSessionCount,
            slotCount: week.slots.length,
          })}
        </Typography>
      </View>
      <WeekProgressDots slots={week.slots} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xxl,
  },
  title: { flexShrink: 1 },
});
