import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="veryHigh" />
      <Typography
        role="alert"
        variant="captionMedium"
        color="veryHigh"
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
