import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  findPendingRepeat,
  findUrgentAdvice,
} from '../../domain/measurementAdviceHistory';
import { selectNowMs } from '../clock/clockSlice';
import { selectLatestRecords } from '../records/recordSelectors';
import { selectRecentSessions } from '../sessions/sessionSelectors';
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

/** Returns the sessions of the last `RECENT_DAY_COUNT` days, without the flow's own. */
export const selectComparisonSessions = createSelector(
  [selectRecentSessions, selectFlowSession],
  (sessions, flowSession) =>
    sessions.filter(({ id }) => id !== flowSession?.id),
);
