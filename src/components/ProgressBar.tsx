import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  progress: number;
  label: string;
  tone?: Tone;
  isOnTint?: boolean;
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  isOnTint = false,
}: ProgressBarProps) {
  const { colors, tones } = useTheme();
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[
        styles.bar,
        { backgroundColor: isOnTint ? colors.surface : colors.border },
      ]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${clampProgress(progress) * 100}%`,
            backgroundColor: tones[tone].color,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
