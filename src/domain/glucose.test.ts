import {
  convertMmolToMgdl,
  convertToDisplayValue,
  getDefaultContext,
  parseGlucoseInput,
  requiresUnitConfirmation,
} from './glucose';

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
