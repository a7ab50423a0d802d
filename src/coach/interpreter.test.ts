import {
  buildCoachScript,
  buildCoachText,
} from '../../test/factories/coachScript';
import {
  type Answer,
  applyEvent,
  type Conversation,
  getProgress,
  runScript,
} from './interpreter';
import { buildTranscript } from './transcript';

const FACTS = { medicationCount: 0 };
const SCRIPT = buildCoachScript([
  {
    id: 'greeting',
    progress: 1,
    text: buildCoachText('{{fact.medicationCount}} medications'),
    next: 'sleptWell',
  },
  {
    id: 'sleptWell',
    input: {
      type: 'replies',
      replies: [
        { label: buildCoachText('Yes', 'Ja'), value: true },
        { label: buildCoachText('No', 'Nein'), value: false },
        {
          label: buildCoachText('With tablets'),
          value: true,
          when: [{ fact: 'medicationCount', operator: 'atLeast', value: 1 }],
        },
      ],
    },
    branches: [
      {
        when: [{ answer: 'sleptWell', operator: 'equals', value: false }],
        next: 'wakeups',
      },
    ],
  },
  {
    id: 'wakeups',
    progress: 2,
    input: {
      type: 'number',
      label: buildCoachText('Wake-ups'),
      minimum: 0,
      maximum: 20,
    },
    next: 'summary',
  },
  {
    id: 'summary',
    text: buildCoachText('{{answer.wakeups}} times', '{{answer.wakeups}}-mal'),
  },
]);
const YES = { stepId: 'sleptWell', value: true, replyIndex: 0 };
const NO = { stepId: 'sleptWell', value: false, replyIndex: 1 };
const THREE_WAKEUPS = { stepId: 'wakeups', value: 3 };

function createConversation(...answers: Answer[]): Conversation {
  return answers.reduce<Conversation>(
    (conversation, answer) =>
      applyEvent(conversation, { type: 'answered', answer, facts: FACTS }),
    { id: 'sample', script: SCRIPT, answers: [] },
  );
}

function getPendingStepId(conversation: Conversation) {
  return runScript(conversation, FACTS).pendingTurn?.step.id;
}

describe('runScript', () => {
  it('stops at the first input', () => {
    expect(getPendingStepId(createConversation())).toBe('sleptWell');
  });

  it('takes the branch whose conditions hold', () => {
    expect(getPendingStepId(createConversation(NO))).toBe('wakeups');
  });

  it('ends when no branch matches and there is no next step', () => {
    expect(getPendingStepId(createConversation(YES))).toBeUndefined();
  });

  it.each([
    ['current facts for a pending step', [], '4 medications'],
    ['recorded facts for an answered step', [NO], '0 medications'],
  ])('uses %s', (_, answers, expectedText) => {
    const run = runScript(createConversation(...answers), {
      medicationCount: 4,
    });

    expect(buildTranscript(run, 'en')[0]?.text).toBe(expectedText);
  });
});

describe('applyEvent', () => {
  it('ignores a second answer to the same step', () => {
    expect(createConversation(NO, NO).answers).toHaveLength(1);
  });

  it('ignores a reply whose conditions do not hold', () => {
    expect(createConversation({ ...YES, replyIndex: 2 }).answers).toEqual([]);
  });

  it('ignores a value that the input rejects', () => {
    const conversation = createConversation(NO, {
      stepId: 'wakeups',
      value: 21,
    });

    expect(getPendingStepId(conversation)).toBe('wakeups');
  });

  it('undoes answers one at a time', () => {
    const undoAnswer = (conversation: Conversation) =>
      applyEvent(conversation, { type: 'answerUndone' });
    const undoneOnce = undoAnswer(createConversation(NO, THREE_WAKEUPS));

    expect([undoneOnce, undoAnswer(undoneOnce)].map(getPendingStepId)).toEqual([
      'wakeups',
      'sleptWell',
    ]);
  });
});

describe('getProgress', () => {
  it('keeps the number of the last numbered step', () => {
    const run = runScript(createConversation(), FACTS);

    expect(getProgress(run)).toEqual({ current: 1, total: 2 });
  });
});

describe('buildTranscript', () => {
  it('renders texts, answers and placeholders in the given language', () => {
    const run = runScript(createConversation(NO, THREE_WAKEUPS), FACTS);

    expect(buildTranscript(run, 'de').slice(1)).toEqual([
      { sender: 'user', text: 'Nein', card: null },
      { sender: 'user', text: '3', card: null },
      { sender: 'coach', text: '3-mal', card: null },
    ]);
  });
});
