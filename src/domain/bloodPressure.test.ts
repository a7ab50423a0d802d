import {
  calculateSessionAverage,
  classifyBloodPressure,
  getDisplayCategory,
} from './bloodPressure';

describe('classifyBloodPressure', () => {
  it.each([
    [134, 84, 'normal'],
    [135, 84, 'elevated'],
    [134, 85, 'elevated'],
    [159, 99, 'elevated'],
    [160, 99, 'high'],
    [159, 100, 'high'],
    [150, 105, 'high'],
    [179, 109, 'high'],
    [180, 70, 'veryHigh'],
    [130, 110, 'veryHigh'],
    [85, 50, 'normal'],
  ])('classifies %i/%i as %s', (sys, dia, expected) => {
    expect(classifyBloodPressure(sys, dia)).toBe(expected);
  });
});

describe('getDisplayCategory', () => {
  it.each([
    [89, 65, 'low'],
    [110, 59, 'low'],
    [90, 60, 'normal'],
    [145, 55, 'elevated'],
  ])('displays %i/%i as %s', (sys, dia, expected) => {
    expect(getDisplayCategory(sys, dia)).toBe(expected);
  });
});

describe('calculateSessionAverage', () => {
  it('returns the mean of each value', () => {
    expect(
      calculateSessionAverage([
        { sys: 142, dia: 88, pulse: 72 },
        { sys: 138, dia: 84, pulse: 70 },
      ]),
    ).toEqual({ avgSys: 140, avgDia: 86, avgPulse: 71, category: 'elevated' });
  });

  it('classifies the mean after rounding half up', () => {
    expect(
      calculateSessionAverage([
        { sys: 134, dia: 80, pulse: 70 },
        { sys: 135, dia: 80, pulse: 70 },
      ]),
    ).toMatchObject({ avgSys: 135, category: 'elevated' });
  });

  it('throws without readings', () => {
    expect(() => calculateSessionAverage([])).toThrow(RangeError);
  });
});
