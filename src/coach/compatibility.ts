import { COMPARISONS } from './conditions';
import type {
  CoachAction,
  CoachCard,
  CoachCondition,
  CoachFact,
  CoachInput,
  CoachScript,
  CoachStep,
} from './script';
import { PLACEHOLDER_PATTERN } from './transcript';

// Records, not arrays, so that a member added to the API is a type error here.
const ACTIONS: Record<CoachAction, true> = {
  addMedication: true,
  completeOnboarding: true,
  openBloodPressureDiary: true,
  openExactAlarmSettings: true,
  requestNotificationPermission: true,
  startMeasurement: true,
  startProtocolWeek: true,
};
const FACTS: Record<CoachFact, true> = {
  closedWeekSessionCount: true,
  closedWeekStartDate: true,
  doseTimeBeforeMeasurement: true,
  hasDoseBeforeMeasurement: true,
  hasMeasurements: true,
  hasNotificationPermission: true,
  isClosedWeekCompleted: true,
  isExactAlarmDenied: true,
  isNextWeekDue: true,
  isWeekActive: true,
  medicationCount: true,
  newWeekStartsToday: true,
  nextWeekOfferDate: true,
};
const CARDS: Record<CoachCard, true> = { medications: true, weekResult: true };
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
  return isAbsentOrKnown(fact, FACTS) && operator in COMPARISONS;
}

function arePlaceholdersSupported(template: string): boolean {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].every(
    ([, source, name]) => source !== 'fact' || isAbsentOrKnown(name, FACTS),
  );
}

function isStepSupported({ text, card, input, branches }: CoachStep): boolean {
  const replies = input?.type === 'replies' ? input.replies : [];
  const conditions = [...(branches ?? []), ...replies].flatMap(
    guard => guard.when ?? [],
  );
  return (
    Object.values(text ?? {}).every(arePlaceholdersSupported) &&
    isAbsentOrKnown(card, CARDS) &&
    isAbsentOrKnown(input?.type, INPUT_TYPES) &&
    replies.every(reply => isAbsentOrKnown(reply.action, ACTIONS)) &&
    conditions.every(isConditionSupported)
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
