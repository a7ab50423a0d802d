import { tzOffset } from '@date-fns/tz';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. String order is time order. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A zone that this phone's `Intl` lacks, as in a record from another phone, gets the phone's offset. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, instant);
  return Number.isNaN(offsetMinutes)
    ? -instant.getTimezoneOffset()
    : offsetMinutes;
}

export function applyUtcOffset(
  instant: Date,
  utcOffsetMinutes: number,
): LocalDateTime {
  const text = new Date(
    instant.getTime() + utcOffsetMinutes * MINUTE_MS,
  ).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function toLocalDateTime(
  instant: Date,
  timeZone: string,
): LocalDateTime {
  return applyUtcOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Returns the instant of a wall-clock time. A time that a clock change skips
 * moves forward by the gap; a time that occurs twice resolves to the first.
 */
export function resolveLocalTime(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (instantMs: number) =>
    getUtcOffsetMinutes(new Date(instantMs), timeZone) * MINUTE_MS;
  const isValidOffset = (offsetMs: number) =>
    getOffsetMs(wallClockMs - offsetMs) === offsetMs;

  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS);
  if (isValidOffset(offsetBefore)) {
    return new Date(wallClockMs - offsetBefore);
  }
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS);
  return new Date(
    wallClockMs - (isValidOffset(offsetAfter) ? offsetAfter : offsetBefore),
  );
}

// Date.parse reads `YYYY-MM-DD` as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** Returns the range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(
  lastDate: LocalDate,
  dayCount: number,
): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getCalendarWeek(date: LocalDate): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, 6) };
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps around midnight in both directions. */
export function addMinutesToTime(time: LocalTime, minutes: number): LocalTime {
  return applyUtcOffset(new Date(0), toMinuteOfDay(time) + minutes).time;
}
