import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

const PHASES = {
  inhale: { durationSeconds: 4, scale: 1 },
  exhale: { durationSeconds: 6, scale: 0.72 },
} as const;
const CYCLE_SECONDS =
  PHASES.inhale.durationSeconds + PHASES.exhale.durationSeconds;
/** Cycle 0 would interrupt the screen's own announcement; three cycles set the rhythm. */
const ANNOUNCED_CYCLE_INDEXES = [1, 2, 3];

interface BreathingGuideProps {
  /** From the caller's clock, so the rhythm survives time in the background. */
  elapsedSeconds: number;
  size: number;
  /** Shown above the name of the phase. */
  children?: ReactNode;
}

/** A disc that paces six breaths a minute. With reduced motion, only its text changes. */
export function BreathingGuide({
  elapsedSeconds,
  size,
  children,
}: BreathingGuideProps) {
  const { t } = useTranslation('measurement');
  const { tones } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(PHASES.exhale.scale));
  const phase =
    elapsedSeconds % CYCLE_SECONDS < PHASES.inhale.durationSeconds
      ? 'inhale'
      : 'exhale';
  const label = t(`breathing.${phase}`);
  const cycleIndex = Math.floor(elapsedSeconds / CYCLE_SECONDS);
  useAnnouncement(ANNOUNCED_CYCLE_INDEXES.includes(cycleIndex) ? label : null);

  useEffect(() => {
    if (isMotionReduced) {
      scale.setValue(1);
      return;
    }
    const animation = Animated.timing(scale, {
      toValue: PHASES[phase].scale,
      duration: PHASES[phase].durationSeconds * 1000,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase, scale]);

  return (
    <View style={[styles.guide, { width: size, height: size }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.disc,
          { backgroundColor: tones.accent.tint, transform: [{ scale }] },
        ]}
      />
      {children}
      <Typography variant="label" color="accent" maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.pill },
});
