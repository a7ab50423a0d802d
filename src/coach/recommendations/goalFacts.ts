import { STEP_GOAL_ID } from '../../domain/goalIds';
import {
  calculateRecentAverage,
  getGoalWeekResult,
  type GoalContext,
} from '../../domain/goalProgress';
import { addDays } from '../../domain/localTime';
import type { Goal, GoalProgress } from '../../domain/records';
import { calculatePercent } from '../../domain/statistics';

/** Reaches the Monday of the week before last from any weekday. */
export const GOAL_DAY_COUNT = 21;
const PAST_WEEK_OFFSETS = [-7, -14];

function calculateStepFacts(
  goal: Goal | undefined,
  progress: readonly GoalProgress[],
  { today }: GoalContext,
) {
  const { dayCount, average } = calculateRecentAverage(goal, progress, today);
  return {
    stepDayCount: dayCount,
    averageStepCount: average,
    stepTarget: goal?.target ?? null,
    stepTargetPercent:
      goal && average !== null ? calculatePercent(average, goal.target) : null,
  };
}

/** The goal counts exclude the step goal. Achieved and missed mean in both of the last two weeks. */
export function calculateGoalFacts(
  goals: readonly Goal[],
  progress: readonly GoalProgress[],
  context: GoalContext,
) {
  const activeGoals = goals.filter(({ status }) => status === 'active');
  const stepGoal = activeGoals.find(({ id }) => id === STEP_GOAL_ID);
  const weeksByGoal = activeGoals
    .filter(goal => goal !== stepGoal)
    .map(goal =>
      PAST_WEEK_OFFSETS.map(offset =>
        getGoalWeekResult(
          goal,
          progress,
          addDays(context.today, offset),
          context,
        ),
      ),
    );
  const countGoals = (isAchieved: boolean) =>
    weeksByGoal.filter(weeks =>
      weeks.every(week => week.isFullWeek && week.isAchieved === isAchieved),
    ).length;
  return {
    ...calculateStepFacts(stepGoal, progress, context),
    activeGoalCount: weeksByGoal.length,
    achievedGoalCount: countGoals(true),
    missedGoalCount: countGoals(false),
  };
}
