import { createTestStore } from '../../../test/createTestStore';
import { buildProfile } from '../../../test/factories/profile';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import { buildGlucoseEntry } from '../../../test/factories/glucoseEntry';
import { buildGoal, buildGoalProgress } from '../../../test/factories/goal';
import { buildMedication } from '../../../test/factories/medication';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import { buildSleepEntry } from '../../../test/factories/sleepEntry';
import { buildSleepTherapy } from '../../../test/factories/sleepTherapy';
import { readShippedContent } from '../../../test/fakes/shippedContent';
import type { TestRecords } from '../../../test/TestDevice';
import { addDays, getTrailingRange, listDates } from '../../domain/localTime';
import type { GlucoseContext } from '../../domain/records';
import { selectOpenRecommendations } from './recommendationSelectors';

const YESTERDAY = '2027-01-11';

function listPastDates(dayCount: number) {
  return listDates(getTrailingRange(YESTERDAY, dayCount));
}

function buildDailySessions(
  dayCount: number,
  ...dailyOptions: Parameters<typeof buildSession>[0][]
) {
  return {
    measurementSessions: listPastDates(dayCount).flatMap(date =>
      dailyOptions.map(options => buildSession({ date, ...options })),
    ),
  };
}

function buildSlotSessions(morningSys: number, eveningSys: number) {
  return buildDailySessions(
    6,
    { slot: 'morning', avgSys: morningSys },
    { slot: 'evening', avgSys: eveningSys },
  );
}

function buildWeeks(sys: number, previousSys = sys, startDate = '2027-01-04') {
  return {
    protocolWeeks: ['2026-12-01', startDate].map(buildProtocolWeek),
    measurementSessions: [
      ...buildWeekSessions('2026-12-01', previousSys, 70),
      ...buildWeekSessions(startDate, sys, 70),
    ],
  };
}

/** The latest week ended seven days ago. */
function buildEarlierWeeks(sys: number) {
  return buildWeeks(sys, sys, '2026-12-30');
}

/** Of 10 daily doses, those that are neither taken nor skipped are missed. */
function buildDoses(takenCount: number, skippedCount: number) {
  const startDate = '2027-01-02';
  const medication = buildMedication({ startDate, effectiveDate: startDate });
  const takenRange = {
    from: startDate,
    to: addDays(startDate, takenCount - 1),
  };
  return {
    medications: [medication],
    doseEvents: [
      ...buildDoseEvents(medication, takenRange),
      ...buildDoseEvents(
        medication,
        getTrailingRange(YESTERDAY, skippedCount),
        'skipped',
      ),
    ],
  };
}

function buildGlucose(
  dayCount: number,
  valueMmol: number,
  ...contexts: GlucoseContext[]
) {
  return {
    profiles: [buildProfile({ hasType2Diabetes: true })],
    glucoseEntries: listPastDates(dayCount).flatMap(date =>
      contexts.map(context =>
        buildGlucoseEntry({
          takenAt: `${date}T08:00:00.000Z`,
          valueMmol,
          context,
        }),
      ),
    ),
  };
}

function buildMealGlucose(afterMealMmol: number) {
  const { profiles, glucoseEntries } = buildGlucose(5, 6, 'fasting', 'bedtime');
  const afterMeal = buildGlucose(5, afterMealMmol, 'afterMeal').glucoseEntries;
  return { profiles, glucoseEntries: [...glucoseEntries, ...afterMeal] };
}

function buildSleep(
  dayCount: number,
  answers: Parameters<typeof buildSleepEntry>[0],
) {
  return {
    sleepEntries: listPastDates(dayCount).map(date =>
      buildSleepEntry({ date, latencyMin: 10, awakeMin: 0, ...answers }),
    ),
  };
}

function buildSteps(dayCount: number, stepCount: number) {
  const goal = buildGoal('steps', { target: 6000 });
  return {
    goals: [goal],
    goalProgress: listPastDates(dayCount).map(date =>
      buildGoalProgress(goal, date, stepCount),
    ),
  };
}

function buildSaltGoal(startDate: string, achievedDayCount: number) {
  const goal = buildGoal('lowSalt', {
    createdAt: `${startDate}T09:00:00.000Z`,
  });
  return {
    goals: [goal],
    goalProgress: listPastDates(achievedDayCount).map(date =>
      buildGoalProgress(goal, date, 1),
    ),
  };
}

