import { resolveLocalTime } from '../../src/domain/localTime';
import {
  toMedicationInput,
  type ChangeContext,
} from '../../src/domain/medication';
import type { MedicationInput } from '../../src/domain/medicationInput';
import { createRandomId } from '../../src/domain/recordIds';
import type {
  DoseTime,
  Medication,
  MedicationSchedule,
} from '../../src/domain/records';

export function buildDoseTime(
  time: string,
  overrides: Partial<DoseTime> = {},
): DoseTime {
  return { id: createRandomId(), time, quantity: null, ...overrides };
}

/** Ramipril 5 mg, every day at 08:00 from Monday, 4 January 2027. */
export function buildMedicationSchedule(
  overrides: Partial<MedicationSchedule> = {},
): MedicationSchedule {
  return {
    effectiveDate: '2027-01-04',
    effectiveTime: '00:00',
    name: 'Ramipril',
    doseText: '5 mg',
    times: [buildDoseTime('08:00')],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: '2027-01-04',
    endDate: null,
    active: true,
    ...overrides,
  };
}

/** A medication with one schedule version. */
export function buildMedication(
  schedule: Partial<MedicationSchedule> = {},
  overrides: Partial<Medication> = {},
): Medication {
  return {
    id: createRandomId(),
    createdAt: '2027-01-04T06:00:00.000Z',
    updatedAt: '2027-01-04T06:00:00.000Z',
    schedules: [buildMedicationSchedule(schedule)],
    stock: null,
    ...overrides,
  };
}

export function buildMedicationInput(
  overrides: Partial<MedicationInput> = {},
): MedicationInput {
  return { ...toMedicationInput(buildMedication()), ...overrides };
}

/** `date` and `time` are the wall clock in Europe/Berlin. */
export function buildChangeContext(date: string, time: string): ChangeContext {
  const timeZone = 'Europe/Berlin';
  return {
    now: resolveLocalTime(date, time, timeZone),
    timeZone,
    createId: createRandomId,
  };
}

export function buildDoseTimes(...times: string[]) {
  return times.map(time => buildDoseTime(time));
}
