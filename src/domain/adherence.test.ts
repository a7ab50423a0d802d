import { buildDoseEvents } from '../../test/factories/doseEvent';
import { buildMedication } from '../../test/factories/medication';
import {
  calculateAdherencePercent,
  isAdherenceOnTarget,
  summarizeAdherence,
  summarizeAdherenceByDay,
  summarizeAdherenceByWeek,
} from './adherence';
import { resolveDoses } from './doses';
import { listScheduledDoses } from './doseSchedule';

const RANGE = { from: '2027-01-02', to: '2027-01-12' };
const medication = buildMedication();
// Taken 4–8 January, missed 9–11 January, pending on 12 January.
const doses = resolveDoses(
  listScheduledDoses([medication], RANGE, 'Europe/Berlin'),
  buildDoseEvents(medication, { from: '2027-01-04', to: '2027-01-08' }),
  Date.parse('2027-01-12T08:30:00+01:00'),
);

it.each([
  [5, 0, 2, 71],
  [1, 1, 0, 50],
  [1, 0, 7, 13],
  [0, 0, 1, 0],
  [0, 0, 0, null],
])(
  'calculates %i taken, %i skipped and %i missed as %s percent',
  (takenCount, skippedCount, missedCount, expected) => {
    expect(
      calculateAdherencePercent({ takenCount, skippedCount, missedCount }),
    ).toBe(expected);
  },
);

it('is on target from 80 percent', () => {
  expect([79, 80].map(isAdherenceOnTarget)).toEqual([false, true]);
});

it('excludes pending doses from the counts', () => {
  expect(summarizeAdherence(doses, RANGE)).toMatchObject({
    takenCount: 5,
    missedCount: 3,
    doseCount: 8,
  });
});

it('distinguishes a day without doses from a missed day', () => {
  expect(
    summarizeAdherenceByDay(doses, RANGE).map(({ percent }) => percent),
  ).toEqual([null, null, 100, 100, 100, 100, 100, 0, 0, 0, null]);
});

it('splits a range into clipped Monday-to-Sunday weeks', () => {
  expect(summarizeAdherenceByWeek(doses, RANGE)).toMatchObject([
    { range: { from: '2027-01-02', to: '2027-01-03' }, percent: null },
    { range: { from: '2027-01-04', to: '2027-01-10' }, percent: 71 },
    { range: { from: '2027-01-11', to: '2027-01-12' }, percent: 0 },
  ]);
});
