import {
  addDays,
  listDates,
  resolveLocalTime,
  toLocalDateTime,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from './localTime';
import {
  getCurrentSchedule,
  isScheduledOnDate,
  type MedicationDraft,
} from './medication';
import { createNaturalId } from './recordIds';
import type { MedicationSchedule } from './records';

export interface ScheduledDose {
  id: string;
  medicationId: string;
  timeId: string;
  date: LocalDate;
  /** As scheduled, also on a date where a clock change skips it. */
  time: LocalTime;
  /** ISO 8601 instant. */
  scheduledAt: string;
  name: string;
  doseText: string;
  quantity: number | null;
}

type DoseDetails = Pick<
  ScheduledDose,
  'timeId' | 'time' | 'name' | 'doseText' | 'quantity'
>;

/** Returns the instant of `time` on one date, in epoch milliseconds. */
type TimeResolver = (time: LocalTime) => number;

function createDoseId(timeId: string, date: LocalDate): string {
  return createNaturalId('dose', timeId, date);
}

// Time zone lookups dominate the cost, and medications share their times.
function createTimeResolver(date: LocalDate, timeZone: string): TimeResolver {
  const instants: Record<LocalTime, number> = {};
  return time =>
    (instants[time] ??= resolveLocalTime(date, time, timeZone).getTime());
}

function listVersionDoses(
  schedule: MedicationSchedule,
  date: LocalDate,
): DoseDetails[] {
  if (!schedule.active || !isScheduledOnDate(schedule, date)) {
    return [];
  }
  const { name, doseText } = schedule;
  return schedule.times.map(({ id, time, quantity }) => ({
    timeId: id,
    time,
    name,
    doseText,
    quantity,
  }));
}

/** Returns the doses of `schedule.effectiveDate` once `schedule` has taken effect. */
function applyVersion(
  previousDoses: DoseDetails[],
  schedule: MedicationSchedule,
  resolveTime: TimeResolver,
): DoseDetails[] {
  const effectiveMs = resolveTime(schedule.effectiveTime);
  const doses = previousDoses.filter(
    ({ time }) => resolveTime(time) <= effectiveMs,
  );
  const dueTimeIds = new Set(doses.map(({ timeId }) => timeId));

  for (const dose of listVersionDoses(schedule, schedule.effectiveDate)) {
    if (dueTimeIds.has(dose.timeId)) {
      continue;
    }
    const previous = previousDoses.find(({ timeId }) => timeId === dose.timeId);
    if (resolveTime(dose.time) >= effectiveMs) {
      doses.push(dose);
    } else if (previous) {
      // A move into the past starts tomorrow; today's dose must not be lost.
      doses.push({ ...dose, time: previous.time });
    }
  }
  return doses;
}

function listDateDoses(
  schedules: readonly MedicationSchedule[],
  date: LocalDate,
  resolveTime: TimeResolver,
): DoseDetails[] {
  // Array order decides: travel can give a later edit an earlier effective date.
  const baseIndex = schedules
    .map(({ effectiveDate }) => effectiveDate < date)
    .lastIndexOf(true);
  const base = schedules[baseIndex];
  let doses = base ? listVersionDoses(base, date) : [];
  for (const schedule of schedules.slice(baseIndex + 1)) {
    if (schedule.effectiveDate === date) {
      doses = applyVersion(doses, schedule, resolveTime);
    }
  }
  return doses;
}

function compareDoses(first: ScheduledDose, second: ScheduledDose): number {
  return Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt);
}

/** Returns the doses in `range` by time; equal times follow `medications`. */
export function listScheduledDoses(
  medications: readonly MedicationDraft[],
  range: DateRange,
  timeZone: string,
): ScheduledDose[] {
  return listDates(range).flatMap(date => {
    const resolveTime = createTimeResolver(date, timeZone);
    return medications
      .flatMap(({ id: medicationId, schedules }) =>
        listDateDoses(schedules, date, resolveTime).map(dose => ({
          ...dose,
          id: createDoseId(dose.timeId, date),
          medicationId,
          date,
          scheduledAt: new Date(resolveTime(dose.time)).toISOString(),
        })),
      )
      .sort(compareDoses);
  });
}

/** Returns the earliest dose after `now`, or `null` if none is left. */
export function findNextDose(
  medications: readonly MedicationDraft[],
  now: Date,
  timeZone: string,
): ScheduledDose | null {
  const today = toLocalDateTime(now, timeZone).date;
  const futureDoses = medications
    .flatMap(medication => {
      const { startDate } = getCurrentSchedule(medication);
      const from = startDate > today ? startDate : today;
      // Schedules repeat weekly, so 8 dates contain the next dose if one exists.
      const range = { from, to: addDays(from, 7) };
      return listScheduledDoses([medication], range, timeZone);
    })
    .filter(({ scheduledAt }) => Date.parse(scheduledAt) > now.getTime());
  return futureDoses.sort(compareDoses)[0] ?? null;
}
