import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Typography } from './Typography';

export interface Stat {
  label: string;
  value: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
          <Typography variant="heading">{value}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
