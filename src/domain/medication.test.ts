import {
  buildChangeContext,
  buildDoseTime,
  buildMedication,
  buildMedicationInput,
} from '../../test/factories/medication';
import {
  createMedication,
  editMedication,
  getCurrentSchedule,
  isDuplicateName,
  listPassedTimes,
  toMedicationInput,
} from './medication';

const context = buildChangeContext('2027-01-12', '12:00');

describe('createMedication', () => {
  it('stores times and weekdays in ascending order', () => {
    const input = buildMedicationInput({
      times: [buildDoseTime('20:00'), buildDoseTime('14:00')],
      weekdays: [5, 2],
    });
    expect(createMedication(input, context).schedules).toMatchObject([
      { times: [{ time: '14:00' }, { time: '20:00' }], weekdays: [2, 5] },
    ]);
  });

  it('records when the stock was counted', () => {
    const input = buildMedicationInput({ stockQuantity: 46 });
    expect(createMedication(input, context).stock).toEqual({
      quantity: 46,
      countedAt: '2027-01-12T11:00:00.000Z',
    });
  });
});

describe('editMedication', () => {
  const medication = buildMedication(
    {},
    { stock: { quantity: 100, countedAt: '2027-01-04T06:00:00.000Z' } },
  );
  const input = toMedicationInput(medication);

  it('appends a version that is effective from the local time of the edit', () => {
    const edited = editMedication(
      medication,
      { ...input, doseText: '10 mg' },
      context,
    );
    expect(edited.schedules).toMatchObject([
      { effectiveDate: '2027-01-04', effectiveTime: '00:00', doseText: '5 mg' },
      {
        effectiveDate: '2027-01-12',
        effectiveTime: '12:00',
        doseText: '10 mg',
      },
    ]);
  });

  it('appends no version when only the stock changes', () => {
    expect(
      editMedication(medication, { ...input, stockQuantity: 50 }, context)
        .schedules,
    ).toHaveLength(1);
  });

  it('keeps the count time of an unchanged stock', () => {
    expect(
      editMedication(medication, { ...input, name: 'Delix' }, context).stock
        ?.countedAt,
    ).toBe('2027-01-04T06:00:00.000Z');
  });

  it('does not restart a stopped medication', () => {
    const edited = editMedication(
      buildMedication({ active: false }),
      { ...input, doseText: '10 mg' },
      context,
    );
    expect(getCurrentSchedule(edited)).toMatchObject({
      doseText: '10 mg',
      active: false,
    });
  });
});

describe('listPassedTimes', () => {
  const { now, timeZone } = context;
  const times = ['11:59', '12:00', '20:00'].map(time => buildDoseTime(time));

  it('returns the times before the current minute', () => {
    expect(
      listPassedTimes(buildMedicationInput({ times }), now, timeZone),
    ).toMatchObject([{ time: '11:59' }]);
  });

  it('returns nothing when today has no doses', () => {
    expect(
      listPassedTimes(
        buildMedicationInput({ times, startDate: '2027-01-13' }),
        now,
        timeZone,
      ),
    ).toEqual([]);
  });
});

describe('isDuplicateName', () => {
  it('ignores case and surrounding spaces', () => {
    expect(
      isDuplicateName([buildMedication()], ' ramipril ', '2027-01-12'),
    ).toBe(true);
  });

  it.each([
    ['a stopped', { active: false }],
    ['an ended', { endDate: '2027-01-11' }],
  ])('ignores %s medication', (_name, schedule) => {
    expect(
      isDuplicateName([buildMedication(schedule)], 'Ramipril', '2027-01-12'),
    ).toBe(false);
  });
});
