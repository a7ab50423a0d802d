import { buildMedication } from '../../test/factories/medication';
import { calculateSessionAverage } from './bloodPressure';
import { getTreatmentStatus, getWeekAdviceLevel } from './protocolWeekAdvice';

describe('getWeekAdviceLevel', () => {
  it.each([
    ['completed', 89, 65, 'low'],
    ['completed', 110, 59, 'low'],
    ['completed', 134, 84, 'normal'],
    ['completed', 135, 84, 'discuss'],
    ['completed', 134, 85, 'discuss'],
    ['completed', 149, 94, 'discuss'],
    ['completed', 150, 80, 'withinTwoWeeks'],
    ['completed', 140, 95, 'withinTwoWeeks'],
    ['completed', 160, 80, 'withinDays'],
    ['completed', 150, 100, 'withinDays'],
    ['completed', 180, 90, 'today'],
    ['completed', 170, 110, 'today'],
    ['incomplete', 120, 80, null],
    ['incomplete', 159, 99, null],
    ['incomplete', 160, 99, 'withinDays'],
    ['incomplete', 180, 99, 'today'],
  ] as const)('maps a %s week at %i/%i to %s', (status, sys, dia, expected) => {
    const average = calculateSessionAverage([{ sys, dia, pulse: 70 }]);
    expect(getWeekAdviceLevel({ status, average })).toBe(expected);
  });

  it('returns null without an average', () => {
    expect(
      getWeekAdviceLevel({ status: 'incomplete', average: null }),
    ).toBeNull();
  });
});

describe('getTreatmentStatus', () => {
  it.each([
    ['undiagnosed', false, true],
    ['untreated', true, false],
    ['treated', true, true],
  ])(
    'is %s with hasHypertension %s and active %s',
    (expected, hasHypertension, active) => {
      expect(
        getTreatmentStatus(
          hasHypertension,
          [buildMedication({ active })],
          '2027-01-12',
        ),
      ).toBe(expected);
    },
  );
});
