import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../../domain/localTime';
import { canResumeFlow } from '../../domain/measurementFlow';
import { getLocalSlot } from '../../domain/measurementSlot';
import { getMeasurementStep, isFinalStep } from '../../domain/measurementStep';
import type { MeasurementSlot } from '../../domain/records';
import { selectLocalNow, selectNowMs, selectToday } from '../clock/clockSlice';
import {
  selectLatestRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';
import { selectMeasurementFlow } from './measurementFlowSlice';

// A slot or a change of time zone can date a session on a neighbouring day.
const DAY_RADIUS = 2;

function selectSessionsAroundToday(state: RootState) {
  const today = selectToday(state);
  return selectRecordsInRange(
    state,
    'measurementSessions',
    addDays(today, -DAY_RADIUS),
    addDays(today, DAY_RADIUS),
  );
}

/** The flow's session record exists from its first saved reading on. */
export const selectFlowSession = createSelector(
  [selectMeasurementFlow, selectSessionsAroundToday],
  (flow, sessions) => sessions.find(({ id }) => id === flow?.sessionId),
);

export const selectFlowReadings = createSelector(
  [selectFlowSession],
  session => session?.readings ?? [],
);

export const selectOtherReadings = createSelector(
  [selectFlowSession, selectSessionsAroundToday],
  (flowSession, sessions) =>
    sessions
      .filter(session => session !== flowSession)
      .flatMap(session => session.readings),
);

export const selectMeasurementStep = createSelector(
  [selectMeasurementFlow, selectFlowReadings, selectOtherReadings],
  (flow, readings, otherReadings) =>
    flow && getMeasurementStep(flow, readings, otherReadings),
);

export function selectHasSessions(state: RootState): boolean {
  return selectLatestRecords(state, 'measurementSessions', 1).length > 0;
}

/** Returns whether opening the flow would continue a measurement that lacks a reading. */
export function selectHasUnfinishedMeasurement(state: RootState): boolean {
  const flow = selectMeasurementFlow(state);
  const step = selectMeasurementStep(state);
  return (
    flow !== null &&
    step !== null &&
    canResumeFlow(flow, selectNowMs(state)) &&
    !isFinalStep(step)
  );
}

export function selectCurrentSlot(state: RootState): MeasurementSlot {
  return getLocalSlot(selectLocalNow(state), selectProfile(state)).slot;
}
