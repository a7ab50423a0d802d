import { StyleSheet, View } from 'react-native';
import { CoachAvatar } from '../../components/CoachAvatar';
import { Typography } from '../../components/Typography';
import { spacing } from '../../theme/metrics';

/** The coach's line on a step that has no height left for a bubble. */
export function CoachHint({ text }: { text: string }) {
  return (
    <View style={styles.row}>
      <CoachAvatar size={32} />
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
