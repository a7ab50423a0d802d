import { listConditions, listPlaceholderFacts } from './stepContents';
import type { CoachFact, CoachScript, ScriptValue } from './script';
import { CARD_REFERENCE_FACTS } from './transcript';

/** A record, so that a fact added to the API is a type error here. */
export const FACT_AREAS = {
  doseTimeBeforeMeasurement: 'setup',
  hasDoseBeforeMeasurement: 'setup',
  hasMeasurements: 'setup',
  hasNotificationPermission: 'setup',
  isExactAlarmDenied: 'setup',
  medicationCount: 'setup',
  newWeekStartsToday: 'setup',

  closedWeekSessionCount: 'week',
  closedWeekStartDate: 'week',
  isClosedWeekCompleted: 'week',
  isNextWeekDue: 'week',
  isWeekActive: 'week',
  nextWeekOfferDate: 'week',

  recentAdherencePercent: 'recent',
  recentCategory: 'recent',
  recentDia: 'recent',
  recentSessionCount: 'recent',
  recentSleepDuration: 'recent',
  recentSleepEfficiency: 'recent',
  recentSleepEntryCount: 'recent',
  recentSys: 'recent',

  hasSleepEntry: 'sleep',
  sleepConflict: 'sleep',
  sleepDate: 'sleep',
  sleepDateText: 'sleep',
  sleepUncountedMinutes: 'sleep',

  activeGoalCount: 'goal',
  canEaseGoal: 'goal',
  canRaiseGoal: 'goal',
  goalChangeCount: 'goal',
  goalChangeSummary: 'goal',
  goalId: 'goal',
  goalTarget: 'goal',
  goalTargetValue: 'goal',
  goalWeekReference: 'goal',
  goalWeekStartDate: 'goal',
  goalWeekText: 'goal',
  hasUnreviewedGoal: 'goal',
  isGoalAchieved: 'goal',
  isGoalWeekFull: 'goal',
  onTrackGoalCount: 'goal',
  reviewableGoalCount: 'goal',

  isMedicationReviewDue: 'medicationReview',
  isReviewOnTarget: 'medicationReview',
  reviewCompleteDayCount: 'medicationReview',
  reviewPattern: 'medicationReview',
  reviewPatternMedication: 'medicationReview',
  reviewPatternWeekday: 'medicationReview',
  reviewPercent: 'medicationReview',
  reviewUnratedStrategy: 'medicationReview',
  reviewWeekStartDate: 'medicationReview',
} as const satisfies Record<CoachFact, string>;

export type FactArea = (typeof FACT_AREAS)[CoachFact];

export type AreaFacts<Area extends FactArea> = {
  [
    Fact in CoachFact as (typeof FACT_AREAS)[Fact] extends Area ? Fact : never
  ]: ScriptValue;
};

/** Returns the areas of the facts that the conditions, texts and cards of `script` read. */
export function listFactAreas({ steps }: CoachScript): FactArea[] {
  const facts = steps.flatMap(step => [
    ...listConditions(step).map(({ fact }) => fact),
    ...listPlaceholderFacts(step),
    step.card && CARD_REFERENCE_FACTS[step.card],
  ]);
  return [...new Set(facts.flatMap(fact => (fact ? FACT_AREAS[fact] : [])))];
}
