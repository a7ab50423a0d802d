import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getTrailingRange } from '../../domain/localTime';
import {
  findPendingRepeat,
  findUrgentAdvice,
  RECENT_DAY_COUNT,
} from '../../domain/measurementAdviceHistory';
import { selectNowMs, selectToday } from '../clock/clockSlice';
import {
  selectLatestRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';
import { selectFlowSession } from './measurementSelectors';

/** A count, not a date range, so that urgent advice outlasts any break in measuring. */
const ADVICE_SESSION_COUNT = 100;

function selectLatestSessions(state: RootState) {
  return selectLatestRecords(
    state,
    'measurementSessions',
    ADVICE_SESSION_COUNT,
  );
}

export const selectUrgentAdvice = createSelector(
  [selectLatestSessions],
  findUrgentAdvice,
);

export const selectPendingRepeat = createSelector(
  [selectLatestSessions, selectNowMs],
  findPendingRepeat,
  { memoize: lruMemoize },
);

function selectTrailingSessions(state: RootState) {
  const { from, to } = getTrailingRange(selectToday(state), RECENT_DAY_COUNT);
  return selectRecordsInRange(state, 'measurementSessions', from, to);
}

/** Returns the sessions of the last `RECENT_DAY_COUNT` days, without the flow's own. */
export const selectComparisonSessions = createSelector(
  [selectTrailingSessions, selectFlowSession],
  (sessions, flowSession) =>
    sessions.filter(({ id }) => id !== flowSession?.id),
);
