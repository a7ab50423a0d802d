import {
  addDays,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  resolveLocalTime,
  type LocalDate,
} from '../../domain/localTime';
import { listPlannedSlots } from '../../domain/measurementPlan';
import {
  getPreferredMinute,
  PREFERRED_TIME_TOLERANCE_MINUTES,
} from '../../domain/measurementSlot';
import {
  MIN_READING_COUNT,
  type ProtocolSlotName,
} from '../../domain/protocolWeek';
import type { PlannedReminder, ReminderInput } from '../types';

const TOLERANCE_MS = PREFERRED_TIME_TOLERANCE_MINUTES * MINUTE_MS;
const LIFETIME_MS = 3 * HOUR_MS;

function createSlotReminder(
  date: LocalDate,
  slot: ProtocolSlotName,
  { profile, timeZone, t }: ReminderInput,
): PlannedReminder {
  const isAfterMidnight = getPreferredMinute(slot, profile) >= MINUTES_PER_DAY;
  const triggerAtMs = resolveLocalTime(
    isAfterMidnight ? addDays(date, 1) : date,
    profile[`${slot}Time`],
    timeZone,
  ).getTime();
  return {
    id: `measurement/${date}/${slot}`,
    triggerAtMs,
    expiresAtMs: triggerAtMs + LIFETIME_MS,
    channel: 'measurements',
    target: { kind: 'measurement' },
    getText: () => ({
      title: t(`measurement.${slot}`),
      body: t('measurement.body'),
    }),
  };
}

export function listMeasurementReminders(
  input: ReminderInput,
): PlannedReminder[] {
  const { range, weekStartDate, profile } = input;
  const sessionStartsMs = input
    .listRecords('measurementSessions')
    .filter(({ readings }) => readings.length >= MIN_READING_COUNT)
    .map(({ startedAt }) => Date.parse(startedAt));
  const isMeasured = ({ triggerAtMs }: PlannedReminder) =>
    sessionStartsMs.some(
      startMs =>
        triggerAtMs - TOLERANCE_MS <= startMs &&
        startMs <= triggerAtMs + LIFETIME_MS,
    );

  return listDates(range)
    .flatMap(date =>
      listPlannedSlots(date, weekStartDate, profile.measurementFrequency).map(
        slot => createSlotReminder(date, slot, input),
      ),
    )
    .filter(reminder => !isMeasured(reminder));
}
