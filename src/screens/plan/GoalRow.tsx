import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import { getGoalAppearance } from './goalAppearance';
import { GoalLogButton } from './GoalLogButton';
import { useGoalText } from './useGoalText';

interface GoalRowProps {
  summary: GoalSummary<KnownGoal>;
  /** Replaces the log button with a check mark. */
  isChecked?: boolean;
}

export function GoalRow({ summary, isChecked = false }: GoalRowProps) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { formatProgress, formatTitle } = useGoalText();
  const { goal } = summary;
  const rowProps = {
    ...getGoalAppearance(goal.kind),
    title: formatTitle(goal),
    subtitle: formatProgress(summary),
    onPress: () => navigation.navigate('GoalDetails', { goalId: goal.id }),
  };

  if (goal.status !== 'active') {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        subtitle={t(`status.${goal.status}`)}
      />
    );
  }
  return isChecked ? (
    <ListRow {...rowProps} isCompleted />
  ) : (
    <ListRow
      {...rowProps}
      control={<GoalLogButton compact summary={summary} />}
    />
  );
}
