import type { ScheduledDose } from './doseSchedule';
import { HOUR_MS } from './localTime';
import type { DoseAnswer, DoseEvent, RecordDraft } from './records';

const MISSED_AFTER_MS = 3 * HOUR_MS;
const EARLY_ANSWER_MS = 2 * HOUR_MS;

export type DoseStatus = DoseAnswer | 'pending' | 'missed';

export interface Dose extends ScheduledDose {
  status: DoseStatus;
  takenAt: string | null;
}

export interface DoseGroup {
  scheduledAt: string;
  doses: [Dose, ...Dose[]];
}

export function getMissedAtMs({ scheduledAt }: ScheduledDose): number {
  return Date.parse(scheduledAt) + MISSED_AFTER_MS;
}

export function isDoseDue(dose: Dose, nowMs: number): boolean {
  return dose.status === 'pending' && Date.parse(dose.scheduledAt) <= nowMs;
}

/** True for a pending dose that is due or soon will be. */
export function isDoseImminent(dose: Dose, nowMs: number): boolean {
  return isDoseDue(dose, nowMs + EARLY_ANSWER_MS);
}

export function isDosePending({ status }: Dose): boolean {
  return status === 'pending';
}

export function isDoseAnswered({ status }: Dose): boolean {
  return status === 'taken' || status === 'skipped';
}

/**
 * Returns every dose with its status, by time. An answered dose is its event's
 * copy, so it outlasts a later edit of the schedule.
 */
export function resolveDoses(
  scheduledDoses: readonly ScheduledDose[],
  events: readonly DoseEvent[],
  nowMs: number,
): Dose[] {
  const dosesById = new Map<string, Dose>();
  for (const dose of scheduledDoses) {
    const status = nowMs < getMissedAtMs(dose) ? 'pending' : 'missed';
    dosesById.set(dose.id, { ...dose, status, takenAt: null });
  }
  for (const event of events) {
    dosesById.set(event.id, event);
  }
  return [...dosesById.values()].sort(
    (first, second) =>
      Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
  );
}

/** Groups the doses that are due at the same instant, keeping their order. */
export function groupDosesByTime(doses: readonly Dose[]): DoseGroup[] {
  const groups = new Map<string, DoseGroup>();
  for (const dose of doses) {
    const { scheduledAt } = dose;
    const group = groups.get(scheduledAt);
    if (group) {
      group.doses.push(dose);
    } else {
      groups.set(scheduledAt, { scheduledAt, doses: [dose] });
    }
  }
  return [...groups.values()];
}

export function createDoseEvent(
  dose: ScheduledDose,
  status: DoseAnswer,
  answeredAt: string,
  takenAt = answeredAt,
): RecordDraft<'doseEvents'> {
  // Not a spread: `dose` may be a stored event, with its timestamps.
  return {
    id: dose.id,
    medicationId: dose.medicationId,
    timeId: dose.timeId,
    date: dose.date,
    time: dose.time,
    scheduledAt: dose.scheduledAt,
    name: dose.name,
    doseText: dose.doseText,
    quantity: dose.quantity,
    status,
    answeredAt,
    takenAt: status === 'taken' ? takenAt : null,
  };
}
