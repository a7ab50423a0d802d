import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Typography } from '../Typography';

export interface LegendItem {
  label: string;
  tone: Tone;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.legend}>
      {items.map(({ label, tone }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.dot, { backgroundColor: tones[tone].fill }]} />
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
