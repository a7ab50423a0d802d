import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import { spacing } from '../../theme/metrics';
import { StepsHint } from '../steps/StepsHint';
import { getGoalAppearance } from './goalAppearance';
import { GoalRow } from './GoalRow';
import { useGoalText } from './useGoalText';

export function GoalCard({ summary }: { summary: GoalSummary<KnownGoal> }) {
  const { formatTitle } = useGoalText();
  const { goal, periodValue } = summary;
  return (
    <Card style={styles.card}>
      <View>
        <GoalRow summary={summary} />
        <ProgressBar
          progress={periodValue / goal.target}
          label={formatTitle(goal)}
          tone={getGoalAppearance(goal.kind).tone}
        />
      </View>
      {goal.kind === 'steps' && <StepsHint />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
