import { buildSession } from '../../test/factories/measurementSession';
import { buildReadingAt } from '../../test/factories/reading';
import { findVeryHighRepeat, listResultAdvice } from './measurementAdvice';

describe('findVeryHighRepeat', () => {
  it.each([
    ['07:04:59', false],
    ['07:05:00', true],
    ['08:00:00', true],
    ['08:00:01', false],
  ])('pairs 07:00:00 in another session with %s: %s', (time, expected) => {
    const pair = findVeryHighRepeat(
      [buildReadingAt(time, 185, 112)],
      [buildReadingAt('07:00:00', 182, 100)],
    );
    expect(pair !== undefined).toBe(expected);
  });
});

describe('listResultAdvice', () => {
  type Values = [sys: number, dia: number, pulse: number];

  it.each<[Values, Values, string[]]>([
    [[128, 82, 64], [118, 80, 64], ['normal']],
    [
      [129, 82, 64],
      [118, 80, 64],
      ['normal', 'largeSpread'],
    ],
    [[142, 88, 72], [138, 84, 70], ['elevated']],
    [[165, 101, 72], [163, 99, 70], ['high']],
    [[185, 112, 72], [150, 95, 70], ['veryHighPeak']],
    [[79, 55, 72], [85, 55, 70], ['low']],
    [[79, 55, 72], [78, 52, 70], ['veryLow']],
    [
      [120, 80, 40],
      [120, 80, 38],
      ['normal', 'slowPulse'],
    ],
    [[120, 80, 40], [120, 80, 41], ['normal']],
    [
      [120, 80, 131],
      [120, 80, 140],
      ['normal', 'fastPulse'],
    ],
    [[120, 80, 130], [120, 80, 140], ['normal']],
  ])('returns for %j and %j the advice %j', (first, second, expected) => {
    const readings = [first, second].map(([sys, dia, pulse]) => ({
      sys,
      dia,
      pulse,
    }));
    expect(listResultAdvice(readings)).toEqual(expected);
  });

  it.each([
    [160, 160, ['repeatedHigh']],
    [160, 159, ['high']],
    [159, 160, ['elevated']],
  ])(
    'advises on systolic %i after a recent session of %i: %j',
    (sys, avgSys, expected) => {
      const reading = { sys, dia: 80, pulse: 70 };
      expect(
        listResultAdvice([reading, reading], [buildSession({ avgSys })]),
      ).toEqual(expected);
    },
  );
});
