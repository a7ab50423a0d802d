import { addMinutesToTime, type LocalDate, type LocalTime } from './localTime';
import {
  EVENING_START_TIME,
  MORNING_END_TIME,
  MORNING_START_TIME,
  type MeasurementTimes,
} from './measurementSlot';
import {
  getCurrentSchedule,
  getMedicationStatus,
  type MedicationDraft,
} from './medication';
import type { MedicationSchedule } from './records';

/** Both ends are inclusive. The range may cross midnight. */
export interface TimeRange {
  earliest: LocalTime;
  latest: LocalTime;
}

export const MEASUREMENT_TIME_RANGES: Record<
  keyof MeasurementTimes,
  TimeRange
> = {
  morningTime: {
    earliest: MORNING_START_TIME,
    latest: addMinutesToTime(MORNING_END_TIME, -1),
  },
  eveningTime: {
    earliest: EVENING_START_TIME,
    latest: addMinutesToTime(MORNING_START_TIME, -1),
  },
};

export function isTimeInRange(
  time: LocalTime,
  { earliest, latest }: TimeRange,
): boolean {
  return earliest <= latest
    ? earliest <= time && time <= latest
    : earliest <= time || time <= latest;
}

/** Returns the current schedules that are neither stopped nor ended before `today`. */
export function listOngoingSchedules(
  medications: readonly MedicationDraft[],
  today: LocalDate,
): MedicationSchedule[] {
  return medications
    .filter(medication => getMedicationStatus(medication, today) === 'current')
    .map(getCurrentSchedule);
}

/** Returns the earliest morning dose time that is not after `morningTime`, or null. */
export function findDoseTimeBeforeMeasurement(
  schedules: readonly MedicationSchedule[],
  morningTime: LocalTime,
): LocalTime | null {
  const [earliestTime] = schedules
    .flatMap(({ times }) => times.map(({ time }) => time))
    .filter(time => MORNING_START_TIME <= time && time <= morningTime)
    .sort();
  return earliestTime ?? null;
}
