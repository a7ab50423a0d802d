import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface HeroCardProps {
  overline?: string;
  title: string;
  titleVariant?: 'title' | 'display';
  children?: ReactNode;
}

export function HeroCard({
  overline,
  title,
  titleVariant = 'title',
  children,
}: HeroCardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View aria-hidden style={styles.wave}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 50"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 14C40-2 80 0 130 12s90 14 130 2 65-10 90-6v42H0Z"
            fill={colors.containerWave}
          />
        </Svg>
      </View>
      <View>
        {overline ? (
          <Typography variant="caption" color="onPrimaryContainerMuted">
            {overline}
          </Typography>
        ) : null}
        <Typography
          role="heading"
          variant={titleVariant}
          color="onPrimaryContainer"
        >
          {title}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 18,
    borderRadius: radius.cardLarge,
    overflow: 'hidden',
  },
  wave: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '30%' },
});
