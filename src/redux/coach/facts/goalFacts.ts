import type { AreaFacts } from '../../../coach/facts';
import { findGoalDecision, listTargetChanges } from '../../../coach/goalReview';
import type { RecordedAnswer } from '../../../coach/interpreter';
import { getNextTarget, type KnownGoal } from '../../../domain/goalCatalog';
import { STEP_GOAL_ID } from '../../../domain/goalIds';
import { getGoalWeekResult } from '../../../domain/goalProgress';
import {
  addDays,
  getCalendarWeek,
  type LocalDate,
  resolveLocalTime,
} from '../../../domain/localTime';
import { createFormatter } from '../../../localization/formatter';
import { i18n } from '../../../localization/i18n';
import type { Language } from '../../../localization/language';
import { selectTimeZone, selectToday } from '../../clock/clockSlice';
import { selectGoals, selectGoalSummaries } from '../../goals/goalSelectors';
import { selectLanguage } from '../../preferences/preferencesSlice';
import { selectRecordsInRange } from '../../records/recordSelectors';
import type { RootState } from '../../types';

export function selectLastWeekStartDate(state: RootState): LocalDate {
  return getCalendarWeek(addDays(selectToday(state), -7)).from;
}

/**
 * Returns the active goals that were added on or before `date`. The app creates
 * the step goal by itself, so it needs an entry in the week of `date`.
 */
export function selectReviewableGoals(
  state: RootState,
  date: LocalDate,
): KnownGoal[] {
  const goals = selectGoals(state).filter(({ status }) => status === 'active');
  const endMs = resolveLocalTime(
    addDays(date, 1),
    '00:00',
    selectTimeZone(state),
  ).getTime();
  return goals.filter(
    goal =>
      Date.parse(goal.createdAt) < endMs &&
      (goal.id !== STEP_GOAL_ID ||
        selectGoalWeekResult(state, goal, date).days.some(day => day.source)),
  );
}

export function selectGoalWeekResult(
  state: RootState,
  goal: KnownGoal,
  weekStartDate: LocalDate,
) {
  const { from, to } = getCalendarWeek(weekStartDate);
  return getGoalWeekResult(
    goal,
    selectRecordsInRange(state, 'goalProgress', from, to),
    from,
    {
      today: selectToday(state),
      timeZone: selectTimeZone(state),
    },
  );
}

/** Returns "6,000 steps a day". */
function formatTarget(
  { period, unit }: KnownGoal,
  count: number,
  language: Language,
): string {
  const t = i18n.getFixedT(language, ['coach', 'plan']);
  const value = createFormatter(language).formatNumber(count);
  return t(`goalTarget.${period}`, {
    amount: t(`plan:amount.${unit}`, { count, value }),
  });
}

function formatTargetChange(
  goal: KnownGoal,
  target: number,
  language: Language,
): string {
  const t = i18n.getFixedT(language, ['coach', 'plan']);
  return t('goalChange', {
    title: t(`plan:kinds.${goal.kind}.title`),
    target: formatTarget(goal, target, language),
  });
}

export function selectGoalFacts(
  state: RootState,
  answers: readonly RecordedAnswer[],
): AreaFacts<'goal'> {
  const language = selectLanguage(state);
  // The first answer fixes the week, so a review resumed after Sunday keeps it.
  const week = getCalendarWeek(
    String(
      answers[0]?.facts.goalWeekStartDate ?? selectLastWeekStartDate(state),
    ),
  );
  const goals = selectReviewableGoals(state, week.to);
  const changes = listTargetChanges(goals, answers);
  const goal = goals.find(candidate => !findGoalDecision(candidate, answers));
  const result = goal && selectGoalWeekResult(state, goal, week.from);
  const summaries = selectGoalSummaries(state).filter(
    summary => summary.goal.status === 'active',
  );
  return {
    activeGoalCount: summaries.length,
    canEaseGoal: Boolean(goal && getNextTarget(goal, 'down')),
    canRaiseGoal: Boolean(goal && getNextTarget(goal, 'up')),
    goalChangeCount: changes.length,
    goalChangeSummary: changes
      .map(change => formatTargetChange(change.goal, change.target, language))
      .join('\n'),
    goalId: goal?.id ?? null,
    goalTarget: goal ? formatTarget(goal, goal.target, language) : null,
    goalTargetValue: goal?.target ?? null,
    goalWeekReference: goal ? `${goal.id}/${week.from}` : null,
    goalWeekStartDate: week.from,
    goalWeekText: createFormatter(language).formatDateRange(week),
    hasUnreviewedGoal: goal !== undefined,
    isGoalAchieved: result?.isAchieved ?? false,
    isGoalWeekFull: result?.isFullWeek ?? false,
    onTrackGoalCount: summaries.filter(summary => summary.week.isOnTrack)
      .length,
    reviewableGoalCount: goals.length,
  };
}
