import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { Typography } from '../Typography';
import { RangeSelector, type RangeDayCount } from './RangeSelector';

interface ChartCardProps {
  title: string;
  value: string;
  unit?: string;
  dayCount: RangeDayCount;
  onDayCountChange(dayCount: RangeDayCount): void;
  children: ReactNode;
}

export function ChartCard({
  title,
  value,
  unit,
  dayCount,
  onDayCountChange,
  children,
}: ChartCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <View accessible style={styles.figure}>
          <Typography variant="caption" color="textMuted">
            {title}
          </Typography>
          <View style={styles.value}>
            <Typography variant="display">{value}</Typography>
            {unit ? <Typography color="textMuted">{unit}</Typography> : null}
          </View>
        </View>
        <RangeSelector value={dayCount} onChange={onDayCountChange} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  // Takes a shared line's free space, so the selector grows only on its own line.
  figure: { flexGrow: 100, flexShrink: 1 },
});
