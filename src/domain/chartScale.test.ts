import {
  calculateValueScale,
  findNearestIndex,
  getValueOffset,
  splitAtGaps,
} from './chartScale';

it.each([
  [[152, 80], { minValue: 70, maxValue: 160, ticks: [110, 160] }],
  [[260, 40], { minValue: 30, maxValue: 270, ticks: [30, 200, 270] }],
  [[], { minValue: 80, maxValue: 140, ticks: [110] }],
])('encloses %j with round ticks clear of the limits', (values, expected) => {
  expect(calculateValueScale(values, [135, 85], 10)).toEqual(expected);
});

it('measures the offset of a value from the top', () => {
  expect(getValueOffset(140, { minValue: 60, maxValue: 160 }, 130)).toBe(26);
});

it('splits values at gaps', () => {
  expect(splitAtGaps([null, 0, 2, null, null, 3])).toEqual([[0, 2], [3]]);
});

it('finds the nearest index with a value', () => {
  expect(findNearestIndex([1, null, null, null, 5], 3)).toBe(4);
});

it('finds no index without values', () => {
  expect(findNearestIndex([null, null], 1)).toBeNull();
});
