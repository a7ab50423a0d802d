import {
  HOUR_MS,
  listDates,
  MINUTE_MS,
  resolveLocalTime,
  type LocalDate,
} from '../../domain/localTime';
import { listPlannedSlots } from '../../domain/measurementPlan';
import {
  getPreferredDateTime,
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
  const preferred = getPreferredDateTime(date, slot, profile);
  const triggerAtMs = resolveLocalTime(
    preferred.date,
    preferred.time,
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
