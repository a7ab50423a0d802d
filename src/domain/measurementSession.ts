import { calculateSessionAverage } from './bloodPressure';
import { MINUTE_MS } from './localTime';
import { RESUME_TIMEOUT_MS } from './measurementFlow';
import {
  getLocalSlot,
  getMeasurementSlot,
  type MeasurementTimes,
} from './measurementSlot';
import { toWallClock, type RecordedTime } from './recordedTime';
import type { BpReading, RecordDraft } from './records';

export type SessionDraft = RecordDraft<'measurementSessions'>;

/** The server rejects a session with more readings. */
export const MAX_READING_COUNT = 10;

function getStartFields(
  start: RecordedTime,
  times: MeasurementTimes | undefined,
) {
  return {
    startedAt: new Date(start.epochMs).toISOString(),
    utcOffsetMinutes: start.utcOffsetMinutes,
    ...getLocalSlot(toWallClock(start), times),
  };
}

function setReadings(
  session: SessionDraft,
  readings: BpReading[],
): SessionDraft {
  return { ...session, ...calculateSessionAverage(readings), readings };
}

/** The first reading determines the session's start, date and slot. */
export function createSession(
  id: string,
  reading: BpReading,
  timeZone: string,
  times: MeasurementTimes | undefined,
): SessionDraft {
  return {
    id,
    startedAt: reading.takenAt,
    ...getMeasurementSlot(new Date(reading.takenAt), timeZone, times),
    ...calculateSessionAverage([reading]),
    readings: [reading],
  };
}

/**
 * Appends `reading` if `readingIndex` is past the end. Otherwise replaces the
 * values there and keeps `id` and `takenAt`, so a repeated call adds nothing.
 */
export function upsertReading(
  session: SessionDraft,
  readingIndex: number,
  reading: BpReading,
): SessionDraft {
  const readings =
    readingIndex < session.readings.length
      ? session.readings.map((stored, index) =>
          index === readingIndex
            ? { ...reading, id: stored.id, takenAt: stored.takenAt }
            : stored,
        )
      : [...session.readings, reading];
  return setReadings(session, readings);
}

/** Returns `session` unchanged if it already contains `reading.id`. */
export function insertReading(
  session: SessionDraft,
  readingIndex: number,
  reading: BpReading,
): SessionDraft {
  if (session.readings.some(({ id }) => id === reading.id)) {
    return session;
  }
  if (session.readings.length >= MAX_READING_COUNT) {
    throw new RangeError(
      `session.readings already has ${MAX_READING_COUNT} elements.`,
    );
  }
  const readings = [...session.readings];
  readings.splice(readingIndex, 0, reading);
  return setReadings(session, readings);
}

/** Throws a RangeError if no reading would remain. */
export function removeReading(
  session: SessionDraft,
  readingId: string,
): SessionDraft {
  return setReadings(
    session,
    session.readings.filter(({ id }) => id !== readingId),
  );
}

export function getSessionStart(session: SessionDraft): RecordedTime {
  return {
    epochMs: Date.parse(session.startedAt),
    utcOffsetMinutes: session.utcOffsetMinutes,
  };
}

/**
 * Dates an added reading `nowMs` within `RESUME_TIMEOUT_MS` of the last one, so
 * that a repeat counts as one. Later it is dated one minute after the last.
 */
export function getNextReadingTimeMs(
  session: SessionDraft,
  nowMs: number,
): number {
  const lastTakenAtMs = Date.parse(
    session.readings.at(-1)?.takenAt ?? session.startedAt,
  );
  return nowMs - lastTakenAtMs <= RESUME_TIMEOUT_MS
    ? nowMs
    : lastTakenAtMs + MINUTE_MS;
}

/** Readings keep their intervals, except that none moves past `nowMs`. */
export function moveSession(
  session: SessionDraft,
  start: RecordedTime,
  times: MeasurementTimes | undefined,
  nowMs: number,
): SessionDraft {
  if (start.epochMs > nowMs) {
    throw new RangeError(
      `start.epochMs ${start.epochMs} is after nowMs ${nowMs}.`,
    );
  }
  const shiftMs = start.epochMs - Date.parse(session.startedAt);
  return {
    ...session,
    ...getStartFields(start, times),
    readings: session.readings.map(reading => ({
      ...reading,
      takenAt: new Date(
        Math.min(Date.parse(reading.takenAt) + shiftMs, nowMs),
      ).toISOString(),
    })),
  };
}
