import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isKnownGoal } from '../../domain/goalCatalog';
import { STEP_GOAL_ID } from '../../domain/goalIds';
import {
  calculateRecentAverage,
  getRecentRange,
  isTaskToday,
  summarizeGoal,
} from '../../domain/goalProgress';
import {
  calculateAge,
  listGoalSuggestions,
} from '../../domain/goalSuggestions';
import { getCalendarWeek } from '../../domain/localTime';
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

function selectAverageStepCount(state: RootState): number | null {
  const goal = selectGoals(state).find(({ id }) => id === STEP_GOAL_ID);
  const today = selectToday(state);
  const { from, to } = getRecentRange(today);
  const progress = selectRecordsInRange(state, 'goalProgress', from, to);
  return calculateRecentAverage(goal, progress, today).average;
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
