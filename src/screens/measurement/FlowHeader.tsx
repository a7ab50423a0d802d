import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepProgress } from '../../components/StepProgress';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { size, spacing } from '../../theme/metrics';

const STAGES = [
  'preparation',
  'firstReading',
  'secondReading',
  'result',
] as const;

interface FlowHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, the header has no progress bar. */
  stage?: (typeof STAGES)[number];
  navigationIcon?: 'back' | 'close';
  isSaved?: boolean;
}

function SavedBadge() {
  const { t } = useTranslation('measurement');
  const isNarrow = useIsNarrowLayout();
  return isNarrow ? (
    <View accessible role="img" aria-label={t('saved')}>
      <IconTile isRound icon="check" size={36} />
    </View>
  ) : (
    <Badge icon="check" label={t('saved')} />
  );
}

export function FlowHeader({
  title,
  subtitle,
  stage,
  navigationIcon = 'close',
  isSaved = false,
}: FlowHeaderProps) {
  return (
    <View>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        navigationIcon={navigationIcon}
        trailing={isSaved && <SavedBadge />}
      />
      {stage && (
        <View style={styles.progress}>
          <StepProgress
            step={STAGES.indexOf(stage) + 1}
            stepCount={STAGES.length}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
