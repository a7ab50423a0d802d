import { buildReadingAt } from '../../test/factories/reading';
import {
  createMeasurementFlow,
  canResumeFlow,
  reduceMeasurementFlow,
  type MeasurementEvent,
} from './measurementFlow';
import {
  getExitWarning,
  getMeasurementStep,
  getRemainingSeconds,
} from './measurementStep';
import type { BpReading } from './records';

const parseTime = (time: string) => Date.parse(`2027-01-12T${time}Z`);
const START_MS = parseTime('07:00:00');
const initialFlow = createMeasurementFlow('session', 'left', START_MS);
const elevated = buildReadingAt('07:00:00', 142, 88);
const veryHigh = buildReadingAt('07:00:00', 185, 112);
const firstDigitEvent: MeasurementEvent = {
  type: 'draftEdited',
  readingIndex: 0,
  edit: { type: 'digitPressed', digit: '1' },
};

/** Applies `events` at 07:00:00, then resumes the flow at `time`. */
function getStepAt(
  time: string,
  readings: BpReading[],
  events: MeasurementEvent[] = [],
) {
  const flow = events.reduce(
    (current, event) => reduceMeasurementFlow(current, event, START_MS),
    initialFlow,
  );
  return getMeasurementStep(
    reduceMeasurementFlow(flow, { type: 'resumed' }, parseTime(time)),
    readings,
    [],
  );
}

describe('getMeasurementStep', () => {
  it('starts with the preparation', () => {
    expect(getStepAt('07:00:00', []).name).toBe('preparation');
  });

  it('passes the preparation without checked items', () => {
    expect(
      getStepAt('07:00:00', [], [{ type: 'preparationConfirmed' }]),
    ).toMatchObject({ name: 'entry', readingIndex: 0 });
  });

  it.each([
    ['07:04:59', 'rest'],
    ['07:05:00', 'entry'],
  ])('at %s after starting the rest is %s', (time, expected) => {
    expect(getStepAt(time, [], [{ type: 'restStarted' }]).name).toBe(expected);
  });

  it.each([
    ['07:00:59', 'pause'],
    ['07:01:00', 'entry'],
  ])('at %s after the first reading is %s', (time, expected) => {
    expect(getStepAt(time, [elevated]).name).toBe(expected);
  });

  it('allows skipping the pause', () => {
    expect(
      getStepAt('07:00:10', [elevated], [{ type: 'pauseSkipped' }]),
    ).toMatchObject({ name: 'entry', readingIndex: 1 });
  });

  it('never carries the digits of a saved reading into the next', () => {
    expect(getStepAt('07:02:00', [elevated], [firstDigitEvent])).toMatchObject({
      draft: { digits: { sys: '' } },
    });
  });

  it('preselects the arm of the saved reading', () => {
    expect(
      getStepAt(
        '07:02:00',
        [elevated],
        [{ type: 'readingSaved', arm: 'right' }],
      ),
    ).toMatchObject({ draft: { arm: 'right' } });
  });

  it('shows the result after two readings', () => {
    const second = buildReadingAt('07:01:00', 138, 84);
    expect(getStepAt('07:01:00', [elevated, second]).name).toBe('result');
  });

  it('prefills a correction with the saved values', () => {
    expect(
      getStepAt(
        '07:00:10',
        [elevated],
        [{ type: 'correctionStarted', readingIndex: 0, reading: elevated }],
      ),
    ).toMatchObject({
      purpose: 'correction',
      draft: { digits: { sys: '142', dia: '88', pulse: '70' } },
    });
  });

  it('never skips the pause before a repeat', () => {
    expect(
      getStepAt('07:04:59', [veryHigh], [{ type: 'pauseSkipped' }]).name,
    ).toBe('repeatPause');
  });

  it('requests a third reading when the second is very high', () => {
    const second = buildReadingAt('07:01:00', 185, 112);
    expect(getStepAt('07:06:00', [elevated, second])).toMatchObject({
      purpose: 'repeat',
      readingIndex: 2,
    });
  });

  it('requests a repeat when a correction makes the first of two readings very high', () => {
    const second = buildReadingAt('07:01:00', 150, 95);
    expect(getStepAt('07:02:00', [veryHigh, second]).name).toBe('repeatPause');
  });

  it.each([
    [185, 112, 'urgentAdvice'],
    [165, 100, 'result'],
  ])('after a repeat of %i/%i is %s', (sys, dia, expected) => {
    const repeat = buildReadingAt('07:05:00', sys, dia);
    expect(getStepAt('07:05:00', [veryHigh, repeat]).name).toBe(expected);
  });
});

describe('getExitWarning', () => {
  it('returns none during the preparation', () => {
    expect(getExitWarning(getStepAt('07:00:00', []))).toBeNull();
  });

  it('warns about typed digits', () => {
    const step = getStepAt(
      '07:00:00',
      [],
      [{ type: 'preparationConfirmed' }, firstDigitEvent],
    );
    expect(getExitWarning(step)).toBe('unsavedDraft');
  });

  it.each(['07:01:00', '07:06:00'])(
    'warns about a pending repeat at %s',
    time => {
      expect(getExitWarning(getStepAt(time, [veryHigh]))).toBe('repeatPending');
    },
  );
});

describe('getRemainingSeconds', () => {
  it.each([
    ['06:00:00', 60],
    ['07:00:45', 15],
    ['07:09:00', 0],
  ])('at %s returns %i for a pause from 07:00:00', (time, expected) => {
    const countdown = { endsAtMs: parseTime('07:01:00'), durationMs: 60_000 };
    expect(getRemainingSeconds(countdown, parseTime(time))).toBe(expected);
  });
});

describe('canResumeFlow', () => {
  it.each([
    ['07:30:00', true],
    ['07:30:01', false],
  ])('at %s returns %s for a last event at 07:00:00', (time, expected) => {
    expect(canResumeFlow(initialFlow, parseTime(time))).toBe(expected);
  });
});
