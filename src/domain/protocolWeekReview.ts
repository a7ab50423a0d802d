import type { BloodPressure } from './bloodPressure';
import type { DateRange, LocalDateTime } from './localTime';
import type { MeasurementTimes } from './measurementSlot';
import {
  getProtocolWeekRange,
  MIN_READING_COUNT,
  REQUIRED_SESSION_COUNT,
  summarizeProtocolWeek,
  type ProtocolWeekSummary,
} from './protocolWeek';
import type { MeasurementSession, ProtocolWeek } from './records';

/** `atRisk`: one more missed slot leaves the week incomplete. */
export type WeekOutlook = 'onTrack' | 'atRisk' | 'unreachable';

export type SessionCountingStatus =
  | 'counted'
  | 'firstDay'
  | 'nextWeek'
  | 'outsideSlots'
  | 'singleReading'
  | 'superseded';

export function getWeekOutlook({ slots }: ProtocolWeekSummary): WeekOutlook {
  const attainableCount = slots.filter(
    ({ status }) => status !== 'missed',
  ).length;
  if (attainableCount < REQUIRED_SESSION_COUNT) {
    return 'unreachable';
  }
  return attainableCount === REQUIRED_SESSION_COUNT ? 'atRisk' : 'onTrack';
}

/** Returns why `session`, dated within `week.range`, does or does not count. */
export function getSessionCountingStatus(
  session: MeasurementSession,
  { slots, range, replacedOn }: ProtocolWeekSummary,
): SessionCountingStatus {
  if (slots.some(slot => slot.session?.id === session.id)) {
    return session.date === range.from ? 'firstDay' : 'counted';
  }
  if (replacedOn && session.date >= replacedOn) {
    return 'nextWeek';
  }
  if (session.slot === 'other') {
    return 'outsideSlots';
  }
  return session.readings.length < MIN_READING_COUNT
    ? 'singleReading'
    : 'superseded';
}

/** Returns the difference of the displayed averages, or null if one is missing. */
export function calculateWeekChange(
  { average }: ProtocolWeekSummary,
  previousWeek: ProtocolWeekSummary | undefined,
): BloodPressure | null {
  const previous = previousWeek?.average;
  return average && previous
    ? {
        sys: average.avgSys - previous.avgSys,
        dia: average.avgDia - previous.avgDia,
      }
    : null;
}

/**
 * Summarizes each of `weeks` that overlaps `range`, oldest first. `weeks` must
 * be all weeks, and `sessions` must cover 6 days beyond both ends of `range`.
 */
export function summarizeProtocolWeeks(
  range: DateRange,
  weeks: readonly Pick<ProtocolWeek, 'startDate'>[],
  sessions: readonly MeasurementSession[],
  now: LocalDateTime,
  times: MeasurementTimes,
): ProtocolWeekSummary[] {
  const startDates = weeks.map(({ startDate }) => startDate).sort();
  return startDates.flatMap((startDate, index) =>
    startDate <= range.to && getProtocolWeekRange(startDate).to >= range.from
      ? summarizeProtocolWeek(
          startDate,
          sessions,
          now,
          times,
          startDates[index + 1],
        )
      : [],
  );
}
