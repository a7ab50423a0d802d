import type { ScriptId } from '../../coach/script';
import { addDays } from '../../domain/localTime';
import { selectLatestClosedWeek } from '../protocolWeek/protocolWeekSelectors';
import { selectRecordsInRange } from '../records/recordSelectors';
import type { RootState } from '../types';
import { selectScript } from './coachSelectors';
import { selectConversation } from './conversationSlice';

interface DueScriptRule {
  scriptId: ScriptId;
  /** Returns a key for the occasion that makes the script due, else undefined. */
  selectDueKey(state: RootState): string | undefined;
}

const MAX_DATE = '9999-12-31';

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

/** The scripts that open the chat in place of the menu, highest priority first. */
const DUE_SCRIPT_RULES = [
  { scriptId: 'weekResult', selectDueKey: selectUnreportedWeekStartDate },
] as const satisfies readonly DueScriptRule[];

export function selectDueKey(state: RootState, scriptId: ScriptId) {
  return DUE_SCRIPT_RULES.find(
    rule => rule.scriptId === scriptId,
  )?.selectDueKey(state);
}

/** An unfinished conversation takes precedence over a script that became due later. */
export function selectDueScriptId(state: RootState) {
  const rules = DUE_SCRIPT_RULES.filter(({ scriptId }) =>
    selectScript(state, scriptId),
  );
  const dueRule =
    rules.find(({ scriptId }) => selectConversation(state, scriptId)) ??
    rules.find(rule => rule.selectDueKey(state));
  return dueRule?.scriptId;
}
