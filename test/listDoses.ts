import { listScheduledDoses } from '../src/domain/doseSchedule';
import type { MedicationDraft } from '../src/domain/medication';
import { DEFAULT_TIME_ZONE } from './fakes/FakeClock';

export function listDoses(
  medication: MedicationDraft,
  from: string,
  to = from,
) {
  return listScheduledDoses([medication], { from, to }, DEFAULT_TIME_ZONE);
}
