import { getFinalReviewId } from '../../src/domain/adherenceReview';
import type { AdherenceReview } from '../../src/domain/records';
import { buildDoseEvents } from './doseEvent';
import { buildMedication } from './medication';

/** The review of 4–10 January 2027, finished on 11 January. */
export function buildAdherenceReview(
  overrides: Partial<AdherenceReview> = {},
): AdherenceReview {
  return {
    id: getFinalReviewId(overrides.weekStart ?? '2027-01-04'),
    createdAt: '2027-01-11T09:00:00.000Z',
    updatedAt: '2027-01-11T09:00:00.000Z',
    weekStart: '2027-01-04',
    percent: 71,
    strategy: null,
    routine: null,
    obstacle: null,
    didStrategyHelp: null,
    ...overrides,
  };
}

/** One daily dose, taken from Monday, 4 to Friday, 8 January 2027 and missed after that. */
export function buildLowAdherenceRecords() {
  const medication = buildMedication();
  return {
    medications: [medication],
    doseEvents: buildDoseEvents(medication, {
      from: '2027-01-04',
      to: '2027-01-08',
    }),
  };
}
