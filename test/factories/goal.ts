import {
  createGoalDraft,
  GOAL_DEFINITIONS,
  type GoalKind,
  type KnownGoal,
} from '../../src/domain/goalCatalog';
import { createGoalProgressId } from '../../src/domain/goalIds';
import type { LocalDate } from '../../src/domain/localTime';
import type { Goal, GoalProgress } from '../../src/domain/records';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

export function buildGoal(
  kind: GoalKind,
  overrides: Partial<Omit<Goal, 'kind' | 'unit'>> = {},
): KnownGoal {
  const { target, unit } = GOAL_DEFINITIONS[kind];
  return {
    ...createGoalDraft(kind, target.initial),
    kind,
    unit,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGoalProgress(
  goal: Goal,
  date: LocalDate,
  value: number,
  {
    source = 'manual',
    target = goal.target,
  }: Partial<Pick<GoalProgress, 'source' | 'target'>> = {},
): GoalProgress {
  const createdAt = `${date}T05:00:00.000Z`;
  return {
    id: createGoalProgressId(goal.id, date, source),
    createdAt,
    updatedAt: createdAt,
    goalId: goal.id,
    date,
    value,
    source,
    target,
  };
}
