import type { LocalDate } from './localTime';
import { createNaturalId } from './recordIds';
import type { ProgressSource } from './records';

/** A plan holds at most one goal of each `kind`. */
export function createGoalId(kind: string): string {
  return createNaturalId('goal', kind);
}

export const STEP_GOAL_ID = createGoalId('steps');

export function createGoalProgressId(
  goalId: string,
  date: LocalDate,
  source: ProgressSource,
): string {
  return createNaturalId('goalProgress', goalId, date, source);
}
