import { reuseDoseTimeIds, sortDoseTimes } from './doseTimes';
import {
  getIsoWeekday,
  resolveLocalTime,
  toLocalDateTime,
  type LocalDate,
} from './localTime';
import { ISO_WEEKDAYS, type MedicationInput } from './medicationInput';
import type {
  DoseTime,
  MedicationSchedule,
  MedicationStock,
  RecordDraft,
} from './records';

export type MedicationDraft = RecordDraft<'medications'>;

export interface ChangeContext {
  now: Date;
  timeZone: string;
  createId(): string;
}

type ScheduleDays = Pick<
  MedicationSchedule,
  'weekdays' | 'startDate' | 'endDate'
>;

export function getCurrentSchedule({
  id,
  schedules,
}: MedicationDraft): MedicationSchedule {
  const schedule = schedules.at(-1);
  if (!schedule) {
    throw new Error(`Medication ${id} has an empty schedules array`);
  }
  return schedule;
}

export type MedicationStatus = 'current' | 'stopped' | 'ended';

/** A medication with a future start date is current. */
export function getMedicationStatus(
  medication: MedicationDraft,
  today: LocalDate,
): MedicationStatus {
  const { active, endDate } = getCurrentSchedule(medication);
  if (!active) {
    return 'stopped';
  }
  return endDate !== null && endDate < today ? 'ended' : 'current';
}

export function isMedicationStopped(
  medications: readonly MedicationDraft[],
  medicationId: string,
): boolean {
  return medications.some(
    medication =>
      medication.id === medicationId && !getCurrentSchedule(medication).active,
  );
}

/** Returns "Ramipril 5 mg", or the name alone if `doseText` is empty. */
export function formatMedicationLabel({
  name,
  doseText,
}: Pick<MedicationSchedule, 'name' | 'doseText'>): string {
  return `${name} ${doseText}`.trim();
}

export function isScheduledOnDate(
  { weekdays, startDate, endDate }: ScheduleDays,
  date: LocalDate,
): boolean {
  return (
    startDate <= date &&
    (endDate === null || date <= endDate) &&
    weekdays.includes(getIsoWeekday(date))
  );
}

export function toMedicationInput(
  medication: MedicationDraft,
): MedicationInput {
  const { name, doseText, times, weekdays, startDate, endDate } =
    getCurrentSchedule(medication);
  const stockQuantity = medication.stock?.quantity ?? null;
  return { name, doseText, times, weekdays, startDate, endDate, stockQuantity };
}

/** Returns today's times of `input` that lie before the current minute. */
export function listPassedTimes(
  input: MedicationInput,
  now: Date,
  timeZone: string,
): DoseTime[] {
  const { date, time: currentTime } = toLocalDateTime(now, timeZone);
  if (!isScheduledOnDate(input, date)) {
    return [];
  }
  const currentMinute = resolveLocalTime(date, currentTime, timeZone);
  return sortDoseTimes(input.times).filter(
    ({ time }) => resolveLocalTime(date, time, timeZone) < currentMinute,
  );
}

/** Case and surrounding spaces don't matter; stopped and ended medications don't count. */
export function isDuplicateName(
  medications: readonly MedicationDraft[],
  name: string,
  today: LocalDate,
): boolean {
  const normalizeName = (text: string) => text.trim().toLowerCase();
  return medications.some(
    medication =>
      getMedicationStatus(medication, today) === 'current' &&
      normalizeName(getCurrentSchedule(medication).name) ===
        normalizeName(name),
  );
}

function getEffectiveFields({ now, timeZone }: ChangeContext) {
  const { date, time } = toLocalDateTime(now, timeZone);
  return { effectiveDate: date, effectiveTime: time };
}

/** The field and element order is fixed, so equal content has equal JSON. */
function toScheduleContent(input: Omit<MedicationInput, 'stockQuantity'>) {
  return {
    name: input.name,
    doseText: input.doseText,
    times: sortDoseTimes(input.times).map(({ id, time, quantity }) => ({
      id,
      time,
      quantity,
    })),
    weekdays: ISO_WEEKDAYS.filter(weekday => input.weekdays.includes(weekday)),
    startDate: input.startDate,
    endDate: input.endDate,
  };
}

export function createStock(
  quantity: number | null,
  now: Date,
): MedicationStock | null {
  return quantity === null ? null : { quantity, countedAt: now.toISOString() };
}

/** The schedule takes effect at midnight, so today's passed times are doses too. */
export function createMedication(
  input: MedicationInput,
  context: ChangeContext,
): MedicationDraft {
  const schedule: MedicationSchedule = {
    ...getEffectiveFields(context),
    effectiveTime: '00:00',
    ...toScheduleContent(input),
    active: true,
  };
  return {
    id: context.createId(),
    schedules: [schedule],
    stock: createStock(input.stockQuantity, context.now),
  };
}

function appendSchedule(
  medication: MedicationDraft,
  changes: Partial<MedicationSchedule>,
  context: ChangeContext,
): MedicationDraft {
  const { id, schedules, stock } = medication;
  const schedule: MedicationSchedule = {
    ...getCurrentSchedule(medication),
    ...getEffectiveFields(context),
    ...changes,
  };
  return { id, schedules: [...schedules, schedule], stock };
}

/** Appends a schedule version, unless `input` leaves it unchanged. Keeps the stock. */
export function editMedication(
  medication: MedicationDraft,
  input: MedicationInput,
  context: ChangeContext,
): MedicationDraft {
  const current = getCurrentSchedule(medication);
  const content = toScheduleContent({
    ...input,
    times: reuseDoseTimeIds(current.times, input.times, context.createId),
  });
  const isScheduleUnchanged =
    JSON.stringify(content) === JSON.stringify(toScheduleContent(current));
  return isScheduleUnchanged
    ? medication
    : appendSchedule(medication, content, context);
}

/** Ends the doses that are not due yet and keeps the history. */
export function stopMedication(
  medication: MedicationDraft,
  context: ChangeContext,
): MedicationDraft {
  return appendSchedule(medication, { active: false }, context);
}

/** Schedules doses from now on and removes an end date that has passed. */
export function resumeMedication(
  medication: MedicationDraft,
  context: ChangeContext,
): MedicationDraft {
  const { endDate } = getCurrentSchedule(medication);
  const { effectiveDate } = getEffectiveFields(context);
  const hasEnded = endDate !== null && endDate < effectiveDate;
  return appendSchedule(
    medication,
    { active: true, endDate: hasEnded ? null : endDate },
    context,
  );
}
