import { getDisplayCategory } from './bloodPressure';
import type { LocalDate } from './localTime';
import { getMedicationStatus, type MedicationDraft } from './medication';
import type { ProtocolWeekSummary } from './protocolWeek';

export const TWO_WEEK_ADVICE_THRESHOLD = { sys: 150, dia: 95 } as const;

export type WeekAdviceLevel =
  'low' | 'normal' | 'discuss' | 'withinTwoWeeks' | 'withinDays' | 'today';

export type TreatmentStatus = 'undiagnosed' | 'untreated' | 'treated';

/** A provisional average yields advice only from the `high` category up. */
export function getWeekAdviceLevel({
  status,
  average,
}: Pick<ProtocolWeekSummary, 'status' | 'average'>): WeekAdviceLevel | null {
  if (!average) {
    return null;
  }
  const { avgSys, avgDia } = average;
  const category = getDisplayCategory(avgSys, avgDia);
  if (category === 'veryHigh') {
    return 'today';
  }
  if (category === 'high') {
    return 'withinDays';
  }
  if (status !== 'completed') {
    return null;
  }
  if (category !== 'elevated') {
    return category;
  }
  return avgSys >= TWO_WEEK_ADVICE_THRESHOLD.sys ||
    avgDia >= TWO_WEEK_ADVICE_THRESHOLD.dia
    ? 'withinTwoWeeks'
    : 'discuss';
}

/** A medication has no indication field, so any current one counts as treatment. */
export function getTreatmentStatus(
  hasHypertension: boolean,
  medications: readonly MedicationDraft[],
  today: LocalDate,
): TreatmentStatus {
  if (!hasHypertension) {
    return 'undiagnosed';
  }
  return medications.some(
    medication => getMedicationStatus(medication, today) === 'current',
  )
    ? 'treated'
    : 'untreated';
}
