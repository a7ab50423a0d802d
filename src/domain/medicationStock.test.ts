import {
  buildDoseTime,
  buildMedicationSchedule,
} from '../../test/factories/medication';
import { calculateStockDays } from './medicationStock';

describe('calculateStockDays', () => {
  it('counts a time without a quantity as one', () => {
    const times = [buildDoseTime('08:00'), buildDoseTime('20:00')];
    expect(calculateStockDays(46, buildMedicationSchedule({ times }))).toBe(23);
  });

  it('rounds down with half quantities', () => {
    const times = [
      buildDoseTime('08:00', { quantity: 1 }),
      buildDoseTime('20:00', { quantity: 0.5 }),
    ];
    expect(calculateStockDays(100, buildMedicationSchedule({ times }))).toBe(
      66,
    );
  });

  it('includes the days without a dose', () => {
    expect(
      calculateStockDays(4, buildMedicationSchedule({ weekdays: [1] })),
    ).toBe(28);
  });

  it('returns null without times', () => {
    expect(calculateStockDays(46, { times: [], weekdays: [1] })).toBeNull();
  });
});
