import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/metrics';

export const diaryStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
