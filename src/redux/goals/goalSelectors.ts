import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isKnownGoal } from '../../domain/goalCatalog';
import { STEP_GOAL_ID } from '../../domain/goalIds';
import {
  isTaskToday,
  listGoalDays,
  summarizeGoal,
} from '../../domain/goalProgress';
import {
  calculateAge,
  listGoalSuggestions,
} from '../../domain/goalSuggestions';
import {
  addDays,
  getCalendarWeek,
  getTrailingRange,
} from '../../domain/localTime';
import { calculateRoundedMean } from '../../domain/statistics';
import { selectUser } from '../account/accountSlice';
import { selectTimeZone, selectToday } from '../clock/clockSlice';
import {
  selectAllRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import { selectRecentSessions } from '../sessions/sessionSelectors';
import type { RootState } from '../types';

const RECENT_DAY_COUNT = 14;
const MEMOIZE_OPTIONS = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectGoals = createSelector(
  [(state: RootState) => selectAllRecords(state, 'goals')],
  goals => goals.filter(isKnownGoal),
);

function selectWeekProgress(state: RootState) {
  const { from, to } = getCalendarWeek(selectToday(state));
  return selectRecordsInRange(state, 'goalProgress', from, to);
}

export const selectGoalSummaries = createSelector(
  [selectGoals, selectWeekProgress, selectToday, selectTimeZone],
  (goals, progress, today, timeZone) =>
    goals.map(goal => summarizeGoal(goal, progress, { today, timeZone })),
  MEMOIZE_OPTIONS,
);

export function selectGoalSummary(state: RootState, goalId: string) {
  return selectGoalSummaries(state).find(({ goal }) => goal.id === goalId);
}

/** Excludes the step goal, which has a tile of its own on Home. */
export const selectGoalTasks = createSelector(
  [selectGoalSummaries],
  summaries =>
    summaries.filter(
      summary => summary.goal.id !== STEP_GOAL_ID && isTaskToday(summary),
    ),
);

export function selectUserAge(state: RootState): number | undefined {
  const user = selectUser(state);
  return user ? calculateAge(user.dateOfBirth, selectToday(state)) : undefined;
}

/** Averages the days that have an entry, without the unfinished current day. */
function selectAverageStepCount(state: RootState): number | null {
  const goal = selectGoals(state).find(({ id }) => id === STEP_GOAL_ID);
  if (!goal) {
    return null;
  }
  const today = selectToday(state);
  const range = getTrailingRange(addDays(today, -1), RECENT_DAY_COUNT);
  const progress = selectRecordsInRange(
    state,
    'goalProgress',
    range.from,
    range.to,
  );
  return calculateRoundedMean(
    listGoalDays(goal, progress, range, today)
      .filter(day => day.source)
      .map(day => day.value),
  );
}

export const selectGoalSuggestions = createSelector(
  [
    selectGoals,
    selectProfile,
    selectUserAge,
    selectRecentSessions,
    selectAverageStepCount,
  ],
  (goals, profile, age, sessions, averageStepCount) => {
    if (!profile || age === undefined) {
      return [];
    }
    const sys = calculateRoundedMean(sessions.map(({ avgSys }) => avgSys));
    const dia = calculateRoundedMean(sessions.map(({ avgDia }) => avgDia));
    return listGoalSuggestions(
      {
        age,
        hasHypertension: profile.hasHypertension,
        hasType2Diabetes: profile.hasType2Diabetes,
        averagePressure: sys === null || dia === null ? null : { sys, dia },
        averageStepCount,
      },
      goals.map(({ kind }) => kind),
    );
  },
  MEMOIZE_OPTIONS,
);
