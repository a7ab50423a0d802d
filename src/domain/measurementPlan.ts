import {
  addDays,
  getIsoWeekday,
  isDateInRange,
  listDates,
  type LocalDate,
} from './localTime';
import { getProtocolWeekRange, type ProtocolSlotName } from './protocolWeek';
import type { Profile } from './records';

type MeasurementFrequency = Profile['measurementFrequency'];

/** The ISO weekdays on which measurements are planned between protocol weeks. */
export const WEEKDAYS_BY_FREQUENCY: Record<MeasurementFrequency, number[]> = {
  daily: [1, 2, 3, 4, 5, 6, 7],
  twiceWeekly: [1, 4],
  none: [],
};

/** `weekStartDate` is the start of the latest protocol week, if there is one. */
export function listPlannedSlots(
  date: LocalDate,
  weekStartDate: LocalDate | undefined,
  frequency: MeasurementFrequency,
): ProtocolSlotName[] {
  const isInProtocolWeek =
    weekStartDate !== undefined &&
    isDateInRange(date, getProtocolWeekRange(weekStartDate));
  return isInProtocolWeek ||
    WEEKDAYS_BY_FREQUENCY[frequency].includes(getIsoWeekday(date))
    ? ['morning', 'evening']
    : [];
}

/** Returns the first date after `date` with measurements planned between protocol weeks. */
export function findNextRoutineDate(
  date: LocalDate,
  frequency: MeasurementFrequency,
): LocalDate | undefined {
  return listDates({ from: addDays(date, 1), to: addDays(date, 7) }).find(
    candidate =>
      WEEKDAYS_BY_FREQUENCY[frequency].includes(getIsoWeekday(candidate)),
  );
}
