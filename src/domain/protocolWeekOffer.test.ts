import {
  buildDoseTime,
  buildMedication,
  buildMedicationSchedule,
} from '../../test/factories/medication';
import { getNextWeekOffer } from './protocolWeekOffer';
import type { MedicationSchedule } from './records';

const range = { from: '2027-01-09', to: '2027-01-15' };
const COMPLETED_WEEK = { status: 'completed', range } as const;

function buildEditedMedication(changes: Partial<MedicationSchedule>) {
  const edit = buildMedicationSchedule({
    effectiveDate: '2027-01-18',
    ...changes,
  });
  return buildMedication({}, { schedules: [buildMedicationSchedule(), edit] });
}

it('offers nothing while a week is active', () => {
  expect(
    getNextWeekOffer({ status: 'active', range }, [], '2027-01-12'),
  ).toBeNull();
});

it('offers a week at once after an incomplete one', () => {
  expect(
    getNextWeekOffer({ status: 'incomplete', range }, [], '2027-01-16'),
  ).toEqual({ reason: 'incomplete', date: '2027-01-16', isDue: true });
});

it.each([
  ['2027-02-11', false],
  ['2027-02-12', true],
])(
  'offers a week four weeks after a completed one: on %s isDue is %s',
  (today, isDue) => {
    expect(getNextWeekOffer(COMPLETED_WEEK, [], today)).toEqual({
      reason: 'interval',
      date: '2027-02-12',
      isDue,
    });
  },
);

it.each([
  ['a dose change', buildEditedMedication({ doseText: '10 mg' })],
  ['a stop', buildEditedMedication({ active: false })],
  ['a new medication', buildMedication({ startDate: '2027-01-18' })],
  ['the end of a course', buildMedication({ endDate: '2027-01-17' })],
])('offers a week two weeks after %s', (_description, medication) => {
  expect(getNextWeekOffer(COMPLETED_WEEK, [medication], '2027-02-01')).toEqual({
    reason: 'medicationChange',
    date: '2027-02-01',
    isDue: true,
  });
});

it.each([
  ['a medication from before the week', buildMedication()],
  [
    'a moved dose time',
    buildEditedMedication({ times: [buildDoseTime('09:00')] }),
  ],
  [
    'a change in the last two weeks of the interval',
    buildEditedMedication({ effectiveDate: '2027-01-31', doseText: '10 mg' }),
  ],
])('keeps the regular date after %s', (_description, medication) => {
  expect(
    getNextWeekOffer(COMPLETED_WEEK, [medication], '2027-02-01')?.date,
  ).toBe('2027-02-12');
});
