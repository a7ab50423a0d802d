import { buildGlucoseEntry } from '../../test/factories/glucoseEntry';
import {
  convertMmolToMgdl,
  convertToDisplayValue,
  convertToMmol,
  getDefaultContext,
  parseGlucoseInput,
  requiresUnitConfirmation,
} from './glucose';
import { classifyGlucose, getGlucoseAdviceLevel } from './glucoseAdvice';
import { appendGlucoseKey } from './glucoseKeypad';
import { calculateGlucoseStatistics } from './glucoseStatistics';

it('returns every mg/dL value from 18 to 600 as typed', () => {
  for (let value = 18; value <= 600; value++) {
    expect(
      convertMmolToMgdl(parseGlucoseInput(String(value), 'mgdl') ?? NaN),
    ).toBe(value);
  }
});

it.each([
  ['5,6', 'mmol', 5.6],
  ['5.6', 'mmol', 5.6],
  ['1', 'mmol', 1],
  ['33.3', 'mmol', 33.3],
  ['0.9', 'mmol', null],
  ['33.4', 'mmol', null],
  ['18', 'mgdl', 1],
  ['600', 'mgdl', 33.3],
  ['17', 'mgdl', null],
  ['601', 'mgdl', null],
  ['', 'mmol', null],
  ['1e1', 'mmol', null],
  ['5,6,7', 'mmol', null],
] as const)('parses "%s" in %s as %s', (text, unit, expected) => {
  expect(parseGlucoseInput(text, unit)).toBe(expected);
});

it.each([
  [55, 'mmol', true],
  [18, 'mmol', true],
  [17.9, 'mmol', false],
  [601, 'mmol', false],
  [6.4, 'mgdl', true],
  [33, 'mgdl', true],
  [34, 'mgdl', false],
] as const)(
  'requires unit confirmation for %s in %s: %s',
  (value, unit, expected) => {
    expect(requiresUnitConfirmation(value, unit)).toBe(expected);
  },
);

it.each([
  [53, 'veryLow'],
  [54, 'low'],
  [69, 'low'],
  [70, null],
  [250, null],
  [251, 'high'],
  [299, 'high'],
  [300, 'veryHigh'],
])('classifies %s mg/dL as %s', (value, expected) => {
  expect(classifyGlucose(convertToMmol(value, 'mgdl'))).toBe(expected);
});

it('gives advice only for the last hour', () => {
  expect(getGlucoseAdviceLevel(3.5, 0, 3_600_000)).toBe('low');
  expect(getGlucoseAdviceLevel(3.5, 0, 3_600_001)).toBeNull();
});

it('rounds a mean half up', () => {
  expect(convertToDisplayValue((6.1 + 6.6) / 2, 'mmol')).toBe(6.4);
});

it.each([
  ['01:00', 'bedtime'],
  ['07:30', 'fasting'],
  ['12:00', 'beforeMeal'],
  ['14:10', 'afterMeal'],
  ['22:00', 'bedtime'],
])('defaults the context at %s to %s', (time, expected) => {
  expect(getDefaultContext(time)).toBe(expected);
});

it.each([
  ['', '.', '0.'],
  ['0', '5', '5'],
  ['6.', '.', '6.'],
  ['6.4', '5', '6.4'],
  ['100', '0', '1000'],
])('turns "%s" and key "%s" into "%s"', (text, key, expected) => {
  expect(appendGlucoseKey(text, key)).toBe(expected);
});

describe('calculateGlucoseStatistics', () => {
  const range = { from: '2027-01-10', to: '2027-01-11' };

  it('averages each context and counts the values outside the band', () => {
    const entries = [
      buildGlucoseEntry({ valueMmol: 3 }),
      buildGlucoseEntry({ valueMmol: 7 }),
      buildGlucoseEntry({ valueMmol: 11, context: 'afterMeal' }),
    ];
    expect(calculateGlucoseStatistics(entries, range)).toMatchObject({
      overall: { averageMmol: 7, entryCount: 3 },
      contexts: [
        { context: 'fasting', averageMmol: 5, entryCount: 2 },
        { context: 'afterMeal', averageMmol: 11, entryCount: 1 },
      ],
      belowBandCount: 1,
      aboveBandCount: 1,
    });
  });

  it('ends the range at local midnight', () => {
    const entries = ['2027-01-11T22:59:00Z', '2027-01-11T23:00:00Z'].map(
      takenAt => buildGlucoseEntry({ takenAt }),
    );
    const { days } = calculateGlucoseStatistics(entries, range);
    expect(days.map(day => day.entries.length)).toEqual([0, 1]);
  });

  it('has no average without entries', () => {
    expect(calculateGlucoseStatistics([], range).overall).toBeNull();
  });
});
