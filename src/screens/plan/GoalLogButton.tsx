import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { GOAL_UNITS, type KnownGoal } from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import type { LocalDate } from '../../domain/localTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectAreStepsAutomatic } from '../../redux/steps/stepsSelectors';
import { ProgressEntrySheet } from './ProgressEntrySheet';
import { useGoalLogging } from './useGoalLogging';
import { useGoalText } from './useGoalText';

interface GoalLogButtonProps {
  summary: GoalSummary<KnownGoal>;
  /** True in a row, false as a screen's main action. */
  compact?: boolean;
}

function StepEntryButton({ summary, compact }: GoalLogButtonProps) {
  const { t } = useTranslation('plan');
  const today = useAppSelector(selectToday);
  const areStepsAutomatic = useAppSelector(selectAreStepsAutomatic);
  const [entryDate, setEntryDate] = useState<LocalDate | null>(null);
  const isCompactLayout = useIsCompactLayout();
  const action = {
    label: t('log.enterSteps'),
    onPress: () => setEntryDate(today),
  };

  function renderButton() {
    if (!compact) {
      return <ActionButton {...action} />;
    }
    return isCompactLayout ? (
      <IconButton {...action} icon="pencil-outline" />
    ) : (
      <ActionButton
        compact
        variant="secondary"
        label={t('log.enter')}
        aria-label={action.label}
        onPress={action.onPress}
      />
    );
  }

  return (
    <>
      {!areStepsAutomatic && renderButton()}
      {entryDate && (
        <ProgressEntrySheet
          goal={summary.goal}
          date={entryDate}
          onClose={() => setEntryDate(null)}
        />
      )}
    </>
  );
}

interface LogAction {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function GoalLogButton({ summary, compact }: GoalLogButtonProps) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { goal, todayValue } = summary;
  const { formatAmount, formatTitle } = useGoalText();
  const { logProgress } = useGoalLogging(goal);

  function getLogAction(): LogAction {
    if (goal.kind === 'breathing') {
      return {
        icon: 'play',
        label: t('log.breathe'),
        onPress: () => navigation.navigate('Breathing'),
      };
    }
    const { increment, dailyMaximum } = GOAL_UNITS[goal.unit];
    const isAtMaximum = todayValue >= dailyMaximum;
    const addLabel =
      goal.unit === 'days'
        ? t('log.today')
        : t('log.add', { amount: formatAmount(goal.unit, increment) });
    return {
      icon: isAtMaximum ? 'check' : 'plus',
      label: isAtMaximum ? t('log.done') : addLabel,
      disabled: isAtMaximum,
      onPress: () => logProgress(),
    };
  }

  if (goal.kind === 'steps') {
    return <StepEntryButton summary={summary} compact={compact} />;
  }
  const action = getLogAction();
  return compact ? (
    <IconButton
      {...action}
      label={t('log.label', { action: action.label, title: formatTitle(goal) })}
    />
  ) : (
    <ActionButton {...action} />
  );
}
