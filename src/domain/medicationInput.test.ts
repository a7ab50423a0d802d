import {
  buildDoseTime,
  buildMedicationInput,
} from '../../test/factories/medication';
import {
  medicationInputSchema,
  stockQuantityTextSchema,
  type MedicationInput,
} from './medicationInput';

describe('medicationInputSchema', () => {
  it.each<[string, Partial<MedicationInput>]>([
    ['nameRequired', { name: '  ' }],
    ['textTooLong', { doseText: 'x'.repeat(101) }],
    ['timeRequired', { times: [] }],
    [
      'timeDuplicate',
      { times: [buildDoseTime('08:00'), buildDoseTime('08:00')] },
    ],
    ['weekdayRequired', { weekdays: [] }],
    ['endBeforeStart', { startDate: '2027-01-12', endDate: '2027-01-11' }],
  ])('reports %s', (code, overrides) => {
    const { error } = medicationInputSchema.safeParse(
      buildMedicationInput(overrides),
    );
    expect(error?.issues).toMatchObject([{ message: code }]);
  });

  it('accepts the times 00:00 and 01:30', () => {
    const times = [buildDoseTime('00:00'), buildDoseTime('01:30')];
    expect(
      medicationInputSchema.safeParse(buildMedicationInput({ times })).success,
    ).toBe(true);
  });
});

describe('stockQuantityTextSchema', () => {
  it.each([
    ['46', 46],
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['0', 0],
  ])('parses "%s"', (text, expected) => {
    expect(stockQuantityTextSchema.parse(text)).toBe(expected);
  });

  it.each(['', '-1', '1.000', '10000', 'ten'])('rejects "%s"', text => {
    expect(stockQuantityTextSchema.safeParse(text).success).toBe(false);
  });
});
