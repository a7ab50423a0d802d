import type { AnswerValues } from '../../src/coach/script';
import type { AdherenceReview } from '../../src/domain/records';
import { refreshClock } from '../../src/redux/clock/clockThunks';
import { selectConversation } from '../../src/redux/coach/conversationSelectors';
import {
  leaveScript,
  submitAnswer,
} from '../../src/redux/coach/conversationThunks';
import {
  selectActiveStrategies,
  selectMedicationReviewDueKey,
  selectMedicationReviewFacts,
} from '../../src/redux/medicationReview/medicationReviewSelectors';
import {
  endStrategy,
  saveMedicationReview,
} from '../../src/redux/medicationReview/medicationReviewThunks';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import {
  buildAdherenceReview,
  buildLowAdherenceRecords,
} from '../factories/adherenceReview';
import { buildMedication } from '../factories/medication';
import type { TestDevice } from '../TestDevice';
import {
  buildMedicationAt,
  createReminderDevice,
  getFirstPayload,
  listTriggerInstants,
  listTriggerTimes,
} from './reminderDevice';

const NEXT_MONDAY = '2027-01-18T07:00:00+01:00';

function createReviewDevice(adherenceReviews: AdherenceReview[] = []) {
  return createReminderDevice({
    records: { ...buildLowAdherenceRecords(), adherenceReviews },
  });
}

function listAnswers({ store }: TestDevice) {
  return (
    selectConversation(store.getState(), 'medicationReview')?.answers ?? []
  );
}

async function saveReview(device: TestDevice, answerValues: AnswerValues) {
  await device.store.dispatch(
    saveMedicationReview(answerValues, listAnswers(device)),
  );
  await device.advanceTime(0);
}

function submitReply(
  device: TestDevice,
  stepId: string,
  value: string,
  replyIndex: number,
) {
  return device.store.dispatch(
    submitAnswer('medicationReview', { stepId, value, replyIndex }),
  );
}

function setNow(device: TestDevice, instant: string) {
  device.services.clock.setNow(new Date(instant));
  device.store.dispatch(refreshClock());
}

function getDueKey({ store }: TestDevice) {
  return selectMedicationReviewDueKey(store.getState());
}

function getFacts(device: TestDevice) {
  return selectMedicationReviewFacts(
    device.store.getState(),
    listAnswers(device),
  );
}

function listReviews({ store }: TestDevice) {
  return selectAllRecords(store.getState(), 'adherenceReviews');
}

describe('due state', () => {
  it('is due for last week until the review is stored', async () => {
    const device = await createReviewDevice();
    expect(getDueKey(device)).toBe('2027-01-04');

    await saveReview(device, { strategy: 'obstacle', obstacle: 'sideEffects' });

    expect(getDueKey(device)).toBeUndefined();
    expect(listReviews(device)).toMatchObject([
      {
        weekStart: '2027-01-04',
        percent: 71,
        strategy: null,
        obstacle: 'sideEffects',
      },
    ]);
  });

  it('is not due after another phone has synced its review', async () => {
    expect(
      getDueKey(await createReviewDevice([buildAdherenceReview()])),
    ).toBeUndefined();
  });

  it('is not offered again after it was declined', async () => {
    const device = await createReviewDevice();
    expect(getFacts(device).isMedicationReviewDue).toBe(true);
    await device.store.dispatch(leaveScript('medicationReview', 'Not now'));
    expect(getFacts(device).isMedicationReviewDue).toBe(false);
  });

  it('is not due while the last Sunday dose is pending', async () => {
    const device = await createReminderDevice({
      medications: [buildMedicationAt('23:00')],
      now: '2027-01-11T01:00:00+01:00',
    });
    expect(getDueKey(device)).toBeUndefined();
    setNow(device, '2027-01-11T02:00:00+01:00');
    expect(getDueKey(device)).toBe('2027-01-04');
  });

  it('has no percentage and is not due without doses', async () => {
    const device = await createReminderDevice({ medications: [] });
    expect(getFacts(device)).toMatchObject({
      isMedicationReviewDue: false,
      reviewPattern: 'noData',
      reviewPercent: null,
    });
  });
});

