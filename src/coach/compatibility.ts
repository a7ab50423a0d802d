import { COMPARISONS } from './conditions';
import { FACT_AREAS } from './facts';
import type {
  CoachAction,
  CoachCard,
  CoachCondition,
  CoachInput,
  CoachScript,
  CoachStep,
} from './script';
import {
  listConditions,
  listPlaceholderFacts,
  listReplies,
} from './stepContents';

// Records, not arrays, so that a member added to the API is a type error here.
const ACTIONS: Record<CoachAction, true> = {
  addMedication: true,
  completeOnboarding: true,
  openBloodPressureDiary: true,
  openExactAlarmSettings: true,
  openGoalSuggestions: true,
  openLearn: true,
  openMedicationDiary: true,
  openPlan: true,
  openReport: true,
  openSleepDiary: true,
  openSleepTherapy: true,
  requestNotificationPermission: true,
  saveGoalTargets: true,
  saveMedicationReview: true,
  saveSleepEntry: true,
  startGoalReview: true,
  startMeasurement: true,
  startMedicationReview: true,
  startProtocolWeek: true,
  startSleepCheckIn: true,
};
const CARDS: Record<CoachCard, true> = {
  goalWeek: true,
  medicationReview: true,
  medications: true,
  sleepEntry: true,
  weekResult: true,
};
const INPUT_TYPES: Record<CoachInput['type'], true> = {
  number: true,
  replies: true,
  text: true,
  time: true,
};

function isAbsentOrKnown(name: string | null | undefined, table: object) {
  return !name || name in table;
}

export function isCardSupported(kind: string): kind is CoachCard {
  return kind in CARDS;
}

function isConditionSupported({ fact, operator }: CoachCondition): boolean {
  return isAbsentOrKnown(fact, FACT_AREAS) && operator in COMPARISONS;
}

function isStepSupported(step: CoachStep): boolean {
  return (
    listPlaceholderFacts(step).every(fact => fact in FACT_AREAS) &&
    isAbsentOrKnown(step.card, CARDS) &&
    isAbsentOrKnown(step.input?.type, INPUT_TYPES) &&
    listReplies(step).every(reply => isAbsentOrKnown(reply.action, ACTIONS)) &&
    listConditions(step).every(isConditionSupported)
  );
}

function listSuccessorIds({ branches, next }: CoachStep): string[] {
  return [...(branches ?? []), { next }].flatMap(edge => edge.next ?? []);
}

/** Removes steps that lead only to inputs or removed steps; what remains is a loop. */
function hasLoopWithoutInput(steps: CoachStep[]): boolean {
  const automaticSteps = steps.filter(step => !step.input);
  const automaticIds = new Set(automaticSteps.map(step => step.id));
  const remainingSteps = automaticSteps.filter(step =>
    listSuccessorIds(step).some(id => automaticIds.has(id)),
  );
  if (remainingSteps.length === automaticSteps.length) {
    return remainingSteps.length > 0;
  }
  return hasLoopWithoutInput(remainingSteps);
}

/**
 * Returns whether this app version can run `script` to its end. A newer server
 * may serve actions, facts, cards and inputs that the app does not have yet.
 */
export function isScriptSupported({ steps }: CoachScript): boolean {
  const stepIds = new Set(steps.map(step => step.id));
  return (
    steps.every(isStepSupported) &&
    steps.flatMap(listSuccessorIds).every(id => stepIds.has(id)) &&
    !hasLoopWithoutInput(steps)
  );
}
