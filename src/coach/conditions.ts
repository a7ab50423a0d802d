import type { CoachCondition, ScriptScope, ScriptValue } from './script';

type Comparison = (actual: ScriptValue, expected: ScriptValue) => boolean;

export const COMPARISONS: Record<CoachCondition['operator'], Comparison> = {
  equals: (actual, expected) => actual === expected,
  notEquals: (actual, expected) => actual !== expected,
  atLeast: (actual, expected) =>
    actual !== null && expected !== null && actual >= expected,
  lessThan: (actual, expected) =>
    actual !== null && expected !== null && actual < expected,
};

function getOperand(
  { fact, answer }: CoachCondition,
  scope: ScriptScope,
): ScriptValue {
  if (fact) {
    return scope.facts[fact] ?? null;
  }
  return answer ? (scope.answers[answer] ?? null) : null;
}

/** Returns true if every condition holds, or if there are none. */
export function evaluateConditions(
  conditions: CoachCondition[] | null | undefined,
  scope: ScriptScope,
): boolean {
  return (conditions ?? []).every(condition =>
    COMPARISONS[condition.operator](
      getOperand(condition, scope),
      condition.value,
    ),
  );
}
