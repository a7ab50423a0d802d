import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import type { TherapyWeek } from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { useOutcomeText } from './useOutcomeText';

/**
 * Lists `weeks` newest first. The newest has no successor, so it shows no outcome.
 * Consecutive weeks with the same outcome explain it once.
 */
export function WindowHistory({ weeks }: { weeks: readonly TherapyWeek[] }) {
  const { t } = useTranslation('sleepTherapy');
  const { formatDuration } = useFormatter();
  const describeOutcome = useOutcomeText();
  const isNarrow = useIsNarrowLayout();
  const rows = [...weeks].reverse().map((week, index) => ({
    week,
    outcome: index === 0 ? null : describeOutcome(week),
  }));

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
    ].join(isNarrow ? '\n' : ' · ');
  }

  return (
    <>
      <SectionHeading title={t('history.title')} />
      <RowGroup>
        {rows.map(({ week, outcome }, index) => (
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
            {outcome && outcome !== rows[index - 1]?.outcome && (
              <Typography variant="caption" color="textMuted">
                {outcome}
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
