import { isScriptSupported } from '../../src/coach/compatibility';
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
import type { CoachFacts, CoachScript } from '../../src/coach/script';
import { buildTranscript } from '../../src/coach/transcript';
import { LANGUAGES } from '../../src/localization/language';
import { readShippedContent } from '../fakes/shippedContent';

const FACT_SAMPLES: CoachFacts[] = [
  { hasMeasurements: false, medicationCount: 0, newWeekStartsToday: true },
  { hasMeasurements: true, medicationCount: 2, newWeekStartsToday: false },
];

function listSampleAnswers(turn: Turn): Answer[] {
  const { id: stepId, input } = turn.step;
  switch (input?.type) {
    case 'number':
      return [input.minimum, input.maximum].map(value => ({ stepId, value }));
    case 'time':
      return input.suggestions.map(value => ({ stepId, value }));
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

function listCompleteRuns(
  conversation: Conversation,
  facts: CoachFacts,
): ScriptRun[] {
  const run = runScript(conversation, facts);
  if (!run.pendingTurn) {
    return [run];
  }
  return listSampleAnswers(run.pendingTurn).flatMap(answer => {
    const next = applyEvent(conversation, { type: 'answered', answer, facts });
    if (next === conversation) {
      throw new Error(`Step ${answer.stepId} rejects ${answer.value}`);
    }
    return listCompleteRuns(next, facts);
  });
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

describe.each(readShippedContent().scripts)('script $id', script => {
  const runs = FACT_SAMPLES.flatMap(facts =>
    listCompleteRuns({ id: 'sample', script, answers: [] }, facts),
  );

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
      .map(message => message.text);

    expect(texts.filter(text => /^$|\{\{|–|undefined/.test(text))).toEqual([]);
  });

  if (script.id === 'onboarding') {
    it('yields a valid profile in every run', () => {
      expect(() =>
        runs.map(run => createProfileDraft(run.answerValues)),
      ).not.toThrow();
    });
  }
});
