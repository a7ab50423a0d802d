import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      <View style={isNarrow && styles.largeTextIcon}>
        <Icon name="alert-circle-outline" size={18} color="veryHigh" />
      </View>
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
  largeTextIcon: { paddingTop: spacing.sm },
  message: { flex: 1 },
});
