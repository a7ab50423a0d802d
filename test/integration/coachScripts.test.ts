import { listAvailableReplies, runScript } from '../../src/coach/interpreter';
import type { ScriptId, ScriptValue } from '../../src/coach/script';
import {
  saveGoalTargets,
  saveSleepCheckIn,
} from '../../src/redux/coach/checkInThunks';
import {
  selectCoachFacts,
  selectScript,
} from '../../src/redux/coach/coachSelectors';
import {
  createMessageId,
  selectConversation,
} from '../../src/redux/coach/conversationSelectors';
import { recommendationsSeen } from '../../src/redux/coach/conversationSlice';
import {
  type ActionHandler,
  leaveScript,
  submitAnswer,
} from '../../src/redux/coach/conversationThunks';
import {
  selectDueConversationId,
  selectDueScriptId,
  selectUnreadCount,
} from '../../src/redux/coach/dueScripts';
import { selectOpenRecommendations } from '../../src/redux/recommendations/recommendationSelectors';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { saveRecord } from '../../src/redux/records/recordThunks';
import { createTestStore } from '../createTestStore';
import {
  buildAdherenceReview,
  buildLowAdherenceRecords,
} from '../factories/adherenceReview';
import { buildGoal, buildGoalProgress } from '../factories/goal';
import { buildSleepTherapy } from '../factories/sleepTherapy';
import type { TestDevice } from '../TestDevice';

function getPendingTurn({ store }: TestDevice, scriptId: ScriptId) {
  const state = store.getState();
  const script = selectScript(state, scriptId);
  const answers = selectConversation(state, scriptId)?.answers ?? [];
  const turn =
    script &&
    runScript({ script, answers }, selectCoachFacts(state, script, answers))
      .pendingTurn;
  if (!turn) {
    throw new Error(`Script ${scriptId} has no pending turn`);
  }
  return turn;
}

async function submitValues(
  device: TestDevice,
  scriptId: ScriptId,
  values: ScriptValue[],
) {
  const handlers: Record<string, ActionHandler> = {
    saveGoalTargets: (_, answers) =>
      device.store.dispatch(saveGoalTargets(answers)),
    saveSleepEntry: (_, answers) =>
      device.store.dispatch(saveSleepCheckIn(answers)),
  };
  for (const value of values) {
    const turn = getPendingTurn(device, scriptId);
    const match = listAvailableReplies(turn).find(
      ({ reply }) => reply.value === value,
    );
    await device.store.dispatch(
      submitAnswer(
        scriptId,
        { stepId: turn.step.id, value, replyIndex: match?.replyIndex },
        handlers[match?.reply.action ?? ''],
      ),
    );
  }
}

describe('medication review', () => {
  it('ends below 80% without a new strategy if the last one helped', async () => {
    const review = buildAdherenceReview({
      weekStart: '2026-12-28',
      strategy: 'pillBox',
    });
    const device = await createTestStore({
      records: { ...buildLowAdherenceRecords(), adherenceReviews: [review] },
    });

    await submitValues(device, 'medicationReview', [true, 'keep']);

    expect(
      selectAllRecords(device.store.getState(), 'chatMessages').map(
        ({ text }) => text,
      ),
    ).toContain(
      'Agreed. A new habit takes a few weeks. We’ll look again next week.',
    );
  });
});

