import {
  type Answer,
  applyEvent,
  type Conversation,
  getAnswerValues,
  type RecordedAnswer,
  runScript,
} from '../../coach/interpreter';
import type {
  AnswerValues,
  RequestableScriptId,
  ScriptId,
} from '../../coach/script';
import {
  buildTranscript,
  type TranscriptMessage,
} from '../../coach/transcript';
import { createRandomId } from '../../domain/recordIds';
import { selectToday } from '../clock/clockSlice';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectRecordById } from '../records/recordSelectors';
import { deleteRecords, saveRecords } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';
import { selectCoachFacts, selectScript } from './coachSelectors';
import { createMessageId, selectConversation } from './conversationSelectors';
import {
  conversationEnded,
  conversationUpdated,
  type StoredConversation,
} from './conversationSlice';
import { selectDueConversationId } from './dueScripts';

export type ActionHandler = (
  answerValues: AnswerValues,
  answers: readonly RecordedAnswer[],
) => unknown;

/** Returns undefined if the script is unavailable. */
function getOrCreateConversation(
  state: RootState,
  scriptId: ScriptId,
): StoredConversation | undefined {
  const script = selectScript(state, scriptId);
  return (
    script &&
    (selectConversation(state, scriptId) ?? {
      // Two offline phones that answer the same due script write the same message ids.
      id: selectDueConversationId(state, scriptId) ?? createRandomId(),
      script,
      answers: [],
      startDate: selectToday(state),
    })
  );
}

function replayConversation(state: RootState, conversation: Conversation) {
  return runScript(
    conversation,
    selectCoachFacts(state, conversation.script, conversation.answers),
  );
}

/** Replaces whatever an interrupted attempt has stored for `conversation`. */
function saveTranscript(
  conversation: StoredConversation,
  messages: TranscriptMessage[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Keeps the conversation's id, so that a retry writes the same message ids.
    dispatch(conversationUpdated({ ...conversation, isEnding: true }));
    const getMessageId = (index: number) =>
      createMessageId(conversation.id, index);
    const drafts = messages.map((message, index) => ({
      ...message,
      id: getMessageId(index),
      flowId: conversation.script.id,
    }));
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

/** Resumes the unfinished conversation of `scriptId`, if there is one. */
export function startScript(scriptId: RequestableScriptId): AppThunk<void> {
  return (dispatch, getState) => {
    const conversation = getOrCreateConversation(getState(), scriptId);
    if (conversation) {
      dispatch(conversationUpdated(conversation));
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
  runAction?: ActionHandler,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const previous = getOrCreateConversation(state, scriptId);
    if (!previous) {
      return;
    }
    const facts = selectCoachFacts(state, previous.script, previous.answers);
    const { answers } = applyEvent(previous, {
      type: 'answered',
      answer,
      facts,
    });
    if (answers === previous.answers) {
      return;
    }

    const next = { ...previous, answers };
    const run = replayConversation(state, next);
    if (!run.pendingTurn) {
      await dispatch(
        saveTranscript(previous, buildTranscript(run, selectLanguage(state))),
      );
    }
    await runAction?.(run.answerValues, answers);
    dispatch(
      run.pendingTurn ? conversationUpdated(next) : conversationEnded(scriptId),
    );
  };
}

/** Ends the script at its current step, with `replyText` as the user's last message. */
export function leaveScript(
  scriptId: ScriptId,
  replyText: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const conversation = getOrCreateConversation(state, scriptId);
    if (conversation) {
      const run = replayConversation(state, conversation);
      await dispatch(
        saveTranscript(conversation, [
          ...buildTranscript(run, selectLanguage(state)),
          { sender: 'user', text: replyText, card: null },
        ]),
      );
      dispatch(conversationEnded(scriptId));
    }
  };
}

/** Runs the action of a reply without a value, which leaves the step open. */
export function runReplyAction(
  scriptId: ScriptId,
  runAction: ActionHandler,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const answers = selectConversation(getState(), scriptId)?.answers ?? [];
    await runAction(getAnswerValues(answers), answers);
  };
}

export function undoLastAnswer(scriptId: ScriptId): AppThunk<void> {
  return (dispatch, getState) => {
    const conversation = selectConversation(getState(), scriptId);
    if (conversation) {
      const { answers } = applyEvent(conversation, { type: 'answerUndone' });
      dispatch(conversationUpdated({ ...conversation, answers }));
    }
  };
}
