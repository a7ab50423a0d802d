import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { size, spacing } from '../../theme/metrics';

export interface ReadingStat {
  label: string;
  value: string;
  'aria-label'?: string;
  onPress?(): void;
}

function StatContent({ label, value, onPress }: ReadingStat) {
  const iconSize = useIsNarrowLayout() ? 22 : 14;
  return (
    <>
      <View style={styles.label}>
        <Typography
          variant="caption"
          color="textMuted"
          style={styles.labelText}
        >
          {label}
        </Typography>
        {onPress && (
          <Icon name="pencil-outline" size={iconSize} color="textMuted" />
        )}
      </View>
      <Typography variant="heading">{value}</Typography>
    </>
  );
}

/** Values side by side, or stacked at large text, in which those with `onPress` are edit buttons. */
export function ReadingStats({ stats }: { stats: ReadingStat[] }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {stats.map(stat =>
        stat.onPress ? (
          <Touchable
            key={stat.label}
            aria-label={stat['aria-label']}
            onPress={stat.onPress}
            style={styles.stat}
          >
            <StatContent {...stat} />
          </Touchable>
        ) : (
          <View key={stat.label} accessible style={styles.stat}>
            <StatContent {...stat} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  column: { gap: spacing.md },
  stat: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.minTouchTarget,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  labelText: { flexShrink: 1 },
});
