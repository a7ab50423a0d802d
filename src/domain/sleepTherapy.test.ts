import {
  buildNights,
  buildSleepTherapy,
} from '../../test/factories/sleepTherapy';
import {
  calculateInitialWindow,
  calculateTherapyProgress,
  getNextRiseDate,
  listTherapyWeeks,
} from './sleepTherapy';

const therapy = buildSleepTherapy();

describe('the first window', () => {
  test('requires 7 entries', () => {
    expect(calculateInitialWindow(buildNights('2027-01-01', 6, 80))).toBeNull();
  });

  test('is the average sleep time of the latest 7 entries', () => {
    const entries = [
      ...buildNights('2026-12-20', 3, 100),
      ...buildNights('2026-12-25', 6, 80),
      ...buildNights('2027-01-01', 1, 87),
    ];
    expect(calculateInitialWindow(entries)).toBe(405);
  });

  test('is at least 300 minutes', () => {
    expect(calculateInitialWindow(buildNights('2027-01-01', 7, 50))).toBe(300);
  });
});

describe('the weekly adjustment', () => {
  test.each([
    [84, 'shortened', '23:45'],
    [85, 'unchanged', '23:30'],
    [89, 'unchanged', '23:30'],
    [90, 'extended', '23:15'],
  ])('at efficiency %i is %s', (efficiency, outcome, bedtime) => {
    const entries = buildNights('2027-01-05', 7, efficiency);
    const [first, second] = listTherapyWeeks(therapy, entries);
    expect(first.outcome).toBe(outcome);
    expect(second?.window).toEqual({ bedtime, riseTime: '06:30' });
  });

  test('stops at 300 minutes', () => {
    const weeks = listTherapyWeeks(
      buildSleepTherapy({ initialWindowMinutes: 310 }),
      buildNights('2027-01-05', 14, 70),
    );
    expect(weeks.slice(0, 3)).toMatchObject([
      { windowMinutes: 310, outcome: 'shortened' },
      { windowMinutes: 300, changeMinutes: -10, outcome: 'atMinimum' },
      { windowMinutes: 300, changeMinutes: 0 },
    ]);
  });

  test.each([
    [4, 'tooFewEntries', 420],
    [5, 'extended', 435],
  ])('with %i entries is %s', (count, outcome, nextWindowMinutes) => {
    const entries = buildNights('2027-01-05', count, 95);
    expect(listTherapyWeeks(therapy, entries)[0]).toMatchObject({
      outcome,
      nextWindowMinutes,
    });
  });

  test('ignores the night before the first evening', () => {
    const entries = buildNights('2027-01-04', 5, 95);
    expect(listTherapyWeeks(therapy, entries)[0].entryCount).toBe(4);
  });
});

describe('the progress', () => {
  test.each([
    ['06:29', '2027-01-11'],
    ['06:30', '2027-01-12'],
  ])('at %s refers to the rise date %s', (time, expectedDate) => {
    expect(getNextRiseDate('06:30', { date: '2027-01-11', time })).toBe(
      expectedDate,
    );
  });

  test('after a month without use has one adjustment and all summaries due', () => {
    const entries = buildNights('2027-01-05', 7, 92);
    const progress = calculateTherapyProgress(therapy, entries, '2027-02-12');
    expect(progress.currentWeek).toMatchObject({
      weekNumber: 6,
      windowMinutes: 435,
    });
    expect(progress.unreviewedWeeks).toHaveLength(5);
  });

  test.each([
    ['2027-03-01', 'active'],
    ['2027-03-02', 'finished'],
  ])('for the rise date %s is %s in week 8', (date, status) => {
    expect(calculateTherapyProgress(therapy, [], date)).toMatchObject({
      status,
      currentWeek: { weekNumber: 8 },
    });
  });

  test.each([
    ['2027-01-04', 1],
    ['2027-01-13', 2],
  ])('after a stop on %s ends in week %i', (stoppedOn, weekNumber) => {
    const stopped = buildSleepTherapy({ stoppedOn, stopReason: 'user' });
    expect(calculateTherapyProgress(stopped, [], '2027-06-01')).toMatchObject({
      status: 'stopped',
      currentWeek: { weekNumber },
      unreviewedWeeks: [],
    });
  });
});
