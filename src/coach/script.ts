import type { Schemas } from '../domain/records';

export type CoachScript = Schemas['CoachScript'];
export type CoachStep = Schemas['CoachStep'];
export type CoachInput = NonNullable<CoachStep['input']>;
export type CoachReply = Schemas['CoachReply'];
export type CoachCondition = Schemas['CoachCondition'];
export type CoachAction = Schemas['CoachAction'];
export type CoachFact = Schemas['CoachFact'];
export type CoachCard = Schemas['CoachCard'];
export type CoachIcon = Schemas['CoachIcon'];

/** `null` is a skipped answer, or a fact without data. */
export type ScriptValue = CoachCondition['value'] | null;

/** Holds only the areas that a script reads. */
export type CoachFacts = Partial<Record<CoachFact, ScriptValue>>;

/** The latest answer to each step, by step id. */
export type AnswerValues = Partial<Record<string, ScriptValue>>;

/** What conditions and placeholders can read. */
export interface ScriptScope {
  facts: CoachFacts;
  answers: AnswerValues;
}

/** The ids of the scripts that the app starts. */
export type ScriptId =
  'onboarding' | 'menu' | 'weekResult' | RequestableScriptId;

/** The scripts that the user can start at any time. */
export type RequestableScriptId =
  'goalReview' | 'medicationReview' | 'sleepCheckIn';
