import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listOpenRules } from '../../coach/recommendations/openRules';
import {
  MAX_COOLDOWN_DAYS,
  type RuleAction,
} from '../../coach/recommendations/rule';
import {
  formatRuleTexts,
  type RuleTexts,
} from '../../coach/recommendations/ruleText';
import { addDays, toLocalDateTime } from '../../domain/localTime';
import { selectTimeZone, selectToday } from '../clock/clockSlice';
import { selectContent } from '../content/contentSlice';
import { selectGlucoseUnit } from '../glucose/glucoseSelectors';
import { selectContentItems } from '../learn/learnSelectors';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectLatestClosedWeek } from '../protocolWeek/protocolWeekSelectors';
import {
  selectAllRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';
import { ACTION_ROUTES, type ActionRoute } from './actionRoutes';
import { selectRuleFacts } from './factSelectors';

const STRATEGY_RULE_ID = 'lowAdherence';

export interface OpenRecommendation extends RuleTexts {
  ruleId: string;
  action: RuleAction;
  route: ActionRoute;
}

/** Omits a rule whose action this app version lacks, or whose lesson is not served. */
const selectActionableRules = createSelector(
  [(state: RootState) => selectContent(state).rules, selectContentItems],
  (rules, items) =>
    rules.filter(
      ({ action, itemId }) =>
        action in ACTION_ROUTES &&
        (!itemId || items.some(({ id }) => id === itemId)),
    ),
);

function selectRecentResponses(state: RootState) {
  const today = selectToday(state);
  // A response from a time zone further east can be dated tomorrow.
  return selectRecordsInRange(
    state,
    'recommendations',
    addDays(today, -MAX_COOLDOWN_DAYS),
    addDays(today, 1),
  );
}

/** An agreed strategy is a response to `STRATEGY_RULE_ID`, which suggests one. */
const selectResponses = createSelector(
  [
    selectRecentResponses,
    (state: RootState) => selectAllRecords(state, 'adherenceReviews'),
    selectTimeZone,
  ],
  (responses, reviews, timeZone) => [
    ...responses,
    ...reviews
      .filter(({ strategy }) => strategy !== null)
      .slice(-1)
      .map(({ updatedAt }) => ({
        ruleId: STRATEGY_RULE_ID,
        date: toLocalDateTime(new Date(updatedAt), timeZone).date,
      })),
  ],
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** Returns at most three, highest priority first, with texts in the app's language. */
export const selectOpenRecommendations = createSelector(
  [
    selectActionableRules,
    selectRuleFacts,
    selectResponses,
    (state: RootState) => selectLatestClosedWeek(state)?.range.from,
    selectToday,
    selectLanguage,
    selectGlucoseUnit,
  ],
  (rules, facts, responses, startDate, today, language, unit) =>
    listOpenRules(rules, facts, responses, today).map(
      (rule): OpenRecommendation => ({
        ruleId: rule.id,
        action: rule.action,
        route: ACTION_ROUTES[rule.action]({
          itemId: rule.itemId ?? '',
          startDate,
        }),
        ...formatRuleTexts(rule, facts, language, unit),
      }),
    ),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
