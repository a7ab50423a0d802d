import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { DEFAULT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  role?: 'radiogroup' | 'tablist';
  style?: StyleProp<ViewStyle>;
}

// Tabs are pinned above their content, so they must stay within two rows.
const TAB_MAX_FONT_SCALE = 1.4;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
  style,
}: SegmentedControlProps<Value>) {
  const { colors, isDark } = useTheme();
  // A shadow is invisible in the dark theme.
  const selectedShadow = isDark
    ? `0 0 0 1px ${colors.inputBorder}`
    : `0 1px 3px 1px ${colors.shadow}`;

  const segments = options.map(option => {
    const isSelected = option.value === value;
    const color = isSelected ? 'text' : 'textMuted';
    return (
      <Touchable
        key={option.value}
        {...(role === 'tablist'
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected })}
        aria-label={option.accessibilityLabel ?? option.label}
        hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
        onPress={() => onChange(option.value)}
        style={[
          styles.segment,
          role === 'tablist' && styles.tab,
          option.icon && styles.iconSegment,
          isSelected && {
            backgroundColor: colors.surface,
            boxShadow: selectedShadow,
          },
        ]}
      >
        {option.icon && <Icon name={option.icon} size={18} color={color} />}
        <Typography
          variant={option.icon ? 'badge' : 'captionStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={
            role === 'tablist' ? TAB_MAX_FONT_SCALE : DEFAULT_MAX_FONT_SCALE
          }
        >
          {option.label}
        </Typography>
      </Touchable>
    );
  });

  return (
    <View
      role={role}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {segments.length === 4 ? (
        // Pairs wrap as two and two, never as three and one.
        <>
          <View style={styles.pair}>{segments.slice(0, 2)}</View>
          <View style={styles.pair}>{segments.slice(2)}</View>
        </>
      ) : (
        segments
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: 14,
  },
  pair: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.input - 1,
  },
  tab: { paddingHorizontal: 6 },
  iconSegment: { minHeight: 48 },
});
