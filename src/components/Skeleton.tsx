import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SkeletonProps {
  height: number;
  borderRadius?: number;
}

const FADE_DURATION_MS = 700;

export function Skeleton({
  height,
  borderRadius = radius.input,
}: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.sequence(
        [0.45, 1].map(toValue =>
          Animated.timing(opacity, {
            toValue,
            duration: FADE_DURATION_MS,
            useNativeDriver: true,
          }),
        ),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.bar,
        { height, borderRadius, opacity, backgroundColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%' },
});
