import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ScriptId } from '../../coach/script';
import { addDays } from '../../domain/localTime';
import { createNaturalId } from '../../domain/recordIds';
import { selectLocalNow } from '../clock/clockSlice';
import { selectMedicationReviewDueKey } from '../medicationReview/medicationReviewSelectors';
import { selectLatestClosedWeek } from '../protocolWeek/protocolWeekSelectors';
import { selectOpenRecommendations } from '../recommendations/recommendationSelectors';
import { selectRecordsInRange } from '../records/recordSelectors';
import { selectSleepEntry } from '../sleep/sleepSelectors';
import {
  selectSleepWindow,
  selectTherapyProgress,
} from '../sleepTherapy/sleepTherapySelectors';
import type { RootState } from '../types';
import { selectScript } from './coachSelectors';
import {
  MAX_DATE,
  selectConversation,
  selectHasTranscript,
} from './conversationSelectors';
import {
  selectLastWeekStartDate,
  selectReviewableGoals,
} from './facts/goalFacts';

interface DueScriptRule {
  scriptId: ScriptId;
  /** Returns a key for the occasion that makes the script due, else undefined. */
  selectDueKey(state: RootState): string | undefined;
}

/** The synced result card marks a week as reported on every phone. */
function selectUnreportedWeekStartDate(state: RootState) {
  const startDate = selectLatestClosedWeek(state)?.range.from;
  if (!startDate) {
    return undefined;
  }
  // Messages are indexed by UTC date, which can precede the local date.
  const from = addDays(startDate, -1);
  return selectRecordsInRange(state, 'chatMessages', from, MAX_DATE).some(
    ({ card }) => card?.kind === 'weekResult' && card.reference === startDate,
  )
    ? undefined
    : startDate;
}

/** A night of a therapy is due from the therapy's rise time on. */
function selectUnrecordedNightDate(state: RootState) {
  const progress = selectTherapyProgress(state);
  const { date, time } = selectLocalNow(state);
  return progress?.status === 'active' &&
    time >= progress.therapy.riseTime &&
    selectSleepWindow(state, date) &&
    !selectSleepEntry(state, date)
    ? date
    : undefined;
}

/** A review is due only if a goal has had the whole of last week. */
function selectGoalReviewWeekStartDate(state: RootState) {
  const startDate = selectLastWeekStartDate(state);
  return selectReviewableGoals(state, startDate).length > 0
    ? startDate
    : undefined;
}

/** The scripts that open the chat in place of the menu, highest priority first. */
const DUE_SCRIPT_RULES = [
  { scriptId: 'weekResult', selectDueKey: selectUnreportedWeekStartDate },
  { scriptId: 'medicationReview', selectDueKey: selectMedicationReviewDueKey },
  { scriptId: 'sleepCheckIn', selectDueKey: selectUnrecordedNightDate },
  { scriptId: 'goalReview', selectDueKey: selectGoalReviewWeekStartDate },
] as const satisfies readonly DueScriptRule[];

const DUE_SCRIPT_IDS = DUE_SCRIPT_RULES.map(({ scriptId }) => scriptId);

const createConversationId = weakMapMemoize(createNaturalId);

/**
 * Returns the conversation id, equal on every phone, of the occasion that makes
 * `scriptId` due. Returns undefined once that conversation is finished or declined.
 */
export function selectDueConversationId(state: RootState, scriptId: ScriptId) {
  const dueKey = DUE_SCRIPT_RULES.find(
    rule => rule.scriptId === scriptId,
  )?.selectDueKey(state);
  if (!dueKey || !selectScript(state, scriptId)) {
    return undefined;
  }
  const conversationId = createConversationId(scriptId, dueKey);
  return selectHasTranscript(state, conversationId)
    ? undefined
    : conversationId;
}

/** Prefers the conversation that was updated last. Ignores the menu. */
export function selectUnfinishedScriptId(state: RootState) {
  const scriptIds = DUE_SCRIPT_IDS.filter(
    scriptId =>
      selectConversation(state, scriptId) && selectScript(state, scriptId),
  );
  return (
    scriptIds.find(
      scriptId => scriptId === state.conversation.latestScriptId,
    ) ?? scriptIds[0]
  );
}

/** An unfinished conversation takes precedence over a script that became due later. */
export function selectDueScriptId(state: RootState) {
  return (
    selectUnfinishedScriptId(state) ??
    DUE_SCRIPT_IDS.find(scriptId => selectDueConversationId(state, scriptId))
  );
}

/** Counts the due or unfinished scripts and the recommendations not yet seen on this phone. */
export function selectUnreadCount(state: RootState): number {
  const scriptIds = DUE_SCRIPT_IDS.filter(
    scriptId =>
      selectConversation(state, scriptId) ??
      selectDueConversationId(state, scriptId),
  );
  const { seenRuleIds } = state.conversation;
  const unseenRecommendations = selectOpenRecommendations(state).filter(
    ({ ruleId }) => !seenRuleIds.includes(ruleId),
  );
  return scriptIds.length + unseenRecommendations.length;
}
