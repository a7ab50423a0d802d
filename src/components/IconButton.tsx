import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius, size } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'secondary' | 'primary' | 'plain';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: IconButtonVariant;
  disabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  secondary: 'text',
  primary: 'onPrimary',
  plain: 'textMuted',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  disabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={(size.minTouchTarget - size.iconTile) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'primary' && { backgroundColor: colors.primary },
        variant === 'secondary' && [
          styles.bordered,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  bordered: { borderWidth: 1 },
  disabled: { opacity: 0.4 },
});
