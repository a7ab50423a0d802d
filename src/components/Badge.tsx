import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const ICON_SIZE = 15;
const MAX_ICON_SIZE = 22;

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const iconSize = Math.min(ICON_SIZE * fontScale, MAX_ICON_SIZE);
  const { color } = TONE_COLOR_NAMES[tone];
  return (
    // The outer row keeps the pill at its own width in a stretching column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Typography variant="badge" color={color} style={styles.label}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
