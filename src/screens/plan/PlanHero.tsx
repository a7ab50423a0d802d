import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import type { GoalSummary } from '../../domain/goalProgress';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { spacing } from '../../theme/metrics';

/** The window width at 100% text from which the icon clears the longest title. */
const MIN_WIDTH_FOR_ICON = 390;

export function PlanHero({ summaries }: { summaries: GoalSummary[] }) {
  const { t } = useTranslation('plan');
  const { scaledWidth } = useScaledWindow();
  const onTrackCount = summaries.filter(({ week }) => week.isOnTrack).length;
  return (
    <HeroCard
      overline={t('hero.overline')}
      title={
        onTrackCount === 0
          ? t('hero.encouragement')
          : t('hero.title', { count: summaries.length, onTrackCount })
      }
    >
      {scaledWidth >= MIN_WIDTH_FOR_ICON && (
        <View style={styles.icon}>
          <Icon name="sprout-outline" size={40} color="onPrimaryContainer" />
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.lg,
    justifyContent: 'center',
  },
});
