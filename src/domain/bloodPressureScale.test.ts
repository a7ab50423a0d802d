import { getScalePosition } from './bloodPressureScale';

describe('getScalePosition', () => {
  it.each([
    [80, 50, 0],
    [135, 70, 0.25],
    [140, 86, 0.3],
    [150, 105, 0.625],
    [260, 160, 1],
  ])('positions %i/%i at %f', (sys, dia, expected) => {
    expect(getScalePosition(sys, dia)).toBeCloseTo(expected);
  });
});
