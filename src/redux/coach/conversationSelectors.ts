import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ScriptId } from '../../coach/script';
import { addDays, countDaysBetween } from '../../domain/localTime';
import { createNaturalId } from '../../domain/recordIds';
import { selectToday } from '../clock/clockSlice';
import { selectRecordsInRange } from '../records/recordSelectors';
import type { RootState } from '../types';

export const MAX_DATE = '9999-12-31';
const CONVERSATION_EXPIRY_DAYS = 7;
/** Covers a script that is due for a week, plus the expiry of its conversation. */
const TRANSCRIPT_LOOKBACK_DAYS = 15;

export function createMessageId(conversationId: string, index: number) {
  return createNaturalId('chatMessage', conversationId, String(index));
}

const createMessageIdMemoized = weakMapMemoize(createMessageId);

/** Returns whether any phone has recently finished or declined the conversation. */
export function selectHasTranscript(
  state: RootState,
  conversationId: string,
): boolean {
  const messageId = createMessageIdMemoized(conversationId, 0);
  const from = addDays(selectToday(state), -TRANSCRIPT_LOOKBACK_DAYS);
  return selectRecordsInRange(state, 'chatMessages', from, MAX_DATE).some(
    ({ id }) => id === messageId,
  );
}

/** Returns the unfinished conversation, unless it has expired or another phone has ended it. */
export function selectConversation(state: RootState, scriptId: ScriptId) {
  const conversation = state.conversation.byScriptId[scriptId];
  if (!conversation || scriptId === 'onboarding') {
    return conversation;
  }
  const isExpired =
    countDaysBetween(conversation.startDate, selectToday(state)) >
    CONVERSATION_EXPIRY_DAYS;
  const isSuperseded =
    !conversation.isEnding && selectHasTranscript(state, conversation.id);
  return isExpired || isSuperseded ? undefined : conversation;
}
