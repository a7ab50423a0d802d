import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { CoachAvatar } from './CoachAvatar';
import { Typography } from './Typography';

interface CoachBubbleProps {
  text?: string;
  hasAvatar?: boolean;
  children?: ReactNode;
}

export function CoachBubble({
  text,
  hasAvatar = false,
  children,
}: CoachBubbleProps) {
  const { colors } = useTheme();
  // Large text needs the width of the avatar and of the indent.
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.row, !hasAvatar && !isNarrow && styles.indented]}>
      {hasAvatar && !isNarrow && <CoachAvatar size={36} />}
      <View
        style={[
          styles.bubble,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {text ? <Typography>{text}</Typography> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  indented: { paddingRight: '14%' },
  bubble: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: 18,
    borderBottomLeftRadius: 4,
  },
});
