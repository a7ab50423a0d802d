import { buildSession } from '../../test/factories/measurementSession';
import { calculateBloodPressureStatistics } from './bloodPressureStatistics';

const RANGE = { from: '2027-01-10', to: '2027-01-12' };

it('averages readings and rounds once', () => {
  const sessions = [
    buildSession({ readings: [{ sys: 134 }, { sys: 135 }] }),
    buildSession({ readings: [{ sys: 134 }] }),
  ];
  const { average } = calculateBloodPressureStatistics(sessions, RANGE);
  expect(average).toEqual({ sys: 134, dia: 80, pulse: 68 });
});

it('separates the morning and evening averages', () => {
  const sessions = [
    buildSession({ slot: 'morning', avgSys: 140 }),
    buildSession({ slot: 'other', avgSys: 180 }),
    buildSession({ slot: 'evening', avgSys: 130 }),
  ];
  expect(calculateBloodPressureStatistics(sessions, RANGE)).toMatchObject({
    average: { sys: 150 },
    morningAverage: { sys: 140 },
    eveningAverage: { sys: 130 },
  });
});

it('counts a reading as below the limit only if both values are', () => {
  const readings = [
    { sys: 134, dia: 84 },
    { sys: 135, dia: 84 },
    { sys: 134, dia: 85 },
  ];
  const statistics = calculateBloodPressureStatistics(
    [buildSession({ readings })],
    RANGE,
  );
  expect(statistics.belowLimitPercent).toBe(33);
});

it('returns null for a day without sessions', () => {
  expect(
    calculateBloodPressureStatistics([buildSession()], RANGE).days,
  ).toEqual([
    { date: '2027-01-10', average: null },
    { date: '2027-01-11', average: { sys: 128, dia: 80, pulse: 68 } },
    { date: '2027-01-12', average: null },
  ]);
});

it('returns null figures if all sessions are outside the range', () => {
  const sessions = [buildSession({ date: '2027-01-09', time: '23:59' })];
  expect(calculateBloodPressureStatistics(sessions, RANGE)).toMatchObject({
    sessionCount: 0,
    average: null,
    morningAverage: null,
    eveningAverage: null,
    belowLimitPercent: null,
  });
});

it('includes a session at 23:59 on the last day', () => {
  const sessions = [buildSession({ date: '2027-01-12', time: '23:59' })];
  expect(calculateBloodPressureStatistics(sessions, RANGE).sessionCount).toBe(
    1,
  );
});

it('assigns an evening session after midnight to its calendar date', () => {
  const session = buildSession({
    date: '2027-01-09',
    slot: 'evening',
    startedAt: '2027-01-09T23:10:00.000Z',
  });
  const { days } = calculateBloodPressureStatistics([session], RANGE);
  expect(days[0]).toMatchObject({ date: '2027-01-10', average: { sys: 128 } });
});
