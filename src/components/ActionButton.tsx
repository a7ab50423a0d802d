import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import type { ColorName } from '../theme/colors';
import { radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type ActionButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'onContainer';

interface ActionButtonProps extends Action {
  variant?: ActionButtonVariant;
  compact?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ActionButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'surface', border: 'border' },
  text: { content: 'accent' },
  danger: { content: 'onPrimary', background: 'veryHigh' },
  onContainer: {
    content: 'onContainerButtonText',
    background: 'onPrimaryContainer',
  },
};

function getButtonColors(
  variant: ActionButtonVariant,
  disabled: boolean,
): ButtonColors {
  if (!disabled) {
    return VARIANT_COLORS[variant];
  }
  return {
    content: 'textMuted',
    background: variant === 'text' ? undefined : 'surfaceMuted',
  };
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ActionButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = getButtonColors(variant, disabled);
  // The icon is decoration; large text needs its width.
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (compact || variant === 'text') && styles.compact,
        background && { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !loading && !isNarrow && (
        <Icon name={icon} size={22} color={content} />
      )}
      <Typography
        variant="label"
        color={content}
        align="center"
        style={compact ? styles.compactLabel : styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.minTouchTarget, borderRadius: 14 },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1, fontSize: 17 },
  compactLabel: { flexShrink: 1, fontSize: 15 },
});