describe('sleep check-in', () => {
  it('suggests bedtimes around the window of a therapy', async () => {
    const device = await createTestStore({
      records: { sleepTherapies: [buildSleepTherapy()] },
    });

    expect(getPendingTurn(device, 'sleepCheckIn').step.input).toMatchObject({
      suggestions: ['23:00', '23:30', '00:00', '00:30'],
    });
  });

  it('saves the night, with the minutes awake before rising', async () => {
    const device = await createTestStore();

    await submitValues(device, 'sleepCheckIn', [
      '23:00',
      '07:00',
      true,
      '06:00',
      15,
      2,
      20,
      true,
      2,
    ]);

    expect(
      selectAllRecords(device.store.getState(), 'sleepEntries'),
    ).toMatchObject([
      {
        date: '2027-01-12',
        bedtime: '2027-01-11T22:00:00.000Z',
        wakeTime: '2027-01-12T05:00:00.000Z',
        riseTime: '2027-01-12T06:00:00.000Z',
        latencyMin: 15,
        wakeups: 2,
        awakeMin: 80,
        rating: 2,
      },
    ]);
  });

  it.each<[string, ScriptValue[], string]>([
    ['a future rise time', ['23:00', '09:00'], 'riseTime'],
    ['equal times', ['07:00', '07:00'], 'bedtime'],
    ['20 hours in bed', ['11:00', '07:00'], 'bedtime'],
    [
      'waking before bedtime',
      ['23:00', '07:00', true, '22:00'],
      'hasLainAwake',
    ],
    ['a latency over the night', ['23:00', '07:00', false, 500], 'latencyMin'],
    [
      'too many minutes awake',
      ['23:00', '07:00', false, 30, 1, 460],
      'awakeMin',
    ],
  ])('asks again after %s', async (_, values, stepId) => {
    const device = await createTestStore();

    await submitValues(device, 'sleepCheckIn', values);

    expect(getPendingTurn(device, 'sleepCheckIn').step.id).toBe(stepId);
  });

  it('resumes at the same step after a restart', async () => {
    const device = await createTestStore();
    await submitValues(device, 'sleepCheckIn', ['23:00', '07:00', false]);
    await device.advanceTime(1000);

    await device.restart();

    expect(selectDueScriptId(device.store.getState())).toBe('sleepCheckIn');
    expect(getPendingTurn(device, 'sleepCheckIn').step.id).toBe('latencyMin');
  });

  it('is not due without a therapy', async () => {
    const { store } = await createTestStore();

    expect(selectDueScriptId(store.getState())).toBeUndefined();
  });

  it('is due during a therapy', async () => {
    const { store } = await createTestStore({
      records: {
        sleepTherapies: [
          buildSleepTherapy({ startedAt: '2027-01-10', riseTime: '06:30' }),
        ],
      },
    });

    expect(selectDueScriptId(store.getState())).toBe('sleepCheckIn');
  });
});

describe('goal review', () => {
  const goals = [
    buildGoal('walk'),
    buildGoal('lowSalt', { createdAt: '2027-01-02T09:00:00.000Z' }),
    buildGoal('activeMinutes', { createdAt: '2027-01-03T09:00:00.000Z' }),
  ];
  const createDevice = () => createTestStore({ records: { goals } });

  it('keeps, eases and raises one goal each', async () => {
    const device = await createDevice();

    await submitValues(device, 'goalReview', ['keep', 'ease', 'raise', true]);

    const state = device.store.getState();
    expect(
      selectAllRecords(state, 'goals').map(({ target }) => target),
    ).toEqual([20, 4, 180]);
    expect(selectDueScriptId(state)).toBeUndefined();
  });

  it('advises on fitting targets once for several missed goals', async () => {
    const device = await createDevice();

    await submitValues(device, 'goalReview', ['keep', 'keep', 'keep']);

    const messages = selectAllRecords(device.store.getState(), 'chatMessages');
    expect(
      messages.filter(({ text }) => text.includes('fits your days')),
    ).toHaveLength(1);
  });

  it('is not due for a goal added during last week', async () => {
    const { store } = await createTestStore({
      records: {
        goals: [buildGoal('walk', { createdAt: '2027-01-06T09:00:00.000Z' })],
      },
    });

    expect(selectDueScriptId(store.getState())).toBeUndefined();
  });

  it.each([
    ['2027-01-03', undefined],
    ['2027-01-04', 'goalReview'],
  ])('with steps only on %s, the due script is %s', async (date, scriptId) => {
    const goal = buildGoal('steps');
    const { store } = await createTestStore({
      records: {
        goals: [goal],
        goalProgress: [buildGoalProgress(goal, date, 3000)],
      },
    });

    expect(selectDueScriptId(store.getState())).toBe(scriptId);
  });

  it.each([
    ['2027-01-17T12:00:00Z', undefined],
    ['2027-01-18T12:00:00Z', 'goalReview'],
  ])('after "Not now", the script due at %s is %s', async (now, scriptId) => {
    const device = await createDevice();
    await device.store.dispatch(leaveScript('goalReview', 'Not now'));

    device.services.clock.setNow(new Date(now));
    await device.restart();

    expect(selectDueScriptId(device.store.getState())).toBe(scriptId);
  });

  it('drops an unfinished review once another phone has finished it', async () => {
    const device = await createDevice();
    const { store } = device;
    const conversationId = selectDueConversationId(
      store.getState(),
      'goalReview',
    );
    await submitValues(device, 'goalReview', ['keep']);

    await store.dispatch(
      saveRecord('chatMessages', {
        id: createMessageId(String(conversationId), 0),
        sender: 'coach',
        text: 'Let’s look at your goals',
        flowId: 'goalReview',
        card: null,
      }),
    );

    expect(selectDueScriptId(store.getState())).toBeUndefined();
  });

  it('counts as unread after the recommendations are seen', async () => {
    const { store } = await createDevice();

    store.dispatch(
      recommendationsSeen(
        selectOpenRecommendations(store.getState()).map(({ ruleId }) => ruleId),
      ),
    );

    expect(selectUnreadCount(store.getState())).toBe(1);
  });
});
