import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectGoalWeekResult } from '../../redux/coach/facts/goalFacts';
import { selectGoals } from '../../redux/goals/goalSelectors';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { getGoalAppearance } from '../plan/goalAppearance';
import { useGoalText } from '../plan/useGoalText';

/** `reference` is `goalId/weekStartDate`. */
export function GoalWeekMessage({ reference }: { reference: string }) {
  const { t } = useTranslation(['coach', 'plan']);
  const { formatTitle } = useGoalText();
  const isNarrow = useIsNarrowLayout();
  const [goalId, weekStartDate] = reference.split('/');
  const result = useAppSelector(state => {
    const goal = selectGoals(state).find(({ id }) => id === goalId);
    if (!goal || !weekStartDate) {
      return undefined;
    }
    const { value, requiredValue, days } = selectGoalWeekResult(
      state,
      goal,
      weekStartDate,
    );
    const target = days.filter(day => day.source).at(-1)?.target ?? goal.target;
    return { goal, value, requiredValue, target };
  }, shallowEqual);
  if (!result) {
    return null;
  }

  const { goal, value, requiredValue, target } = result;
  const { icon, tone } = getGoalAppearance(goal.kind);
  const summary =
    goal.period === 'daily'
      ? t('goalDays', { value, requiredValue })
      : t(`plan:fraction.${goal.unit}`, { count: requiredValue, value });
  return (
    <Card>
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Typography variant="label">
            {formatTitle({ ...goal, target })}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {summary}
          </Typography>
        </View>
      </View>
      <ProgressBar
        progress={value / requiredValue}
        label={summary}
        tone={tone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
