import {
  buildDoseTime,
  buildMedication,
  buildMedicationSchedule,
} from '../../../test/factories/medication';
import type { MedicationSchedule } from '../../domain/records';
import { listChanges, listRegimens } from './regimens';

const STARTED = '2027-01-04 started';

it.each<[string, Partial<MedicationSchedule>[], string[]]>([
  [
    'dates the start by the start date',
    [{ startDate: '2025-03-01' }],
    ['2025-03-01 started'],
  ],
  [
    'dates a stop on the day after the end date',
    [{ endDate: '2027-01-08' }],
    [STARTED, '2027-01-09 stopped'],
  ],
  [
    'ignores a moved time',
    [{}, { effectiveDate: '2027-01-06', times: [buildDoseTime('09:00')] }],
    [STARTED],
  ],
  [
    'reports a changed quantity',
    [
      {},
      {
        effectiveDate: '2027-01-06',
        times: [buildDoseTime('08:00', { quantity: 2 })],
      },
    ],
    [STARTED, '2027-01-06 changed'],
  ],
  [
    'reports a pause',
    [
      {},
      { effectiveDate: '2027-01-06', active: false },
      { effectiveDate: '2027-01-09' },
    ],
    [STARTED, '2027-01-06 stopped', '2027-01-09 started'],
  ],
  [
    'ignores a stop that was undone on the same day',
    [
      {},
      { effectiveDate: '2027-01-06', active: false },
      { effectiveDate: '2027-01-06' },
    ],
    [STARTED],
  ],
])('%s', (_name, versions, expected) => {
  const medication = buildMedication(
    {},
    { schedules: versions.map(buildMedicationSchedule) },
  );

  expect(
    listChanges(listRegimens(medication)).map(
      ({ date, kind }) => `${date} ${kind}`,
    ),
  ).toEqual(expected);
});
