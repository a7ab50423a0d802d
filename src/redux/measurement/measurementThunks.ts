import {
  canResumeFlow,
  createMeasurementFlow,
  type MeasurementEvent,
} from '../../domain/measurementFlow';
import { createSession, upsertReading } from '../../domain/measurementSession';
import { isFinalStep } from '../../domain/measurementStep';
import type { ReadingInput } from '../../domain/readingDraft';
import { createRandomId } from '../../domain/recordIds';
import { selectProfile } from '../records/recordSelectors';
import { updateRecord, writeRecords } from '../records/recordThunks';
import { selectLastUsedArm } from '../sessions/sessionSelectors';
import type { AppThunk, RootState } from '../types';
import {
  measurementEventReceived,
  measurementStarted,
  selectMeasurementFlow,
} from './measurementFlowSlice';
import {
  selectFlowSession,
  selectMeasurementStep,
} from './measurementSelectors';

function selectIsAtFinalStep(state: RootState): boolean {
  const step = selectMeasurementStep(state);
  return step !== null && isFinalStep(step);
}

export function sendMeasurementEvent(event: MeasurementEvent): AppThunk {
  return (dispatch, _getState, { services }) => {
    const nowMs = services.clock.getNow().getTime();
    dispatch(measurementEventReceived({ event, nowMs }));
  };
}

/** Resumes the current flow, or starts a new one if it is finished, closed or expired. */
export function openMeasurement(): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.getNow().getTime();
    const flow = selectMeasurementFlow(getState());
    if (
      flow &&
      canResumeFlow(flow, nowMs) &&
      !selectIsAtFinalStep(getState())
    ) {
      dispatch(sendMeasurementEvent({ type: 'resumed' }));
      return;
    }
    const arm = selectLastUsedArm(getState());
    dispatch(
      measurementStarted(createMeasurementFlow(createRandomId(), arm, nowMs)),
    );
  };
}

/** Starts a new flow in place of a result, which may still be on screen. */
export function replaceFinishedMeasurement(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsAtFinalStep(getState())) {
      dispatch(openMeasurement());
    }
  };
}

/**
 * Brings an open flow up to the current time. A result stays until it is closed.
 * In the background nothing advances, since that would cancel the countdown's notification.
 */
export function refreshMeasurement(): AppThunk {
  return (dispatch, getState, { services }) => {
    if (
      services.appLifecycle.isForeground() &&
      !selectIsAtFinalStep(getState())
    ) {
      dispatch(openMeasurement());
    }
  };
}

/** A session that still lacks a reading stays resumable. */
export function closeMeasurement(): AppThunk {
  return (dispatch, getState) => {
    if (!selectFlowSession(getState()) || selectIsAtFinalStep(getState())) {
      dispatch(sendMeasurementEvent({ type: 'closed' }));
    }
  };
}

/** Saves `input` at `readingIndex` of the flow's session. Rejects if the write fails. */
export function saveFlowReading(
  readingIndex: number,
  input: ReadingInput,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const flow = selectMeasurementFlow(getState());
    if (!flow) {
      throw new Error('saveFlowReading requires an open measurement flow.');
    }
    const reading = {
      ...input,
      id: createRandomId(),
      takenAt: clock.getNow().toISOString(),
    };
    const profile = selectProfile(getState());
    await dispatch(
      writeRecords('measurementSessions', readRecord => {
        const session = readRecord(flow.sessionId);
        return [
          session
            ? upsertReading(session, readingIndex, reading)
            : createSession(
                flow.sessionId,
                reading,
                clock.getTimeZone(),
                profile,
              ),
        ];
      }),
    );
    dispatch(sendMeasurementEvent({ type: 'readingSaved', arm: input.arm }));
  };
}

/** Rejects if the write fails. */
export function acknowledgeUrgentAdvice(
  sessionId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock } }) => {
    await dispatch(
      updateRecord('measurementSessions', sessionId, session => ({
        ...session,
        adviceAcknowledgedAt: clock.getNow().toISOString(),
      })),
    );
  };
}
