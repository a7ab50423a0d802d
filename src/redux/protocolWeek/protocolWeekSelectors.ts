import { createSelector } from '@reduxjs/toolkit';
import {
  getProtocolWeekRange,
  summarizeProtocolWeek,
} from '../../domain/protocolWeek';
import { selectLocalNow } from '../clock/clockSlice';
import {
  selectLatestRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

function selectLatestStartDate(state: RootState) {
  return selectLatestRecords(state, 'protocolWeeks', 1)[0]?.startDate;
}

function selectLatestWeekSessions(state: RootState) {
  const startDate = selectLatestStartDate(state);
  if (!startDate) {
    return undefined;
  }
  const { from, to } = getProtocolWeekRange(startDate);
  return selectRecordsInRange(state, 'measurementSessions', from, to);
}

/** Returns the summary of the week that starts last, whatever its status. */
export const selectLatestProtocolWeek = createSelector(
  [
    selectLatestStartDate,
    selectLatestWeekSessions,
    selectLocalNow,
    selectProfile,
  ],
  (startDate, sessions, now, profile) =>
    startDate && sessions && profile
      ? summarizeProtocolWeek(startDate, sessions, now, profile)
      : undefined,
);
