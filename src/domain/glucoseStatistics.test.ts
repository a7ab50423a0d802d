import { buildGlucoseEntry } from '../../test/factories/glucoseEntry';
import { calculateGlucoseStatistics } from './glucoseStatistics';

describe('calculateGlucoseStatistics', () => {
  const range = { from: '2027-01-10', to: '2027-01-11' };
  const mixedEntries = [
    buildGlucoseEntry({ valueMmol: 3 }),
    buildGlucoseEntry({ valueMmol: 7 }),
    buildGlucoseEntry({ valueMmol: 11, context: 'afterMeal' }),
  ];

  it('averages all values and each context', () => {
    expect(calculateGlucoseStatistics(mixedEntries, range)).toMatchObject({
      overall: { averageMmol: 7, entryCount: 3 },
      contexts: [
        { context: 'fasting', averageMmol: 5, entryCount: 2 },
        { context: 'afterMeal', averageMmol: 11, entryCount: 1 },
      ],
    });
  });

  it('counts the values outside the band', () => {
    expect(calculateGlucoseStatistics(mixedEntries, range)).toMatchObject({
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
