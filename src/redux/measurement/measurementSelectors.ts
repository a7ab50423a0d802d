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
const RECENT_DAY_RADIUS = 2;

function selectRecentSessions(state: RootState) {
  const today = selectToday(state);
  return selectRecordsInRange(
    state,
    'measurementSessions',
    addDays(today, -RECENT_DAY_RADIUS),
    addDays(today, RECENT_DAY_RADIUS),
  );
}

/** The flow's session record exists from its first saved reading on. */
export const selectFlowSession = createSelector(
  [selectMeasurementFlow, selectRecentSessions],
  (flow, sessions) => sessions.find(({ id }) => id === flow?.sessionId),
);

const selectOtherReadings = createSelector(
  [selectFlowSession, selectRecentSessions],
  (flowSession, sessions) =>
    sessions
      .filter(session => session !== flowSession)
      .flatMap(session => session.readings),
);

export const selectMeasurementStep = createSelector(
  [selectMeasurementFlow, selectFlowSession, selectOtherReadings],
  (flow, flowSession, otherReadings) =>
    flow &&
    getMeasurementStep(flow, flowSession?.readings ?? [], otherReadings),
);

/** Returns the countdown whose end the user has not seen, also during a correction. */
export const selectCountdownStep = createSelector(
  [selectMeasurementFlow, selectFlowSession, selectOtherReadings],
  (flow, flowSession, otherReadings) => {
    if (!flow || flow.isClosed) {
      return null;
    }
    const step = getMeasurementStep(
      { ...flow, correction: null },
      flowSession?.readings ?? [],
      otherReadings,
    );
    return 'countdown' in step ? step : null;
  },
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
