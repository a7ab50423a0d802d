import { findRangeError, getInitialPeriod } from './reportPeriod';

const TODAY = '2027-01-12';

it.each([
  ['2027-01-12', '2027-01-12', null],
  ['2024-01-13', '2027-01-12', null],
  ['2024-01-12', '2027-01-12', 'tooLong'],
  ['2027-01-11', '2027-01-10', 'reversed'],
  ['2027-01-11', '2027-01-13', 'future'],
])('validates the range %s to %s as %s', (from, to, expected) => {
  expect(findRangeError({ from, to }, TODAY)).toBe(expected);
});

it.each([
  [undefined, 30],
  ['2026-12-14', 30],
  ['2026-12-13', 90],
  ['2026-03-01', { from: '2026-03-01', to: '2026-03-30' }],
])('starts with a period that contains %s', (firstDate, expected) => {
  expect(getInitialPeriod(TODAY, firstDate)).toEqual(expected);
});
