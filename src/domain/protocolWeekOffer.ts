import { addDays, type LocalDate } from './localTime';
import { getCurrentSchedule, type MedicationDraft } from './medication';
import type { ProtocolWeekSummary } from './protocolWeek';
import type { MedicationSchedule } from './records';

const REGULAR_INTERVAL_DAYS = 28;
const MEDICATION_CHANGE_INTERVAL_DAYS = 14;

export interface WeekOffer {
  reason: 'interval' | 'incomplete' | 'medicationChange';
  /** The first day on which the coach offers the week. */
  date: LocalDate;
  isDue: boolean;
}

/** Omits the times of day: moving a dose does not change the treatment. */
function serializeDosage(schedule: MedicationSchedule): string {
  const { name, doseText, weekdays, active, times } = schedule;
  const quantities = times.map(({ quantity }) => quantity).sort();
  return JSON.stringify([name, doseText, weekdays, active, quantities]);
}

function listChangeDates(medication: MedicationDraft): LocalDate[] {
  const dosages = medication.schedules.map(serializeDosage);
  const editDates = medication.schedules
    .filter((_, index) => dosages[index] !== dosages[index - 1])
    .map(({ effectiveDate, startDate }) =>
      startDate > effectiveDate ? startDate : effectiveDate,
    );
  const { active, endDate } = getCurrentSchedule(medication);
  return active && endDate ? [...editDates, addDays(endDate, 1)] : editDates;
}

/** Returns the earliest offer that follows `latestWeek`, or null while it is active. */
export function getNextWeekOffer(
  latestWeek: Pick<ProtocolWeekSummary, 'status' | 'range'>,
  medications: readonly MedicationDraft[],
  today: LocalDate,
): WeekOffer | null {
  const { status, range } = latestWeek;
  if (status === 'active') {
    return null;
  }
  if (status === 'incomplete') {
    return { reason: 'incomplete', date: today, isDue: true };
  }
  // The week's average already reflects changes up to day 1.
  const changeDate = medications
    .flatMap(listChangeDates)
    .filter(date => range.from < date && date <= today)
    .sort()
    .at(-1);
  const regularDate = addDays(range.to, REGULAR_INTERVAL_DAYS);
  const followUpDate =
    changeDate && addDays(changeDate, MEDICATION_CHANGE_INTERVAL_DAYS);
  const date =
    followUpDate && followUpDate < regularDate ? followUpDate : regularDate;
  return {
    reason: date === regularDate ? 'interval' : 'medicationChange',
    date,
    isDue: date <= today,
  };
}
