import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import type { Recommendation } from '../../domain/records';
import { COMPARISONS } from '../conditions';
import { PLACEHOLDER_PATTERN } from '../stepContents';
import type { RecommendationRule, RuleFacts } from './rule';

const MAX_OPEN_COUNT = 3;

type RuleResponse = Pick<Recommendation, 'ruleId' | 'date'>;

/** A newer server may name facts that `facts` lacks; they count as having no data. */
function getFactValue(facts: Partial<RuleFacts>, name = '') {
  return facts[name as keyof RuleFacts] ?? null;
}

function listPlaceholderNames(rule: RecommendationRule) {
  return [rule.title, rule.text, rule.reason, rule.actionLabel]
    .flatMap(text => Object.values(text))
    .flatMap(template => [...template.matchAll(PLACEHOLDER_PATTERN)])
    .map(([, , name]) => name);
}

/** False if a condition or placeholder has no data, or an operator is unknown. */
function isRuleMatched(
  rule: RecommendationRule,
  facts: Partial<RuleFacts>,
): boolean {
  return (
    rule.when.every(({ fact, operator, value }) => {
      const actual = getFactValue(facts, fact);
      return (
        actual !== null &&
        operator in COMPARISONS &&
        COMPARISONS[operator](actual, value)
      );
    }) &&
    listPlaceholderNames(rule).every(name => getFactValue(facts, name) !== null)
  );
}

/**
 * Returns the open rules, highest priority first and one per group. A cool-down
 * covers the rest of the group, except for rules with a higher priority.
 */
export function listOpenRules(
  rules: readonly RecommendationRule[],
  facts: Partial<RuleFacts>,
  responses: readonly RuleResponse[],
  today: LocalDate,
): RecommendationRule[] {
  const rulesInCooldown = rules.filter(({ id, cooldownDays }) =>
    responses.some(
      ({ ruleId, date }) =>
        ruleId === id && countDaysBetween(date, today) < cooldownDays,
    ),
  );
  const isInCooldown = (rule: RecommendationRule) =>
    rulesInCooldown.some(
      ({ group, priority }) =>
        group === rule.group && priority >= rule.priority,
    );
  return rules
    .filter(rule => !isInCooldown(rule) && isRuleMatched(rule, facts))
    .sort((first, second) => second.priority - first.priority)
    .filter(
      (rule, index, sortedRules) =>
        sortedRules.findIndex(({ group }) => group === rule.group) === index,
    )
    .slice(0, MAX_OPEN_COUNT);
}
