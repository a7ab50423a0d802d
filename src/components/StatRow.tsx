import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Typography } from './Typography';

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
  align?: 'left' | 'center';
}

export function StatRow({ stats, align = 'left' }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Typography variant="caption" color="textMuted" align={align}>
            {label}
          </Typography>
          <Typography variant="heading" align={align}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
