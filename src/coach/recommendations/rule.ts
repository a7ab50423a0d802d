import type { Schemas } from '../../domain/records';
import type { ScriptValue } from '../script';

export type RecommendationRule = Schemas['RecommendationRule'];
export type RuleAction = Schemas['RuleAction'];
export type RuleFact = Schemas['RuleFact'];

/** A fact without data is `null`. */
export type RuleFacts = Record<RuleFact, ScriptValue>;

export const MAX_COOLDOWN_DAYS = 90;
