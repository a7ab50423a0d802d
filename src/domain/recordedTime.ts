import {
  applyUtcOffset,
  getUtcOffsetMinutes,
  MINUTE_MS,
  resolveLocalTime,
  type LocalDateTime,
} from './localTime';

/** An instant with the UTC offset that it was recorded in. */
export interface RecordedTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

export function createRecordedTime(
  epochMs: number,
  timeZone: string,
): RecordedTime {
  return {
    epochMs,
    utcOffsetMinutes: getUtcOffsetMinutes(new Date(epochMs), timeZone),
  };
}

export function toWallClock({
  epochMs,
  utcOffsetMinutes,
}: RecordedTime): LocalDateTime {
  return applyUtcOffset(new Date(epochMs), utcOffsetMinutes);
}

/**
 * Returns `original` moved to the wall-clock `date` and `time`. If it was
 * recorded outside `timeZone` it keeps its offset; otherwise the offset follows
 * the zone's clock changes.
 */
export function setWallClock(
  original: RecordedTime,
  { date, time }: LocalDateTime,
  timeZone: string,
): RecordedTime {
  const { epochMs, utcOffsetMinutes } = original;
  if (getUtcOffsetMinutes(new Date(epochMs), timeZone) === utcOffsetMinutes) {
    return createRecordedTime(
      resolveLocalTime(date, time, timeZone).getTime(),
      timeZone,
    );
  }
  return {
    epochMs: Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  };
}
