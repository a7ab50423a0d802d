import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps {
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  tone?: Tone;
  hasTintedCenter?: boolean;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 64,
  strokeWidth = 7,
  tone = 'accent',
  hasTintedCenter = false,
  children,
}: ProgressRingProps) {
  const { colors, tones } = useTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ringProps = {
    cx: center,
    cy: center,
    r: ringRadius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          {hasTintedCenter && (
            <Circle
              cx={center}
              cy={center}
              r={ringRadius - strokeWidth * 1.6}
              fill={tones[tone].tint}
            />
          )}
          <Circle {...ringProps} stroke={colors.surfaceMuted} />
          {progress > 0 && (
            <Circle
              {...ringProps}
              stroke={tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[
                circumference * clampProgress(progress),
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
