import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversation } from '../../coach/interpreter';
import type { ScriptId } from '../../coach/script';
import type { LocalDate } from '../../domain/localTime';

export interface StoredConversation extends Conversation {
  startDate: LocalDate;
  /** True once this phone has begun to store the transcript. */
  isEnding?: boolean;
}

interface ConversationState {
  /** The unfinished conversation of each script. */
  byScriptId: Partial<Record<string, StoredConversation>>;
  /** The script whose conversation was updated last. */
  latestScriptId: string | null;
  /** The rules whose recommendations were open when the chat last showed them. */
  seenRuleIds: string[];
}

const initialState: ConversationState = {
  byScriptId: {},
  latestScriptId: null,
  seenRuleIds: [],
};

export const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    conversationUpdated(state, { payload }: PayloadAction<StoredConversation>) {
      state.byScriptId[payload.script.id] = payload;
      state.latestScriptId = payload.script.id;
    },
    conversationEnded(state, action: PayloadAction<ScriptId>) {
      delete state.byScriptId[action.payload];
    },
    recommendationsSeen(state, action: PayloadAction<string[]>) {
      state.seenRuleIds = action.payload;
    },
  },
});

export const { conversationEnded, conversationUpdated, recommendationsSeen } =
  conversationSlice.actions;