/** For each rule id: records that open it, and similar ones that don't. */
const CASES: Record<string, [TestRecords, TestRecords]> = {
  repeatedVeryHigh: [
    buildDailySessions(2, { avgSys: 180 }),
    buildDailySessions(1, { avgSys: 180 }),
  ],
  weekVeryHigh: [buildEarlierWeeks(180), buildWeeks(179)],
  weekHigh: [buildWeeks(160), buildWeeks(159)],
  repeatedHigh: [
    buildDailySessions(2, { avgSys: 160 }),
    buildDailySessions(1, { avgSys: 160 }),
  ],
  weekClearlyElevated: [buildEarlierWeeks(150), buildEarlierWeeks(149)],
  weekElevated: [buildEarlierWeeks(135), buildEarlierWeeks(134)],
  weekLow: [buildWeeks(89), buildWeeks(90)],
  repeatedLow: [
    buildDailySessions(3, { avgSys: 89, avgDia: 62 }),
    buildDailySessions(2, { avgSys: 89, avgDia: 62 }),
  ],
  weekRising: [buildWeeks(140, 132), buildWeeks(140, 133)],
  weekFalling: [buildWeeks(140, 148), buildWeeks(140, 147)],
  weekNormal: [buildWeeks(134), buildWeeks(135)],
  higherMornings: [buildSlotSessions(140, 125), buildSlotSessions(140, 126)],
  higherEvenings: [buildSlotSessions(125, 140), buildSlotSessions(126, 140)],
  unconfirmedAverage: [buildDailySessions(4, { avgSys: 140 }), buildWeeks(140)],
  measurementGap: [
    { measurementSessions: [buildSession({ date: '2026-12-29' })] },
    { measurementSessions: [buildSession({ date: '2026-12-30' })] },
  ],
  largeSpread: [
    buildDailySessions(5, { readings: [{ sys: 131 }, { sys: 120 }] }),
    buildDailySessions(5, { readings: [{ sys: 130 }, { sys: 120 }] }),
  ],
  singleReadings: [
    buildDailySessions(5, { readings: [{}] }),
    buildDailySessions(4, { readings: [{}] }),
  ],
  irregularTimes: [
    buildDailySessions(5, { slot: 'other' }),
    buildDailySessions(5, { slot: 'other' }, { slot: 'morning' }),
  ],
  skippedDoses: [buildDoses(7, 3), buildDoses(7, 2)],
  unansweredDoses: [buildDoses(4, 1), buildDoses(5, 1)],
  lowAdherence: [buildDoses(7, 1), buildDoses(8, 1)],
  repeatedLowGlucose: [
    buildGlucose(2, 3.8, 'fasting'),
    buildGlucose(2, 3.9, 'fasting'),
  ],
  frequentHighGlucose: [
    buildGlucose(5, 10.1, 'bedtime'),
    buildGlucose(4, 10.1, 'bedtime'),
  ],
  highFastingGlucose: [
    buildGlucose(5, 7.4, 'fasting'),
    buildGlucose(5, 7.2, 'fasting'),
  ],
  highGlucoseAfterMeals: [buildMealGlucose(10.2), buildMealGlucose(10)],
  lowSleepEfficiency: [
    buildSleep(7, { awakeMin: 100 }),
    {
      ...buildSleep(7, { awakeMin: 100 }),
      sleepTherapies: [buildSleepTherapy({ stoppedOn: '2027-01-08' })],
    },
  ],
  longSleepLatency: [
    buildSleep(7, { latencyMin: 40 }),
    buildSleep(7, { latencyMin: 39 }),
  ],
  shortSleep: [
    buildSleep(7, { riseTime: '05:00' }),
    buildSleep(6, { riseTime: '05:00' }),
  ],
  fewSteps: [buildSteps(7, 3000), buildSteps(6, 3000)],
  stepsAboveTarget: [buildSteps(10, 7500), buildSteps(10, 7000)],
  missedGoals: [buildSaltGoal('2026-12-28', 1), buildSaltGoal('2026-12-29', 1)],
  noGoals: [buildDailySessions(7, {}), buildDailySessions(6, {})],
  achievedGoals: [
    buildSaltGoal('2026-12-28', 13),
    buildSaltGoal('2026-12-28', 12),
  ],
};

async function listOpenRuleIds(records: TestRecords) {
  const { store } = await createTestStore({ records });
  return selectOpenRecommendations(store.getState()).map(
    ({ ruleId }) => ruleId,
  );
}

describe.each(Object.entries(CASES))(
  '%s',
  (ruleId, [matching, nonMatching]) => {
    it('opens for matching records', async () => {
      expect(await listOpenRuleIds(matching)).toContain(ruleId);
    });

    it('stays closed for similar records', async () => {
      expect(await listOpenRuleIds(nonMatching)).not.toContain(ruleId);
    });
  },
);

it('has a case for every shipped rule', () => {
  const ruleIds = readShippedContent().rules.map(({ id }) => id);
  expect(Object.keys(CASES).sort()).toEqual(ruleIds.sort());
});

it('opens nothing for a new account', async () => {
  expect(await listOpenRuleIds({})).toEqual([]);
});

it('ignores blood sugar while diabetes is turned off', async () => {
  const { glucoseEntries } = buildGlucose(2, 3.8, 'fasting');
  expect(await listOpenRuleIds({ glucoseEntries })).toEqual([]);
});

it('opens the three highest priorities, one per group', async () => {
  const ruleIds = await listOpenRuleIds({
    ...buildWeeks(165),
    ...buildDoses(4, 3),
    ...buildSteps(7, 3000),
    ...buildGlucose(2, 3.8, 'fasting'),
  });
  expect(ruleIds).toEqual(['weekHigh', 'repeatedLowGlucose', 'skippedDoses']);
});

it.each([
  ['en', 'mgdl', 'averaged 144 mg/dL.'],
  ['de', 'mmol', 'im Mittel bei 8,0 mmol/L.'],
] as const)(
  'formats blood sugar for %s and %s',
  async (language, glucoseUnit, expected) => {
    const profiles = [buildProfile({ hasType2Diabetes: true, glucoseUnit })];
    const records = { ...buildGlucose(5, 8, 'fasting'), profiles };
    const { store } = await createTestStore({ records, language });
    expect(selectOpenRecommendations(store.getState())[0]?.reason).toContain(
      expected,
    );
  },
);
