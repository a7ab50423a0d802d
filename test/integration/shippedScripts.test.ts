import { isScriptSupported } from '../../src/coach/compatibility';
import { isValidInputValue } from '../../src/coach/inputValidation';
import {
  type Answer,
  applyEvent,
  type Conversation,
  listAvailableReplies,
  runScript,
  type ScriptRun,
  type Turn,
} from '../../src/coach/interpreter';
import { createProfileDraft } from '../../src/coach/onboardingProfile';
import type {
  CoachCondition,
  CoachFact,
  CoachFacts,
  CoachScript,
  ScriptValue,
} from '../../src/coach/script';
import {
  listConditions,
  listPlaceholderFacts,
} from '../../src/coach/stepContents';
import { buildTranscript } from '../../src/coach/transcript';
import { MEASUREMENT_TIME_RANGES } from '../../src/domain/measurementTimes';
import { LANGUAGES } from '../../src/localization/language';
import { readShippedContent } from '../fakes/shippedContent';

/** Facts in a run are independent, so a rare combination needs many runs. */
const MIN_RUN_COUNT = 100;
const MAX_RUN_COUNT = 5000;
const MAX_ANSWER_COUNT = 40;

type PickElement = <Element>(elements: readonly Element[]) => Element;

/** A Lehmer generator with a fixed seed, so every test run walks the same paths. */
function createElementPicker(): PickElement {
  let seed = 1;
  return elements => {
    seed = (seed * 48271) % 2147483647;
    const element = elements[seed % elements.length];
    if (element === undefined) {
      throw new Error('elements must not be empty');
    }
    return element;
  };
}

/** Returns a value for which `condition` evaluates differently than for its own `value`. */
function getOppositeValue({ operator, value }: CoachCondition): ScriptValue {
  if (typeof value === 'number') {
    // A count can be tested for equality with 0, but is never negative.
    return value === 0 && operator === 'equals' ? 1 : value - 1;
  }
  return typeof value === 'boolean' ? !value : 'other';
}

/** Returns values on both sides of each condition, and a sample for a fact that only texts use. */
function listFactSamples({ steps }: CoachScript): [CoachFact, ScriptValue[]][] {
  const samples = new Map<CoachFact, ScriptValue[]>();
  for (const condition of steps.flatMap(listConditions)) {
    const { fact } = condition;
    if (fact) {
      const values = [condition.value, getOppositeValue(condition)];
      samples.set(fact, [
        ...new Set([...(samples.get(fact) ?? []), ...values]),
      ]);
    }
  }
  for (const fact of steps.flatMap(listPlaceholderFacts)) {
    samples.set(fact, samples.get(fact) ?? ['sample']);
  }
  return [...samples];
}

function listSampleAnswers(turn: Turn): Answer[] {
  const { id: stepId, input } = turn.step;
  switch (input?.type) {
    case 'number':
      return [input.minimum, input.maximum].map(value => ({ stepId, value }));
    case 'time':
      return input.suggestions.slice(0, 1).map(value => ({ stepId, value }));
    case 'text':
      return (input.skipLabel ? ['a', null] : ['a']).map(value => ({
        stepId,
        value,
      }));
    default:
      return listAvailableReplies(turn).flatMap(({ reply, replyIndex }) =>
        reply.value === undefined
          ? []
          : { stepId, value: reply.value, replyIndex },
      );
  }
}

/** Returns undefined if the script has not ended after `MAX_ANSWER_COUNT` answers. */
function walkScript(
  script: CoachScript,
  pickElement: PickElement,
): ScriptRun | undefined {
  const factSamples = listFactSamples(script);
  let conversation: Conversation = { id: 'sample', script, answers: [] };
  while (conversation.answers.length < MAX_ANSWER_COUNT) {
    const facts: CoachFacts = Object.fromEntries(
      factSamples.map(([fact, values]) => [fact, pickElement(values)]),
    );
    const run = runScript(conversation, facts);
    if (!run.pendingTurn) {
      return run;
    }
    const answer = pickElement(listSampleAnswers(run.pendingTurn));
    const next = applyEvent(conversation, { type: 'answered', answer, facts });
    if (next === conversation) {
      throw new Error(`Step ${answer.stepId} rejects ${answer.value}`);
    }
    conversation = next;
  }
  return undefined;
}

function listDeclaredEdges({ steps }: CoachScript): string[] {
  return steps.flatMap(step =>
    [...(step.branches ?? []), step].map(
      ({ next }) => `${step.id} -> ${next ?? 'end'}`,
    ),
  );
}

function listTraversedEdges({ turns }: ScriptRun): string[] {
  return turns.map(
    ({ step }, index) => `${step.id} -> ${turns[index + 1]?.step.id ?? 'end'}`,
  );
}

function listCompleteRuns(script: CoachScript): ScriptRun[] {
  const pickElement = createElementPicker();
  const untraversedEdges = new Set(listDeclaredEdges(script));
  const runs: ScriptRun[] = [];
  for (
    let index = 0;
    index < (untraversedEdges.size > 0 ? MAX_RUN_COUNT : MIN_RUN_COUNT);
    index += 1
  ) {
    const run = walkScript(script, pickElement);
    if (run) {
      runs.push(run);
      listTraversedEdges(run).forEach(edge => untraversedEdges.delete(edge));
    }
  }
  return runs;
}

describe.each(readShippedContent().scripts)('script $id', script => {
  const runs = listCompleteRuns(script);

  it('is supported by this app version', () => {
    expect(isScriptSupported(script)).toBe(true);
  });

  it('takes every branch in some complete run', () => {
    expect(new Set(runs.flatMap(listTraversedEdges))).toEqual(
      new Set(listDeclaredEdges(script)),
    );
  });

  it.each(LANGUAGES)('fills every placeholder of every run in %s', language => {
    const texts = runs
      .flatMap(run => buildTranscript(run, language))
      .filter(({ text, card }) => text || !card)
      .map(message => message.text);

    expect(texts.filter(text => /^$|\{\{|–|undefined/.test(text))).toEqual([]);
  });

  it('suggests only times that the step accepts', () => {
    const invalidTimes = script.steps.flatMap(({ input }) =>
      input?.type === 'time'
        ? input.suggestions.filter(time => !isValidInputValue(input, time))
        : [],
    );

    expect(invalidTimes).toEqual([]);
  });

  if (script.id === 'onboarding') {
    it.each(Object.entries(MEASUREMENT_TIME_RANGES))(
      'accepts the same %s range as the settings',
      (stepId, range) => {
        expect(
          script.steps.find(({ id }) => id === stepId)?.input,
        ).toMatchObject(range);
      },
    );

    it('yields a valid profile in every run', () => {
      expect(() =>
        runs.map(run => createProfileDraft(run.answerValues)),
      ).not.toThrow();
    });
  }
});
