import { StyleSheet, View } from 'react-native';
import { STEP_GOAL_ID } from '../../domain/goalIds';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectGoalSummary } from '../../redux/goals/goalSelectors';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { LastReadingCard } from './LastReadingCard';
import { StepsTile } from './StepsTile';

export function SummaryTiles() {
  const isNarrow = useIsNarrowLayout();
  const stepSummary = useAppSelector(state =>
    selectGoalSummary(state, STEP_GOAL_ID),
  );
  const tileStyle = !isNarrow && styles.tile;
  return (
    <View style={[styles.tiles, !isNarrow && styles.row]}>
      <LastReadingCard style={[styles.content, tileStyle]} />
      {stepSummary?.goal.status === 'active' && (
        <StepsTile summary={stepSummary} style={[styles.content, tileStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  content: { gap: spacing.xs, padding: 14 },
});
