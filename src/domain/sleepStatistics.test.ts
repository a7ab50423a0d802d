import { buildSleepEntry } from '../../test/factories/sleepEntry';
import { calculateSleepStatistics, toNightMinutes } from './sleepStatistics';

it('averages the nights in the range', () => {
  const statistics = calculateSleepStatistics(
    [
      buildSleepEntry({ date: '2027-01-09', awakeMin: 300 }),
      buildSleepEntry({ date: '2027-01-10', awakeMin: 90 }),
      buildSleepEntry({ date: '2027-01-12' }),
    ],
    { from: '2027-01-10', to: '2027-01-12' },
  );
  expect(statistics).toMatchObject({
    entryCount: 2,
    averageEfficiency: 82,
    averageSleepMinutes: 390,
  });
});

it('keeps a night without an entry as a gap', () => {
  const entry = buildSleepEntry({ date: '2027-01-12' });
  const range = { from: '2027-01-11', to: '2027-01-12' };
  expect(calculateSleepStatistics([entry], range).nights).toEqual([
    { date: '2027-01-11', entry: null },
    { date: '2027-01-12', entry },
  ]);
});

it('counts minutes before midnight as negative', () => {
  expect(toNightMinutes({ bedtime: '23:45', riseTime: '06:30' })).toEqual({
    start: -15,
    end: 390,
  });
});
