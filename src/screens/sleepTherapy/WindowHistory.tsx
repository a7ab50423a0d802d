import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import type { TherapyWeek } from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/metrics';
import { useOutcomeText } from './useOutcomeText';

/** Lists `weeks` newest first. The last one has no successor, so it shows no outcome. */
export function WindowHistory({ weeks }: { weeks: readonly TherapyWeek[] }) {
  const { t } = useTranslation('sleepTherapy');
  const { formatDuration } = useFormatter();
  const describeOutcome = useOutcomeText();

  function describeWeek({
    windowMinutes,
    entryCount,
    efficiency,
  }: TherapyWeek) {
    return [
      formatDuration(windowMinutes),
      t('history.nights', { count: entryCount }),
      ...(efficiency === null
        ? []
        : [t('history.efficiency', { value: efficiency })]),
    ].join(' · ');
  }

  return (
    <>
      <SectionHeading title={t('history.title')} />
      <RowGroup>
        {[...weeks].reverse().map((week, index) => (
          <View key={week.weekNumber} accessible style={styles.week}>
            <View style={styles.heading}>
              <Typography variant="label">
                {t('history.week', { week: week.weekNumber })}
              </Typography>
              <Typography variant="label">
                {t('window.range', { ...week.window })}
              </Typography>
            </View>
            <Typography variant="captionMedium">
              {describeWeek(week)}
            </Typography>
            {index > 0 && (
              <Typography variant="caption" color="textMuted">
                {describeOutcome(week)}
              </Typography>
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
