import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { CoachBubble } from '../../components/CoachBubble';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const DURATION_MS = 700;
/** The share of `DURATION_MS` after which the dots give way to the message. */
const FADE_START = 0.75;
const DOT_PEAKS = [0.2, 0.38, 0.56];

interface TypingIndicatorProps {
  /** Read once, on mount. */
  isAnimated: boolean;
  hasDots: boolean;
  children: ReactNode;
}

/**
 * Shows typing dots, then fades `children` in. They are laid out from the
 * start, so the list never jumps and neither input nor a screen reader waits.
 */
export function TypingIndicator({
  isAnimated,
  hasDots,
  children,
}: TypingIndicatorProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isAnimatedOnMount] = useState(isAnimated);
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (!isAnimatedOnMount) {
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isAnimatedOnMount, isMotionReduced, progress]);

  const interpolate = (inputRange: number[], outputRange: number[]) =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });

  return (
    <View>
      <Animated.View style={{ opacity: interpolate([FADE_START, 1], [0, 1]) }}>
        {children}
      </Animated.View>
      {isAnimatedOnMount && hasDots && (
        <Animated.View
          aria-hidden
          style={[
            styles.overlay,
            { opacity: interpolate([FADE_START, 1], [1, 0]) },
          ]}
        >
          <CoachBubble>
            <View style={styles.dots}>
              {DOT_PEAKS.map(peak => (
                <Animated.View
                  key={peak}
                  style={[
                    styles.dot,
                    {
                      backgroundColor: colors.textMuted,
                      opacity: interpolate(
                        [peak - 0.2, peak, peak + 0.2],
                        [0.35, 1, 0.35],
                      ),
                    },
                  ]}
                />
              ))}
            </View>
          </CoachBubble>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  dots: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
