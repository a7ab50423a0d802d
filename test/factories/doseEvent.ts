import { createDoseEvent } from '../../src/domain/doses';
import { listScheduledDoses } from '../../src/domain/doseSchedule';
import type { DateRange } from '../../src/domain/localTime';
import type {
  DoseAnswer,
  DoseEvent,
  Medication,
} from '../../src/domain/records';
import { DEFAULT_TIME_ZONE } from '../fakes/FakeClock';

/** Answers every dose of `medication` in `range` on time. */
export function buildDoseEvents(
  medication: Medication,
  range: DateRange,
  answer: DoseAnswer = 'taken',
): DoseEvent[] {
  return listScheduledDoses([medication], range, DEFAULT_TIME_ZONE).map(
    dose => ({
      ...createDoseEvent(dose, answer, dose.scheduledAt),
      createdAt: dose.scheduledAt,
      updatedAt: dose.scheduledAt,
    }),
  );
}
