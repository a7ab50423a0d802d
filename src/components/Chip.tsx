import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Action {
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  'aria-label': accessibilityLabel = label,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...(role === 'button'
        ? { 'aria-selected': selected || undefined }
        : { 'aria-checked': selected })}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Typography
        variant="label"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: size.minTouchTarget / 2,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
