import {
  type Answer,
  applyEvent,
  type Conversation,
  runScript,
  type ScriptRun,
} from '../../coach/interpreter';
import type { AnswerValues, ScriptId } from '../../coach/script';
import { buildTranscript } from '../../coach/transcript';
import { createNaturalId, createRandomId } from '../../domain/recordIds';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectRecordById } from '../records/recordSelectors';
import { deleteRecords, saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectCoachFacts, selectScript } from './coachSelectors';
import {
  conversationEnded,
  conversationUpdated,
  selectConversation,
} from './conversationSlice';
import { selectDueKey } from './dueScripts';

/** Replaces whatever an interrupted attempt has stored for `conversation`. */
function saveTranscript(
  conversation: Conversation,
  run: ScriptRun,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getMessageId = (index: number) =>
      createNaturalId('chatMessage', conversation.id, String(index));
    const drafts = buildTranscript(run, selectLanguage(getState())).map(
      (message, index) => ({
        ...message,
        id: getMessageId(index),
        flowId: conversation.script.id,
      }),
    );
    await dispatch(saveRecords('chatMessages', drafts));

    for (
      let index = drafts.length;
      selectRecordById(getState(), 'chatMessages', getMessageId(index));
      index += 1
    ) {
      await dispatch(deleteRecords('chatMessages', [getMessageId(index)]));
    }
  };
}

/**
 * Records `answer` after `runAction` has succeeded. An answer that ends the
 * script stores the transcript first. If a write fails, the step stays open.
 */
export function submitAnswer(
  scriptId: ScriptId,
  answer: Answer,
  runAction?: (answerValues: AnswerValues) => void | Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const script = selectScript(getState(), scriptId);
    if (!script) {
      return;
    }
    const facts = selectCoachFacts(getState());
    const dueKey = selectDueKey(getState(), scriptId);
    const previous = selectConversation(getState(), scriptId) ?? {
      // Two offline phones that answer the same due script write the same message ids.
      id: dueKey ? createNaturalId(scriptId, dueKey) : createRandomId(),
      script,
      answers: [],
    };
    const next = applyEvent(previous, { type: 'answered', answer, facts });
    if (next === previous) {
      return;
    }

    const run = runScript(next, facts);
    if (!run.pendingTurn) {
      // Keeps the conversation's id, so that a retry writes the same message ids.
      dispatch(conversationUpdated(previous));
      await dispatch(saveTranscript(next, run));
    }
    await runAction?.(run.answerValues);
    dispatch(
      run.pendingTurn ? conversationUpdated(next) : conversationEnded(scriptId),
    );
  };
}

export function undoLastAnswer(scriptId: ScriptId): AppThunk<void> {
  return (dispatch, getState) => {
    const conversation = selectConversation(getState(), scriptId);
    if (conversation) {
      dispatch(
        conversationUpdated(applyEvent(conversation, { type: 'answerUndone' })),
      );
    }
  };
}
