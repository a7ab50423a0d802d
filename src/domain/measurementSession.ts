import { calculateSessionAverage } from './bloodPressure';
import { getMeasurementSlot, type MeasurementTimes } from './measurementSlot';
import type { BpReading, RecordDraft } from './records';

export type SessionDraft = RecordDraft<'measurementSessions'>;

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
  return { ...session, ...calculateSessionAverage(readings), readings };
}
