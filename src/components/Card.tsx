import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  large?: boolean;
  onPress?(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  large = false,
  onPress,
  'aria-label': accessibilityLabel,
  style,
  children,
}: CardProps) {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    large && styles.large,
    tone
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint }
      : {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 1px 2px ${colors.shadow}`,
        },
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  large: { padding: spacing.xl, borderRadius: radius.cardLarge },
});
