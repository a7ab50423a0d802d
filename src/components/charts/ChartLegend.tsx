import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Typography } from '../Typography';

export interface LegendItem {
  label: string;
  tone: Tone;
  /** Shows a tinted rectangle instead of a dot. */
  isArea?: boolean;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.legend}>
      {items.map(({ label, tone, isArea }) => (
        <View key={label} style={styles.item}>
          <View
            style={
              isArea
                ? [styles.area, { backgroundColor: tones[tone].tint }]
                : [styles.dot, { backgroundColor: tones[tone].fill }]
            }
          />
          <Typography variant="caption" color="textMuted" style={styles.label}>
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
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  area: { width: 20, height: 14, borderRadius: 4 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
