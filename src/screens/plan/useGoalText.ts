import { useTranslation } from 'react-i18next';
import {
  GOAL_DEFINITIONS,
  type GoalKind,
  type GoalUnit,
  type KnownGoal,
} from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import { useFormatter } from '../../hooks/useFormatter';

export function useGoalText() {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatter();

  /** Returns "3 portions". */
  function formatAmount(unit: GoalUnit, count: number): string {
    return t(`amount.${unit}`, { count, value: formatNumber(count) });
  }

  function formatTitle({ kind, target }: KnownGoal): string {
    return kind === 'steps'
      ? t('stepTitle', { value: formatNumber(target) })
      : t(`kinds.${kind}.title`);
  }

  /** Returns "At least 5 portions a day". */
  function formatTarget(kind: GoalKind, target: number): string {
    const { period, unit } = GOAL_DEFINITIONS[kind];
    return t(`target.${period}`, { amount: formatAmount(unit, target) });
  }

  /** Returns "3 of 5 portions today", or "6 portions today" above the target. */
  function formatProgress({
    goal,
    periodValue,
  }: GoalSummary<KnownGoal>): string {
    const amount =
      periodValue > goal.target
        ? formatAmount(goal.unit, periodValue)
        : t(`fraction.${goal.unit}`, {
            count: goal.target,
            value: formatNumber(periodValue),
          });
    return t(`progress.${goal.period}`, { amount });
  }

  return { formatAmount, formatProgress, formatTarget, formatTitle };
}
