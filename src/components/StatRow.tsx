import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { spacing } from '../theme/metrics';
import { Typography } from './Typography';

export interface Stat {
  label: string;
  value: string;
}

/** Up to three stats share a row, four form two rows, and at large text each has its own line. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const isNarrow = useIsNarrowLayout();
  const columnStyle = stats.length === 4 ? styles.halfColumn : styles.column;
  return (
    <View style={isNarrow ? styles.list : styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={isNarrow ? styles.line : columnStyle}
        >
          <Typography variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="heading" style={isNarrow && styles.lineValue}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  halfColumn: { flexGrow: 1, flexBasis: '40%' },
  list: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  lineValue: { flexShrink: 1, marginLeft: 'auto' },
});
