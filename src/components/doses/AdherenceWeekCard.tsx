import { StyleSheet, View } from 'react-native';
import {
  isAdherenceOnTarget,
  summarizeAdherence,
  summarizeAdherenceByDay,
  type DoseCounts,
} from '../../domain/adherence';
import type { Dose, DoseStatus } from '../../domain/doses';
import type { DateRange } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ProgressRing } from '../ProgressRing';
import { Typography } from '../Typography';
import { STATUS_APPEARANCES } from './statusAppearances';
import { useAdherenceText } from './useAdherenceText';

interface AdherenceWeekCardProps {
  title: string;
  week: DateRange;
  doses: readonly Dose[];
}

// The ring and the seven columns have fixed widths.
const MAX_FONT_SCALE = 1.2;

function getDayStatus({
  takenCount,
  skippedCount,
  missedCount,
}: DoseCounts): DoseStatus {
  if (missedCount > 0) {
    return 'missed';
  }
  if (skippedCount > 0) {
    return 'skipped';
  }
  return takenCount > 0 ? 'taken' : 'pending';
}

export function AdherenceWeekCard({
  title,
  week,
  doses,
}: AdherenceWeekCardProps) {
  const { formatDate } = useFormatter();
  const { formatCounts, formatPercent } = useAdherenceText();
  const isNarrow = useIsNarrowLayout();
  const summary = summarizeAdherence(doses, week);
  const percent = summary.percent ?? 0;

  return (
    <Card>
      <View style={isNarrow ? styles.stackedHeader : styles.header}>
        <View aria-hidden={summary.percent === null}>
          <ProgressRing
            label={title}
            progress={percent / 100}
            size={68}
            tone={isAdherenceOnTarget(percent) ? 'normal' : 'elevated'}
          >
            <Typography variant="label" maxFontSizeMultiplier={1}>
              {formatPercent(summary.percent)}
            </Typography>
          </ProgressRing>
        </View>
        <View accessible style={!isNarrow && styles.texts}>
          <Typography variant="label">{title}</Typography>
          <Typography variant="caption" color="textMuted">
            {formatCounts(summary)}
          </Typography>
        </View>
      </View>
      <View style={styles.days}>
        {summarizeAdherenceByDay(doses, week).map(day => (
          <View
            key={day.range.from}
            accessible
            role="img"
            aria-label={`${formatDate(day.range.from, 'weekday')}: ${formatCounts(day)}`}
            style={styles.day}
          >
            <IconTile
              isRound
              size={32}
              {...STATUS_APPEARANCES[getDayStatus(day)]}
            />
            <Typography
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(day.range.from, 'weekdayShort')}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
