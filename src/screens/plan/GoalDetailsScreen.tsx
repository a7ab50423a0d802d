import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectGoalSummary } from '../../redux/goals/goalSelectors';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { StepsHint } from '../steps/StepsHint';
import { GoalActions } from './GoalActions';
import { getGoalAppearance } from './goalAppearance';
import { GoalDayList } from './GoalDayList';
import { GoalHistoryChart } from './GoalHistoryChart';
import { GoalLogButton } from './GoalLogButton';
import { MissingGoal } from './MissingGoal';
import { useGoalStatusChange } from './useGoalStatusChange';
import { useGoalText } from './useGoalText';

function StatusBadge({ summary: { goal, week } }: { summary: GoalSummary }) {
  const { t } = useTranslation('plan');
  if (goal.status !== 'active') {
    return <Badge tone="neutral" label={t(`status.${goal.status}`)} />;
  }
  return week.isOnTrack ? (
    <Badge
      tone="accent"
      icon="check"
      label={t(week.isAchieved ? 'status.achieved' : 'status.onTrack')}
    />
  ) : null;
}

function GoalDetails({ summary }: { summary: GoalSummary<KnownGoal> }) {
  const { t } = useTranslation('plan');
  const { formatProgress, formatTitle } = useGoalText();
  const { goal, week, periodValue } = summary;
  const changeStatus = useGoalStatusChange(goal);
  const isActive = goal.status === 'active';

  return (
    <Screen
      header={<ScreenHeader title={formatTitle(goal)} />}
      footer={
        isActive ? (
          <GoalLogButton summary={summary} />
        ) : (
          <ActionButton
            label={t('details.resume')}
            onPress={() => changeStatus('active')}
          />
        )
      }
    >
      <Card>
        <View style={styles.heading}>
          <Typography variant="heading" style={styles.progress}>
            {formatProgress(summary)}
          </Typography>
          <StatusBadge summary={summary} />
        </View>
        <ProgressBar
          progress={periodValue / goal.target}
          label={formatTitle(goal)}
          tone={getGoalAppearance(goal.kind).tone}
        />
        <Typography variant="caption" color="textMuted">
          {t(`kinds.${goal.kind}.description`)}
        </Typography>
        {isActive && goal.period === 'daily' && (
          <Typography variant="captionMedium">
            {t('details.week', {
              value: week.value,
              requiredValue: week.requiredValue,
            })}
          </Typography>
        )}
        {isActive && goal.kind === 'steps' && <StepsHint />}
      </Card>
      <GoalHistoryChart goal={goal} />
      <GoalDayList goal={goal} />
      <GoalActions goal={goal} />
    </Screen>
  );
}

export function GoalDetailsScreen({ route }: ScreenProps<'GoalDetails'>) {
  const summary = useAppSelector(state =>
    selectGoalSummary(state, route.params.goalId),
  );
  return summary ? <GoalDetails summary={summary} /> : <MissingGoal />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  progress: { flexShrink: 1 },
});
