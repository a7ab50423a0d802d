import { acknowledgeLateRepeat } from '../../domain/measurementAdviceHistory';
import {
  createSession,
  getNextReadingTimeMs,
  insertReading,
  moveSession,
  removeReading,
  upsertReading,
} from '../../domain/measurementSession';
import type { ReadingInput } from '../../domain/readingDraft';
import type { RecordedTime } from '../../domain/recordedTime';
import { createRandomId } from '../../domain/recordIds';
import type { BpReading } from '../../domain/records';
import { selectMeasurementFlow } from '../measurement/measurementFlowSlice';
import { sendMeasurementEvent } from '../measurement/measurementThunks';
import { selectProfile } from '../records/recordSelectors';
import { saveRecord, updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectNeighborReadings } from './sessionSelectors';

type WriteThunk = AppThunk<Promise<unknown>>;

/** A repeated call with the same `sessionId` adds nothing. Rejects a future `start`. */
export function saveEarlierSession(
  sessionId: string,
  start: RecordedTime,
  input: ReadingInput,
): WriteThunk {
  return async (dispatch, getState, { services: { clock } }) => {
    const profile = selectProfile(getState());
    const now = clock.getNow();
    const reading = {
      ...input,
      id: createRandomId(),
      takenAt: now.toISOString(),
    };
    const session = createSession(
      sessionId,
      reading,
      clock.getTimeZone(),
      profile,
    );
    return dispatch(
      saveRecord(
        'measurementSessions',
        moveSession(session, start, profile, now.getTime()),
      ),
    );
  };
}

/** Replaces the values of `readingId`, or appends a reading if the session lacks it. */
export function saveSessionReading(
  sessionId: string,
  readingId: string,
  input: ReadingInput,
): WriteThunk {
  return (dispatch, getState, { services: { clock } }) =>
    dispatch(
      updateRecord('measurementSessions', sessionId, session => {
        const takenAtMs = getNextReadingTimeMs(
          session,
          clock.getNow().getTime(),
        );
        const reading = {
          ...input,
          id: readingId,
          takenAt: new Date(takenAtMs).toISOString(),
        };
        const readingIndex = session.readings.findIndex(
          ({ id }) => id === readingId,
        );
        const edited =
          readingIndex === -1
            ? insertReading(session, session.readings.length, reading)
            : upsertReading(session, readingIndex, reading);
        return acknowledgeLateRepeat(
          session,
          edited,
          selectNeighborReadings(getState(), session),
          clock.getNow(),
        );
      }),
    );
}

export function removeSessionReading(
  sessionId: string,
  readingId: string,
): WriteThunk {
  return updateRecord('measurementSessions', sessionId, session =>
    removeReading(session, readingId),
  );
}

export function restoreSessionReading(
  sessionId: string,
  readingIndex: number,
  reading: BpReading,
): WriteThunk {
  return updateRecord('measurementSessions', sessionId, session =>
    insertReading(session, readingIndex, reading),
  );
}

/** Rejects a future `start`. */
export function changeSessionStart(
  sessionId: string,
  start: RecordedTime,
): WriteThunk {
  return async (dispatch, getState, { services: { clock } }) => {
    await dispatch(
      updateRecord('measurementSessions', sessionId, session =>
        moveSession(
          session,
          start,
          selectProfile(getState()),
          clock.getNow().getTime(),
        ),
      ),
    );
    // A resumed flow would write a new reading into the moved session.
    if (selectMeasurementFlow(getState())?.sessionId === sessionId) {
      dispatch(sendMeasurementEvent({ type: 'closed' }));
    }
  };
}
