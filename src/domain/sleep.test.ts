import { buildSleepEntry } from '../../test/factories/sleepEntry';
import {
  calculateAverageEfficiency,
  calculateMinutesInBed,
  calculateSleepEfficiency,
  getLastNightDate,
  getSleepClockTimes,
} from './sleep';

it('rounds an efficiency of 87.5 up', () => {
  expect(calculateSleepEfficiency(buildSleepEntry())).toBe(88);
});

it('has no average efficiency without entries', () => {
  expect(calculateAverageEfficiency([])).toBeNull();
});

it.each([
  ['2027-01-12', '23:00', 480],
  ['2027-01-12', '00:30', 390],
  ['2027-03-28', '23:00', 420],
  ['2027-10-31', '23:00', 540],
])(
  'counts elapsed time on %s from %s as %i minutes',
  (date, bedtime, expected) => {
    expect(calculateMinutesInBed(buildSleepEntry({ date, bedtime }))).toBe(
      expected,
    );
  },
);

it('returns clock times in the zone of the night', () => {
  expect(
    getSleepClockTimes(buildSleepEntry({ timeZone: 'America/New_York' })),
  ).toEqual({ bedtime: '23:00', wakeTime: '07:00', riseTime: '07:00' });
});

it.each([
  ['03:59', '2027-01-11'],
  ['04:00', '2027-01-12'],
])('dates last night at %s as %s', (time, expected) => {
  expect(
    getLastNightDate(
      Date.parse(`2027-01-12T${time}:00+01:00`),
      'Europe/Berlin',
    ),
  ).toBe(expected);
});
