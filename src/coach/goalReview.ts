import { getNextTarget, type KnownGoal } from '../domain/goalCatalog';
import type { RecordedAnswer } from './interpreter';

const DECISION_STEP_ID = 'decision';

/** Returns the answer to the step `decision` for the goal that was its fact `goalId`. */
export function findGoalDecision(
  goal: KnownGoal,
  answers: readonly RecordedAnswer[],
) {
  return answers.find(
    ({ stepId, facts }) =>
      stepId === DECISION_STEP_ID && facts.goalId === goal.id,
  );
}

/** Returns the new targets. They derive from the target at the time of the decision, so a retry is idempotent. */
export function listTargetChanges(
  goals: readonly KnownGoal[],
  answers: readonly RecordedAnswer[],
) {
  return goals.flatMap(goal => {
    const decision = findGoalDecision(goal, answers);
    if (decision?.value !== 'ease' && decision?.value !== 'raise') {
      return [];
    }
    const target = getNextTarget(
      { kind: goal.kind, target: Number(decision.facts.goalTargetValue) },
      decision.value === 'raise' ? 'up' : 'down',
    );
    return target === null ? [] : [{ goal, target }];
  });
}
