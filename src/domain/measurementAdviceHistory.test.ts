import { buildSession } from '../../test/factories/measurementSession';
import {
  compareWithAverage,
  findPendingRepeat,
  findUrgentAdvice,
} from './measurementAdviceHistory';
import type { MeasurementSession } from './records';

/** `time` is Berlin time on 11 January 2027, one hour ahead of UTC. */
function buildPeak(time: string, overrides: Partial<MeasurementSession> = {}) {
  return buildSession({
    time,
    readings: [{ sys: 185, dia: 112 }],
    ...overrides,
  });
}

describe('findUrgentAdvice', () => {
  it('pairs separate sessions and names that of the repeat', () => {
    const sessions = [buildPeak('07:00'), buildPeak('07:20', { id: 'repeat' })];
    expect(findUrgentAdvice(sessions)?.sessionId).toBe('repeat');
  });

  it('outlasts a later normal session', () => {
    const sessions = [
      buildPeak('07:00'),
      buildPeak('07:20'),
      buildSession({ time: '19:00' }),
    ];
    expect(findUrgentAdvice(sessions)?.repeat.sys).toBe(185);
  });

  it('covers earlier repeats with one acknowledgement', () => {
    const adviceAcknowledgedAt = '2027-01-11T07:00:00.000Z';
    const sessions = [
      buildPeak('07:00'),
      buildPeak('07:20'),
      buildPeak('07:40', { adviceAcknowledgedAt }),
    ];
    expect(findUrgentAdvice(sessions)).toBeUndefined();
  });

  it('returns a repeat that follows an acknowledged one', () => {
    const adviceAcknowledgedAt = '2027-01-11T06:21:00.000Z';
    const sessions = [
      buildPeak('07:00'),
      buildPeak('07:20', { adviceAcknowledgedAt }),
      buildPeak('07:40', { id: 'latest' }),
    ];
    expect(findUrgentAdvice(sessions)?.sessionId).toBe('latest');
  });

  it.each([
    ['2027-01-11T07:20:00.000Z', true],
    ['2027-01-11T07:20:01.000Z', false],
  ])(
    'advises on a 06:20 UTC repeat created at %s: %s',
    (createdAt, expected) => {
      const sessions = [buildPeak('07:00'), buildPeak('07:20', { createdAt })];
      expect(findUrgentAdvice(sessions) !== undefined).toBe(expected);
    },
  );
});

describe('findPendingRepeat', () => {
  const nowMs = Date.parse('2027-01-11T07:00:00.000Z');

  it.each([
    ['a peak an hour ago', [buildPeak('07:00')], true],
    ['an older peak', [buildPeak('06:59')], false],
    [
      'a peak with a lower repeat',
      [buildPeak('07:00'), buildSession({ time: '07:10' })],
      false,
    ],
    [
      'a peak that is itself the repeat',
      [buildPeak('07:00'), buildPeak('07:10')],
      false,
    ],
    [
      'the repeat of a peak from more than an hour ago',
      [buildPeak('06:58'), buildPeak('07:03')],
      false,
    ],
  ])('handles %s', (_name, sessions, expected) => {
    expect(findPendingRepeat(sessions, nowMs) !== undefined).toBe(expected);
  });
});

describe('compareWithAverage', () => {
  const sessions = [128, 130, 132].map(avgSys => buildSession({ avgSys }));

  it.each([
    [134, 76, 'similar'],
    [135, 80, 'higher'],
    [130, 75, 'lower'],
    [135, 75, 'mixed'],
  ])('rates %i/%i against 130/80 as %s', (sys, dia, trend) => {
    expect(compareWithAverage({ sys, dia }, sessions)).toEqual({
      average: { sys: 130, dia: 80 },
      trend,
    });
  });

  it('requires three sessions', () => {
    expect(
      compareWithAverage({ sys: 130, dia: 80 }, sessions.slice(1)),
    ).toBeUndefined();
  });
});
