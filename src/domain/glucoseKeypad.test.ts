import { appendGlucoseKey } from './glucoseKeypad';

it.each([
  ['', '.', '0.'],
  ['0', '5', '5'],
  ['6.', '.', '6.'],
  ['6.4', '5', '6.4'],
  ['100', '0', '1000'],
])('turns "%s" and key "%s" into "%s"', (text, key, expected) => {
  expect(appendGlucoseKey(text, key)).toBe(expected);
});
