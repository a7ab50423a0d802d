import { convertToMmol } from './glucose';
import { classifyGlucose, getGlucoseAdviceLevel } from './glucoseAdvice';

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
