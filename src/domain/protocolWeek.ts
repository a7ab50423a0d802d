import { calculateSessionAverage, type SessionAverage } from './bloodPressure';
import {
  addDays,
  listDates,
  MINUTE_MS,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from './localTime';
import {
  getLocalSlot,
  getPreferredMinute,
  type MeasurementTimes,
} from './measurementSlot';
import type { MeasurementSession } from './records';

export const PROTOCOL_DAY_COUNT = 7;
export const REQUIRED_SESSION_COUNT = 12;
export const MIN_READING_COUNT = 2;
export const SLOT_NAMES = ['morning', 'evening'] as const;

export type ProtocolSlotName = (typeof SLOT_NAMES)[number];
export type ProtocolWeekStatus = 'active' | 'completed' | 'incomplete';

export interface SlotPosition {
  date: LocalDate;
  slot: ProtocolSlotName;
}

export interface ProtocolSlot extends SlotPosition {
  /** `next` is the first slot that can still be filled. */
  status: 'completed' | 'missed' | 'next' | 'upcoming';
  /** The session that counts for this slot. */
  session: MeasurementSession | undefined;
}

export interface ProtocolWeekSummary {
  range: DateRange;
  status: ProtocolWeekStatus;
  /** All 14, in time order. */
  slots: ProtocolSlot[];
  validSessionCount: number;
  /** Null until a session on days 2 to 7 counts. */
  average: SessionAverage | null;
  slotAverages: Record<ProtocolSlotName, SessionAverage | null>;
  /** The start date of a week that began within `range`, which ended this one. */
  replacedOn: LocalDate | null;
}

/** Returns the slot that is open at `now`, or the next one to open. */
function getFirstAvailableSlot(
  now: LocalDateTime,
  times: MeasurementTimes,
): SlotPosition {
  const { date, slot } = getLocalSlot(now, times);
  if (slot !== 'other') {
    return { date, slot };
  }
  const isBeforeMorningTime =
    toMinuteOfDay(now.time) < getPreferredMinute('morning', times);
  return { date, slot: isBeforeMorningTime ? 'morning' : 'evening' };
}

function isSlotBefore(first: SlotPosition, second: SlotPosition): boolean {
  return first.date === second.date
    ? first.slot === 'morning' && second.slot === 'evening'
    : first.date < second.date;
}

/** Returns the date of the first morning slot that has not ended at `now`. */
export function getProtocolWeekStartDate(
  now: LocalDateTime,
  times: MeasurementTimes,
): LocalDate {
  const { date, slot } = getFirstAvailableSlot(now, times);
  return slot === 'morning' ? date : addDays(date, 1);
}

export function getProtocolWeekRange(startDate: LocalDate): DateRange {
  return { from: startDate, to: addDays(startDate, PROTOCOL_DAY_COUNT - 1) };
}

/** Returns minutes since midnight of the session's date, in its own UTC offset. */
function getStartMinute({
  startedAt,
  date,
  utcOffsetMinutes,
}: MeasurementSession): number {
  return (
    (Date.parse(startedAt) - Date.parse(date)) / MINUTE_MS + utcOffsetMinutes
  );
}

function findCountedSession(
  sessions: readonly MeasurementSession[],
  { date, slot }: SlotPosition,
  times: MeasurementTimes,
): MeasurementSession | undefined {
  const getDistanceMinutes = (session: MeasurementSession) =>
    Math.abs(getStartMinute(session) - getPreferredMinute(slot, times));
  return sessions
    .filter(
      session =>
        session.date === date &&
        session.slot === slot &&
        session.readings.length >= MIN_READING_COUNT,
    )
    .sort(
      (first, second) => getDistanceMinutes(first) - getDistanceMinutes(second),
    )[0];
}

function listSlots(
  range: DateRange,
  sessions: readonly MeasurementSession[],
  firstAvailableSlot: SlotPosition,
  times: MeasurementTimes,
): ProtocolSlot[] {
  const slots = listDates(range)
    .flatMap(date => SLOT_NAMES.map(slot => ({ date, slot })))
    .map((position): ProtocolSlot => {
      const session = findCountedSession(sessions, position, times);
      const emptyStatus = isSlotBefore(position, firstAvailableSlot)
        ? 'missed'
        : 'upcoming';
      return {
        ...position,
        session,
        status: session ? 'completed' : emptyStatus,
      };
    });
  const nextSlot = slots.find(({ status }) => status === 'upcoming');
  return slots.map(slot =>
    slot === nextSlot ? { ...slot, status: 'next' } : slot,
  );
}

function calculateAverage(
  sessions: readonly MeasurementSession[],
): SessionAverage | null {
  return sessions.length > 0
    ? calculateSessionAverage(sessions.flatMap(({ readings }) => readings))
    : null;
}

/** Sessions from `nextStartDate` on belong to the following week only. */
export function summarizeProtocolWeek(
  startDate: LocalDate,
  sessions: readonly MeasurementSession[],
  now: LocalDateTime,
  times: MeasurementTimes,
  nextStartDate?: LocalDate,
): ProtocolWeekSummary {
  const range = getProtocolWeekRange(startDate);
  const replacedOn =
    nextStartDate && nextStartDate <= range.to ? nextStartDate : null;
  const slots = replacedOn
    ? listSlots(
        range,
        sessions.filter(({ date }) => date < replacedOn),
        { date: addDays(range.to, 1), slot: 'morning' },
        times,
      )
    : listSlots(range, sessions, getFirstAvailableSlot(now, times), times);
  const countedSessions = slots.flatMap(({ session }) => session ?? []);
  const averagedSessions = countedSessions.filter(
    ({ date }) => date !== startDate,
  );
  const calculateSlotAverage = (slotName: ProtocolSlotName) =>
    calculateAverage(averagedSessions.filter(({ slot }) => slot === slotName));
  const isOpen = slots.some(({ status }) => status === 'next');
  const closedStatus =
    countedSessions.length >= REQUIRED_SESSION_COUNT
      ? 'completed'
      : 'incomplete';

  return {
    range,
    status: isOpen ? 'active' : closedStatus,
    slots,
    validSessionCount: countedSessions.length,
    average: calculateAverage(averagedSessions),
    slotAverages: {
      morning: calculateSlotAverage('morning'),
      evening: calculateSlotAverage('evening'),
    },
    replacedOn,
  };
}

/** Returns true when a session started at `now` would fall into `position`. */
export function isSlotOpen(
  position: SlotPosition,
  now: LocalDateTime,
  times: MeasurementTimes,
): boolean {
  const { date, slot } = getLocalSlot(now, times);
  return position.date === date && position.slot === slot;
}
