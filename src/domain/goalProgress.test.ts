import { buildGoal, buildGoalProgress } from '../../test/factories/goal';
import { getGoalWeekResult, isTaskToday, summarizeGoal } from './goalProgress';

// A Friday.
const context = { today: '2027-01-15', timeZone: 'Europe/Berlin' };
const steps = buildGoal('steps', { target: 6000 });
const activeMinutes = buildGoal('activeMinutes');

it.each([
  [3000, 4200, 4200],
  [5000, 4200, 5000],
])(
  'counts %i manual and %i automatic steps as %i',
  (manual, automatic, expected) => {
    const progress = [
      buildGoalProgress(steps, '2027-01-15', manual),
      buildGoalProgress(steps, '2027-01-15', automatic, {
        source: 'healthStore',
      }),
    ];
    expect(summarizeGoal(steps, progress, context).todayValue).toBe(expected);
  },
);

it('sums a weekly goal from Monday to Sunday', () => {
  const progress = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map(
    date => buildGoalProgress(activeMinutes, date, 80),
  );
  expect(
    getGoalWeekResult(activeMinutes, progress, '2027-01-06', context),
  ).toMatchObject({ value: 160, isAchieved: true });
});

it.each([
  [4, false],
  [5, true],
])(
  'with %i achieved days, a daily goal’s week is achieved: %s',
  (dayCount, isAchieved) => {
    const progress = ['04', '05', '06', '07', '08']
      .slice(0, dayCount)
      .map(day => buildGoalProgress(steps, `2027-01-${day}`, 6000));
    expect(
      getGoalWeekResult(steps, progress, '2027-01-04', context),
    ).toMatchObject({ value: dayCount, isAchieved });
  },
);

it.each([
  [80, false],
  [90, true],
])('with %i of 150 minutes on Friday, is on track: %s', (minutes, expected) => {
  const progress = [buildGoalProgress(activeMinutes, '2027-01-12', minutes)];
  expect(summarizeGoal(activeMinutes, progress, context).week.isOnTrack).toBe(
    expected,
  );
});

it('does not count the days before a goal was added', () => {
  const goal = buildGoal('lowSalt', { createdAt: '2027-01-14T23:30:00.000Z' });
  const progress = [buildGoalProgress(goal, '2027-01-15', 1)];
  expect(summarizeGoal(goal, progress, context).week).toMatchObject({
    isOnTrack: true,
    isFullWeek: false,
  });
});

it.each(['steps', 'lowSalt'] as const)(
  'is not on track without progress on the first day of %s',
  kind => {
    const goal = buildGoal(kind, { createdAt: '2027-01-15T08:00:00.000Z' });
    expect(summarizeGoal(goal, [], context).week.isOnTrack).toBe(false);
  },
);

it('rates a past day by the target it had', () => {
  const progress = [
    buildGoalProgress(steps, '2027-01-11', 5000, { target: 4000 }),
  ];
  expect(summarizeGoal(steps, progress, context).week.value).toBe(1);
});

it('rates an ended week by the target it had', () => {
  const progress = [
    buildGoalProgress(activeMinutes, '2027-01-05', 90, { target: 90 }),
  ];
  expect(
    getGoalWeekResult(activeMinutes, progress, '2027-01-05', context),
  ).toMatchObject({ requiredValue: 90, isAchieved: true });
});

it('is no task once earlier days have achieved the week', () => {
  const progress = [buildGoalProgress(activeMinutes, '2027-01-12', 150)];
  expect(isTaskToday(summarizeGoal(activeMinutes, progress, context))).toBe(
    false,
  );
});