describe('reviewed week', () => {
  it('stays the same when the conversation resumes a week later', async () => {
    const device = await createReviewDevice();
    await submitReply(device, 'strategy', 'routine', 0);
    setNow(device, NEXT_MONDAY);
    expect(getFacts(device)).toMatchObject({
      reviewWeekStartDate: '2027-01-04',
      reviewPercent: 71,
    });
  });

  it('remains due on Monday after an interim review', async () => {
    const device = await createReviewDevice([buildAdherenceReview()]);
    await submitReply(device, 'period', 'thisWeek', 1);
    await saveReview(device, { strategy: 'pillBox' });
    await submitReply(device, 'strategy', 'pillBox', 1);

    setNow(device, NEXT_MONDAY);

    expect(getDueKey(device)).toBe('2027-01-11');
    expect(getFacts(device).reviewUnratedStrategy).toBe('pillBox');
  });

  it('can be this week when last week has no data', async () => {
    const device = await createReminderDevice({
      medications: [buildMedication({ effectiveDate: '2027-01-11' })],
    });
    await submitReply(device, 'period', 'thisWeek', 1);
    expect(getFacts(device)).toMatchObject({
      reviewWeekStartDate: '2027-01-11',
      reviewPercent: 0,
    });
  });
});

describe('strategies', () => {
  it('adds a preset routine to the dose reminder', async () => {
    const device = await createReviewDevice();
    await saveReview(device, { strategy: 'routine', routine: 'brushingTeeth' });
    expect(getFirstPayload(device)?.body).toBe(
      'When I brush my teeth: One medication is planned for this time.',
    );
  });

  it('replaces an earlier routine with a custom one', async () => {
    const device = await createReviewDevice([
      buildAdherenceReview({
        weekStart: '2027-01-11',
        strategy: 'routine',
        routine: 'Coffee',
      }),
    ]);
    await saveReview(device, {
      strategy: 'routine',
      routine: 'custom',
      customRoutine: 'Tea & toast',
    });
    expect(getFirstPayload(device)?.body).toBe(
      'Tea & toast: One medication is planned for this time.',
    );
  });

  it('schedules the pill box reminder on Sundays until it is ended', async () => {
    const device = await createReviewDevice();
    await saveReview(device, { strategy: 'pillBox' });
    expect(listTriggerInstants(device, 'pillBox').slice(0, 2)).toEqual([
      '2027-01-17T17:00:00.000Z',
      '2027-01-24T17:00:00.000Z',
    ]);

    await device.store.dispatch(endStrategy('pillBox'));
    await device.advanceTime(0);

    expect(listTriggerInstants(device, 'pillBox')).toEqual([]);
  });

  it('repeats the dose reminder after the alarm is chosen', async () => {
    const device = await createReviewDevice();
    await saveReview(device, { strategy: 'alarm' });
    expect(listTriggerTimes(device, 'dose/2027-01-12')).toEqual([
      '08:00',
      '08:30',
      '09:00',
      '09:30',
      '10:00',
      '10:30',
    ]);
  });

  it('keeps the routine when a repeated review chooses no strategy', async () => {
    const device = await createReviewDevice([
      buildAdherenceReview({ strategy: 'routine', routine: 'Coffee' }),
    ]);
    await saveReview(device, { closing: 'done' });
    expect(selectActiveStrategies(device.store.getState()).routine).toBe(
      'Coffee',
    );
  });

  it('asks once, in the next review, whether the strategy helped', async () => {
    const device = await createReviewDevice([
      buildAdherenceReview({ strategy: 'alarm' }),
    ]);
    expect(getFacts(device).reviewUnratedStrategy).toBeNull();
    setNow(device, NEXT_MONDAY);
    expect(getFacts(device).reviewUnratedStrategy).toBe('alarm');

    await saveReview(device, { didStrategyHelp: false });
    setNow(device, '2027-01-25T07:00:00+01:00');

    expect(listReviews(device).at(-1)?.didStrategyHelp).toBe(false);
    expect(getFacts(device).reviewUnratedStrategy).toBeNull();
  });
});
