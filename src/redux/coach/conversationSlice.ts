import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversation } from '../../coach/interpreter';
import type { ScriptId } from '../../coach/script';

interface ConversationState {
  /** The unfinished conversation of each script. */
  byScriptId: Partial<Record<string, Conversation>>;
}

const initialState: ConversationState = { byScriptId: {} };

export const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    conversationUpdated(state, action: PayloadAction<Conversation>) {
      state.byScriptId[action.payload.script.id] = action.payload;
    },
    conversationEnded(state, action: PayloadAction<ScriptId>) {
      delete state.byScriptId[action.payload];
    },
  },
  selectors: {
    selectConversation: (state, scriptId: ScriptId) =>
      state.byScriptId[scriptId],
  },
});

export const { conversationEnded, conversationUpdated } =
  conversationSlice.actions;
export const { selectConversation } = conversationSlice.selectors;
