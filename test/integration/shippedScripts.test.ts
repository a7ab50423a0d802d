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
  CoachFacts,
  CoachScript,
  CoachStep,
} from '../../src/coach/script';
import { buildTranscript } from '../../src/coach/transcript';
import { MEASUREMENT_TIME_RANGES } from '../../src/domain/measurementTimes';
import { LANGUAGES } from '../../src/localization/language';
import { createCoachFacts } from '../factories/coachScript';
import { readShippedContent } from '../fakes/shippedContent';

const FACT_SAMPLES: CoachFacts[] = [
  createCoachFacts(),
  createCoachFacts({ isNextWeekDue: true }),
  createCoachFacts({ isClosedWeekCompleted: true, isWeekActive: true }),
  createCoachFacts({ hasNotificationPermission: false }),
  createCoachFacts({
    doseTimeBeforeMeasurement: '06:00',
    hasDoseBeforeMeasurement: true,
    hasMeasurements: true,
    isExactAlarmDenied: true,
    medicationCount: 2,
    newWeekStartsToday: false,
  }),
];

/** Bounds the enumeration of scripts that can return to an earlier step. */
const MAX_VISIT_COUNT = 2;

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

/** Returns the facts that the action of `answer` can lead to, besides `facts`. */
function listActionResults(
  { input }: CoachStep,
  { replyIndex = 0 }: Answer,
  facts: CoachFacts,
): CoachFacts[] {
  return input?.type === 'replies' &&
    input.replies[replyIndex]?.action === 'openExactAlarmSettings'
    ? [{ ...facts, isExactAlarmDenied: false }]
    : [];
}

function listCompleteRuns(
  conversation: Conversation,
  facts: CoachFacts,
): ScriptRun[] {
  const run = runScript(conversation, facts);
  if (!run.pendingTurn) {
    return [run];
  }
  const { step } = run.pendingTurn;
  if (run.turns.filter(turn => turn.step === step).length > MAX_VISIT_COUNT) {
    return [];
  }
  return listSampleAnswers(run.pendingTurn).flatMap(answer => {
    const next = applyEvent(conversation, { type: 'answered', answer, facts });
    if (next === conversation) {
      throw new Error(`Step ${answer.stepId} rejects ${answer.value}`);
    }
    return [facts, ...listActionResults(step, answer, facts)].flatMap(
      nextFacts => listCompleteRuns(next, nextFacts),
    );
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
