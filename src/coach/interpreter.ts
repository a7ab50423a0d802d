import { evaluateConditions } from './conditions';
import { isValidInputValue } from './inputValidation';
import type {
  AnswerValues,
  CoachFacts,
  CoachScript,
  CoachStep,
  ScriptScope,
  ScriptValue,
} from './script';
import { listReplies } from './stepContents';

export interface Answer {
  stepId: string;
  value: ScriptValue;
  /** Set for a quick reply, since two replies may share a value. */
  replyIndex?: number;
}

export interface RecordedAnswer extends Answer {
  /** The facts at the time of the answer, so later data never rewrites the past. */
  facts: CoachFacts;
}

/** The whole stored state of a chat. Everything else is replayed from it. */
export interface Conversation {
  id: string;
  /** A copy, so that a content update never changes a running chat. */
  script: CoachScript;
  answers: RecordedAnswer[];
}

export type ConversationEvent =
  | { type: 'answered'; answer: Answer; facts: CoachFacts }
  | { type: 'answerUndone' };

/** One visit to a step. */
export interface Turn {
  step: CoachStep;
  scope: ScriptScope;
  answer?: Answer;
}

export interface ScriptRun {
  script: CoachScript;
  turns: Turn[];
  /** The turn that waits for input; undefined once the script has ended. */
  pendingTurn?: Turn;
  answerValues: AnswerValues;
}

export function getAnswerValues(answers: readonly Answer[]): AnswerValues {
  return Object.fromEntries(
    answers.map(({ stepId, value }) => [stepId, value]),
  );
}

function findNextStep(
  script: CoachScript,
  step: CoachStep,
  scope: ScriptScope,
): CoachStep | undefined {
  const nextId =
    step.branches?.find(branch => evaluateConditions(branch.when, scope))
      ?.next ?? step.next;
  return script.steps.find(candidate => candidate.id === nextId);
}

/**
 * Replays `answers` through `script`, which must satisfy `isScriptSupported`.
 * The steps after the last answer see `currentFacts`.
 */
export function runScript(
  { script, answers }: Pick<Conversation, 'script' | 'answers'>,
  currentFacts: CoachFacts,
): ScriptRun {
  const turns: Turn[] = [];
  let answerIndex = 0;
  let scope: ScriptScope = {
    facts: answers[0]?.facts ?? currentFacts,
    answers: {},
  };

  for (
    let step = script.steps[0];
    step;
    step = findNextStep(script, step, scope)
  ) {
    const answer = step.input ? answers[answerIndex] : undefined;
    const turn = { step, scope, answer };
    turns.push(turn);
    if (answer) {
      answerIndex += 1;
      scope = {
        facts: answers[answerIndex]?.facts ?? currentFacts,
        answers: { ...scope.answers, [step.id]: answer.value },
      };
    } else if (step.input) {
      return { script, turns, pendingTurn: turn, answerValues: scope.answers };
    }
  }
  return { script, turns, answerValues: scope.answers };
}

/** Returns the quick replies of `turn` whose conditions hold. */
export function listAvailableReplies({ step, scope }: Turn) {
  return listReplies(step)
    .map((reply, replyIndex) => ({ reply, replyIndex }))
    .filter(({ reply }) => evaluateConditions(reply.when, scope));
}

/** Returns whether an available reply of `turn`, such as "Thanks", leads to no further step. */
export function hasClosingReply(script: CoachScript, turn: Turn): boolean {
  const { step, scope } = turn;
  return listAvailableReplies(turn).some(
    ({ reply: { value = null } }) =>
      value !== null &&
      !findNextStep(script, step, {
        ...scope,
        answers: { ...scope.answers, [step.id]: value },
      }),
  );
}

function isAnswerAccepted(turn: Turn, answer: Answer): boolean {
  const { id, input } = turn.step;
  if (!input || id !== answer.stepId) {
    return false;
  }
  return (
    isValidInputValue(input, answer.value) &&
    (input.type !== 'replies' ||
      listAvailableReplies(turn).some(
        ({ replyIndex }) => replyIndex === answer.replyIndex,
      ))
  );
}

/** Returns `conversation` itself for an invalid answer, or one to a step that is not pending. */
export function applyEvent(
  conversation: Conversation,
  event: ConversationEvent,
): Conversation {
  if (event.type === 'answerUndone') {
    return { ...conversation, answers: conversation.answers.slice(0, -1) };
  }
  const { answer, facts } = event;
  const { pendingTurn } = runScript(conversation, facts);
  return pendingTurn && isAnswerAccepted(pendingTurn, answer)
    ? {
        ...conversation,
        answers: [...conversation.answers, { ...answer, facts }],
      }
    : conversation;
}

export interface Progress {
  current: number;
  total: number;
}

/** Returns undefined for a script that does not number its questions. */
export function getProgress({
  script,
  turns,
}: ScriptRun): Progress | undefined {
  const current = turns.flatMap(({ step }) => step.progress ?? []).at(-1);
  const total = Math.max(...script.steps.map(step => step.progress ?? 0));
  return current === undefined ? undefined : { current, total };
}
