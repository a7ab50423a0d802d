import {
  addDays,
  applyUtcOffset,
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from './localTime';
import type { MeasurementSlot, Profile } from './records';

export type MeasurementTimes = Pick<Profile, 'morningTime' | 'eveningTime'>;

export interface DatedSlot {
  /** The day the slot belongs to: an evening continues past midnight. */
  date: LocalDate;
  slot: MeasurementSlot;
}

export const MORNING_START_TIME: LocalTime = '04:00';
export const MORNING_END_TIME: LocalTime = '12:00';
export const EVENING_START_TIME: LocalTime = '17:00';
export const PREFERRED_TIME_TOLERANCE_MINUTES = 120;

/** Returns minutes since midnight of the slot's date; 01:00 in the evening is 1500. */
export function getPreferredMinute(
  slot: 'morning' | 'evening',
  { morningTime, eveningTime }: MeasurementTimes,
): number {
  if (slot === 'morning') {
    return toMinuteOfDay(morningTime);
  }
  const isAfterMidnight = eveningTime < MORNING_START_TIME;
  return toMinuteOfDay(eveningTime) + (isAfterMidnight ? MINUTES_PER_DAY : 0);
}

/** Returns when the user measures in `slot` of `date`; an evening time after midnight is on the next date. */
export function getPreferredDateTime(
  date: LocalDate,
  slot: 'morning' | 'evening',
  times: MeasurementTimes,
): LocalDateTime {
  const isAfterMidnight = getPreferredMinute(slot, times) >= MINUTES_PER_DAY;
  return {
    date: isAfterMidnight ? addDays(date, 1) : date,
    time: times[`${slot}Time`],
  };
}

function findPreferredSlot(
  { date, time }: LocalDateTime,
  times: MeasurementTimes,
): DatedSlot | undefined {
  const [nearest] = (['morning', 'evening'] as const)
    .flatMap(slot =>
      [-1, 0, 1].map(dayOffset => ({
        slot,
        dayOffset,
        distanceMinutes: Math.abs(
          dayOffset * MINUTES_PER_DAY +
            getPreferredMinute(slot, times) -
            toMinuteOfDay(time),
        ),
      })),
    )
    .filter(
      ({ distanceMinutes }) =>
        distanceMinutes <= PREFERRED_TIME_TOLERANCE_MINUTES,
    )
    .sort((first, second) => first.distanceMinutes - second.distanceMinutes);
  return (
    nearest && { date: addDays(date, nearest.dayOffset), slot: nearest.slot }
  );
}

function getDefaultSlot({ date, time }: LocalDateTime): DatedSlot {
  if (time < MORNING_START_TIME) {
    return { date: addDays(date, -1), slot: 'evening' };
  }
  if (time < MORNING_END_TIME) {
    return { date, slot: 'morning' };
  }
  return { date, slot: time < EVENING_START_TIME ? 'other' : 'evening' };
}

/** Within two hours of one of the user's `times`, that slot wins over the default. */
export function getLocalSlot(
  localDateTime: LocalDateTime,
  times: MeasurementTimes | undefined,
): DatedSlot {
  return (
    (times && findPreferredSlot(localDateTime, times)) ??
    getDefaultSlot(localDateTime)
  );
}

/** Returns the `date`, `slot` and `utcOffsetMinutes` of a session that starts at `instant`. */
export function getMeasurementSlot(
  instant: Date,
  timeZone: string,
  times: MeasurementTimes | undefined,
): DatedSlot & { utcOffsetMinutes: number } {
  const utcOffsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  return {
    ...getLocalSlot(applyUtcOffset(instant, utcOffsetMinutes), times),
    utcOffsetMinutes,
  };
}
