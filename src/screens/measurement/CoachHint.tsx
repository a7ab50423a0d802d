import { StyleSheet, View } from 'react-native';
import { CoachAvatar } from '../../components/CoachAvatar';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

/** The coach's line on a step that has no height left for a bubble. */
export function CoachHint({ text }: { text: string }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {!isNarrow && <CoachAvatar size={32} />}
      <Typography variant="captionMedium" color="textMuted" style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
