import { classifyBloodPressure, type BloodPressure } from './bloodPressure';
import { getInitialTarget, GOAL_KINDS, type GoalKind } from './goalCatalog';
import type { LocalDate } from './localTime';

const LOW_DAILY_STEP_COUNT = 5000;
const BALANCE_TRAINING_AGE = 65;

export interface SuggestionFacts {
  age: number;
  hasHypertension: boolean;
  hasType2Diabetes: boolean;
  /** Recent means; null without data. */
  averagePressure: BloodPressure | null;
  averageStepCount: number | null;
}

export type SuggestionReason =
  'raisedPressure' | 'diabetes' | 'lowStepCount' | 'hypertension' | 'age';

export interface GoalSuggestion {
  kind: GoalKind;
  target: number;
  /** Null for a general suggestion. */
  reason: SuggestionReason | null;
}

interface SuggestionRule {
  reason: SuggestionReason;
  kinds: readonly GoalKind[];
  isApplicable(facts: SuggestionFacts): boolean;
}

function getPressureCategory({ averagePressure: pressure }: SuggestionFacts) {
  return pressure && classifyBloodPressure(pressure.sys, pressure.dia);
}

/** In order of priority. */
const RULES: readonly SuggestionRule[] = [
  {
    reason: 'raisedPressure',
    kinds: ['lowSalt', 'alcoholFree', 'breathing'],
    isApplicable: facts =>
      (getPressureCategory(facts) ?? 'normal') !== 'normal',
  },
  {
    reason: 'diabetes',
    kinds: ['walkAfterMeal', 'unsweetenedDrinks', 'wholeGrains'],
    isApplicable: facts => facts.hasType2Diabetes,
  },
  {
    reason: 'lowStepCount',
    kinds: ['walk'],
    isApplicable: ({ averageStepCount }) =>
      averageStepCount !== null && averageStepCount < LOW_DAILY_STEP_COUNT,
  },
  {
    reason: 'hypertension',
    kinds: ['lowSalt', 'fruitVegetables', 'activeMinutes'],
    isApplicable: facts => facts.hasHypertension,
  },
  {
    reason: 'age',
    kinds: ['balance', 'strength'],
    isApplicable: facts => facts.age >= BALANCE_TRAINING_AGE,
  },
];

/** Not promoted while the average is high or very high. */
const STRENUOUS_KINDS: readonly GoalKind[] = ['strength', 'activeMinutes'];

/** Returns the completed years of life on `date`. */
export function calculateAge(dateOfBirth: LocalDate, date: LocalDate): number {
  const yearCount = Number(date.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return date.slice(5) < dateOfBirth.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns every kind outside `excludedKinds`, the most relevant first. */
export function listGoalSuggestions(
  facts: SuggestionFacts,
  excludedKinds: readonly string[],
): GoalSuggestion[] {
  const rules = RULES.filter(rule => rule.isApplicable(facts));
  const category = getPressureCategory(facts);
  const isPressureHigh = category === 'high' || category === 'veryHigh';
  const promotedKinds = rules
    .flatMap(rule => rule.kinds)
    .filter(kind => !(isPressureHigh && STRENUOUS_KINDS.includes(kind)));
  return [...new Set([...promotedKinds, ...GOAL_KINDS])]
    .filter(kind => !excludedKinds.includes(kind))
    .map(kind => ({
      kind,
      target: getInitialTarget(kind, facts.age),
      reason: promotedKinds.includes(kind)
        ? (rules.find(rule => rule.kinds.includes(kind))?.reason ?? null)
        : null,
    }));
}
