import { createGoalId } from './goalIds';
import type { Goal, GoalArea, GoalPeriod, RecordDraft } from './records';

/** `increment` is what one tap adds; `dailyMaximum` is the largest accepted entry. */
export const GOAL_UNITS = {
  steps: { increment: 500, dailyMaximum: 100_000 },
  minutes: { increment: 10, dailyMaximum: 720 },
  portions: { increment: 1, dailyMaximum: 20 },
  times: { increment: 1, dailyMaximum: 20 },
  days: { increment: 1, dailyMaximum: 1 },
} as const;

export type GoalUnit = keyof typeof GOAL_UNITS;

export interface GoalDefinition {
  area: GoalArea;
  period: GoalPeriod;
  unit: GoalUnit;
  target: { initial: number; min: number; max: number; step: number };
}

function defineWeeklyDays(
  area: GoalArea,
  initial: number,
  max = 7,
): GoalDefinition {
  const target = { initial, min: 1, max, step: 1 };
  return { area, period: 'weekly', unit: 'days', target };
}

/** Every target is a minimum. The keys are stored as `Goal.kind`; their order breaks ties between suggestions. */
export const GOAL_DEFINITIONS = {
  steps: {
    area: 'exercise',
    period: 'daily',
    unit: 'steps',
    target: { initial: 8000, min: 1000, max: 15_000, step: 500 },
  },
  fruitVegetables: {
    area: 'nutrition',
    period: 'daily',
    unit: 'portions',
    target: { initial: 5, min: 1, max: 8, step: 1 },
  },
  lowSalt: defineWeeklyDays('nutrition', 5),
  breathing: {
    area: 'relaxation',
    period: 'weekly',
    unit: 'times',
    target: { initial: 4, min: 1, max: 14, step: 1 },
  },
  activeMinutes: {
    area: 'exercise',
    period: 'weekly',
    unit: 'minutes',
    target: { initial: 150, min: 30, max: 300, step: 30 },
  },
  alcoholFree: defineWeeklyDays('nutrition', 5),
  walk: {
    area: 'exercise',
    period: 'daily',
    unit: 'minutes',
    target: { initial: 20, min: 10, max: 60, step: 10 },
  },
  homeCooking: defineWeeklyDays('nutrition', 4),
  strength: defineWeeklyDays('exercise', 2, 4),
  outdoors: defineWeeklyDays('relaxation', 3),
  wholeGrains: {
    area: 'nutrition',
    period: 'daily',
    unit: 'portions',
    target: { initial: 2, min: 1, max: 4, step: 1 },
  },
  screenFreeEvening: defineWeeklyDays('relaxation', 4),
  unsweetenedDrinks: defineWeeklyDays('nutrition', 5),
  walkAfterMeal: {
    area: 'exercise',
    period: 'daily',
    unit: 'times',
    target: { initial: 1, min: 1, max: 3, step: 1 },
  },
  balance: defineWeeklyDays('exercise', 3),
} satisfies Record<string, GoalDefinition>;

export type GoalKind = keyof typeof GOAL_DEFINITIONS;

export const GOAL_KINDS = Object.keys(GOAL_DEFINITIONS) as GoalKind[];

export const GOAL_AREAS = ['exercise', 'nutrition', 'relaxation'] as const;

export type KnownGoal = Goal & { kind: GoalKind; unit: GoalUnit };

/** A newer app version on another phone can sync kinds that this one lacks. */
export function isKnownGoal(goal: Goal): goal is KnownGoal {
  return goal.kind in GOAL_DEFINITIONS && goal.unit in GOAL_UNITS;
}

const LOWER_STEP_TARGET = { minimumAge: 60, target: 6000 };

export function getInitialTarget(kind: GoalKind, age: number): number {
  return kind === 'steps' && age >= LOWER_STEP_TARGET.minimumAge
    ? LOWER_STEP_TARGET.target
    : GOAL_DEFINITIONS[kind].target.initial;
}

export function clampTarget(kind: GoalKind, target: number): number {
  const { min, max } = GOAL_DEFINITIONS[kind].target;
  return Math.min(max, Math.max(min, target));
}

/** Returns the target one step away, or null at the bound of `goal.kind`. */
export function getNextTarget(
  goal: Pick<KnownGoal, 'kind' | 'target'>,
  direction: 'up' | 'down',
): number | null {
  const { step } = GOAL_DEFINITIONS[goal.kind].target;
  const delta = direction === 'up' ? step : -step;
  const target = clampTarget(goal.kind, goal.target + delta);
  return (target - goal.target) * delta > 0 ? target : null;
}

export function createGoalDraft(
  kind: GoalKind,
  target: number,
): RecordDraft<'goals'> {
  const { area, period, unit } = GOAL_DEFINITIONS[kind];
  return {
    id: createGoalId(kind),
    kind,
    area,
    period,
    unit,
    target: clampTarget(kind, target),
    status: 'active',
  };
}
