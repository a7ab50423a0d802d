import { buildCoachText } from '../../test/factories/coachScript';
import { isValidInputValue } from './inputValidation';
import type { CoachInput } from './script';

const label = buildCoachText('Label');

describe('isValidInputValue', () => {
  it.each([
    ['16:59', false],
    ['17:00', true],
    ['00:30', true],
    ['04:00', false],
  ])('checks %s against a range across midnight', (time, expected) => {
    const input: CoachInput = {
      type: 'time',
      label,
      suggestions: [],
      earliest: '17:00',
      latest: '03:59',
    };

    expect(isValidInputValue(input, time)).toBe(expected);
  });

  it.each([
    [0, false],
    [1, true],
    [2.5, false],
    [6, false],
  ])('checks %s against an integer range', (value, expected) => {
    const input: CoachInput = { type: 'number', label, minimum: 1, maximum: 5 };

    expect(isValidInputValue(input, value)).toBe(expected);
  });

  it.each([
    ['abc', true],
    ['abcd', false],
    [' ', false],
    [null, false],
  ])('checks %p against a required text', (value, expected) => {
    const input: CoachInput = { type: 'text', label, maxLength: 3 };

    expect(isValidInputValue(input, value)).toBe(expected);
  });
});
