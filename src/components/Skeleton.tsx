import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { RowGroup } from './RowGroup';

const FADE_DURATION_MS = 700;

function SkeletonRow() {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.border };
  return (
    <View style={styles.row}>
      <View style={[styles.tile, fill]} />
      <View style={styles.texts}>
        <View style={[styles.title, fill]} />
        <View style={[styles.subtitle, fill]} />
      </View>
    </View>
  );
}

/** Takes the place of list rows that are loading. */
export function Skeleton() {
  const { t } = useTranslation('common');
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
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ opacity }}
    >
      <RowGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.iconTile,
  },
  texts: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 14, borderRadius: radius.pill },
  subtitle: { width: '70%', height: 10, borderRadius: radius.pill },
});
