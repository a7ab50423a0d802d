import type { Dose } from '../../domain/doses';
import { addDays, type LocalDate } from '../../domain/localTime';
import type { Medication, MedicationSchedule } from '../../domain/records';

export type Dosage = Pick<
  MedicationSchedule,
  'name' | 'doseText' | 'times' | 'weekdays'
>;

/** A period in which one medication's name, dose and amounts were constant. */
export interface Regimen {
  medicationId: string;
  /** The period's last schedule version. */
  schedule: Dosage;
  from: LocalDate;
  /** Inclusive; null while no end is known. */
  to: LocalDate | null;
}

export interface MedicationChange {
  date: LocalDate;
  kind: 'started' | 'changed' | 'stopped';
  schedule: Dosage;
}

// Times of day are left out: moving a reminder does not change the treatment.
function getRegimenKey({ name, doseText, times, weekdays }: Dosage) {
  const quantities = times.map(({ quantity }) => quantity ?? 1);
  return JSON.stringify([name, doseText, quantities, weekdays]);
}

function isContiguous(
  previous: Regimen | undefined,
  next: Regimen | undefined,
) {
  return Boolean(previous?.to && addDays(previous.to, 1) === next?.from);
}

/** Returns the regimens oldest first. A date belongs to its last version. */
export function listRegimens({ id, schedules }: Medication): Regimen[] {
  const regimens: Regimen[] = [];
  for (const [index, schedule] of schedules.entries()) {
    const { active, startDate, endDate, effectiveDate } = schedule;
    const nextDate = schedules[index + 1]?.effectiveDate;
    // The first start date may precede the day the medication was entered.
    const from =
      index === 0 || startDate > effectiveDate ? startDate : effectiveDate;
    const [to = null] = [endDate, nextDate && addDays(nextDate, -1)]
      .filter(Boolean)
      .sort();
    if (!active || (to !== null && to < from)) {
      continue;
    }
    const regimen = { medicationId: id, schedule, from, to };
    const previous = regimens.at(-1);
    if (
      previous &&
      isContiguous(previous, regimen) &&
      getRegimenKey(previous.schedule) === getRegimenKey(schedule)
    ) {
      Object.assign(previous, { schedule, to });
    } else {
      regimens.push(regimen);
    }
  }
  return regimens;
}

/** `regimens` are those of one medication. A stop is dated on the first day without it. */
export function listChanges(regimens: Regimen[]): MedicationChange[] {
  return regimens.flatMap((regimen, index) => {
    const { from, to, schedule } = regimen;
    const isChange = isContiguous(regimens[index - 1], regimen);
    const changes: MedicationChange[] = [
      { date: from, kind: isChange ? 'changed' : 'started', schedule },
    ];
    if (to !== null && !isContiguous(regimen, regimens[index + 1])) {
      changes.push({ date: addDays(to, 1), kind: 'stopped', schedule });
    }
    return changes;
  });
}

/**
 * Returns the latest of `regimens` that had begun with the name and strength of
 * `dose`. On the day of an edit, earlier doses belong to the previous regimen.
 */
export function findRegimen(
  regimens: Regimen[],
  dose: Dose,
): Regimen | undefined {
  return regimens
    .filter(
      ({ medicationId, schedule, from }) =>
        medicationId === dose.medicationId &&
        schedule.name === dose.name &&
        schedule.doseText === dose.doseText &&
        from <= dose.date,
    )
    .at(-1);
}
