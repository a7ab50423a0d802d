import { STEP_GOAL_ID } from '../../domain/goalIds';
import {
  getGoalWeekResult,
  listGoalDays,
  type GoalContext,
} from '../../domain/goalProgress';
import { addDays, getTrailingRange } from '../../domain/localTime';
import type { Goal, GoalProgress } from '../../domain/records';
import {
  calculatePercent,
  calculateRoundedMean,
} from '../../domain/statistics';

/** Reaches the Monday of the week before last from any weekday. */
export const GOAL_DAY_COUNT = 21;
const STEP_DAY_COUNT = 14;
const PAST_WEEK_OFFSETS = [-7, -14];

/** Omits days without an entry, and the unfinished current day. */
function calculateStepFacts(
  goal: Goal | undefined,
  progress: readonly GoalProgress[],
  { today }: GoalContext,
) {
  const range = getTrailingRange(addDays(today, -1), STEP_DAY_COUNT);
  const days = goal ? listGoalDays(goal, progress, range, today) : [];
  const stepCounts = days.filter(day => day.source).map(day => day.value);
  const average = calculateRoundedMean(stepCounts);
  return {
    stepDayCount: stepCounts.length,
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
