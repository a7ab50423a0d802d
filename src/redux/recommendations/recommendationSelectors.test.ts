import { createTestStore } from '../../../test/createTestStore';
import {
  buildAdherenceReview,
  buildLowAdherenceRecords,
} from '../../../test/factories/adherenceReview';
import { buildSession } from '../../../test/factories/measurementSession';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import { readShippedContent } from '../../../test/fakes/shippedContent';
import type { TestDevice } from '../../../test/TestDevice';
import { createRandomId } from '../../domain/recordIds';
import { contentFetched } from '../content/contentSlice';
import { selectLatestProtocolWeek } from '../protocolWeek/protocolWeekSelectors';
import { selectAllRecords } from '../records/recordSelectors';
import { deleteRecord, saveRecords } from '../records/recordThunks';
import { selectOpenRecommendations } from './recommendationSelectors';
import {
  dismissRecommendation,
  followRecommendation,
} from './recommendationThunks';

function buildSessions(avgSys: number, dates = ['2027-01-10', '2027-01-11']) {
  return dates.map(date => buildSession({ date, avgSys }));
}

function createDevice(measurementSessions = buildSessions(165)) {
  return createTestStore({ records: { measurementSessions } });
}

function listRuleIds({ store }: TestDevice) {
  return selectOpenRecommendations(store.getState()).map(
    ({ ruleId }) => ruleId,
  );
}

function getFirstRecommendation({ store }: TestDevice) {
  const [recommendation] = selectOpenRecommendations(store.getState());
  if (!recommendation) {
    throw new Error('No recommendation is open.');
  }
  return recommendation;
}

async function dismissFirst(device: TestDevice) {
  await device.store.dispatch(
    dismissRecommendation(getFirstRecommendation(device)),
  );
}

it('closes a card whose data was corrected', async () => {
  const session = buildSession({ date: '2027-01-09', avgSys: 165 });
  const device = await createDevice([session, buildSession({ avgSys: 165 })]);
  expect(listRuleIds(device)).toEqual(['repeatedHigh']);
  await device.store.dispatch(deleteRecord('measurementSessions', session.id));
  expect(listRuleIds(device)).toEqual([]);
});

it('stores one record for two responses on one day', async () => {
  const device = await createDevice();
  const recommendation = getFirstRecommendation(device);
  await device.store.dispatch(dismissRecommendation(recommendation));
  await device.store.dispatch(followRecommendation(recommendation));
  expect(
    selectAllRecords(device.store.getState(), 'recommendations'),
  ).toMatchObject([
    { ruleId: 'repeatedHigh', date: '2027-01-12', dismissed: false },
  ]);
});

it('applies a cool-down to lower priorities of the group', async () => {
  const device = await createDevice(buildSessions(185));
  await dismissFirst(device);
  expect(listRuleIds(device)).toEqual([]);
});

it('opens a higher priority of the group during a cool-down', async () => {
  const device = await createDevice();
  await dismissFirst(device);
  await device.store.dispatch(
    saveRecords('measurementSessions', buildSessions(185)),
  );
  expect(listRuleIds(device)).toEqual(['repeatedVeryHigh']);
});

it.each([
  ['2026-12-30', []],
  ['2026-12-29', ['measurementGap']],
])('applies a 14-day cool-down from %s', async (date, expected) => {
  const device = await createDevice(buildSessions(128, ['2026-12-01']));
  const response = {
    ruleId: 'measurementGap',
    date,
    text: '',
    dismissed: true,
  };
  await device.store.dispatch(
    saveRecords('recommendations', [{ ...response, id: createRandomId() }]),
  );
  expect(listRuleIds(device)).toEqual(expected);
});

it.each([
  [null, ['lowAdherence']],
  ['pillBox', []],
] as const)(
  'after a review with strategy %s opens %j',
  async (strategy, expected) => {
    const device = await createTestStore({
      records: {
        ...buildLowAdherenceRecords(),
        adherenceReviews: [buildAdherenceReview({ strategy })],
      },
    });
    expect(listRuleIds(device)).toEqual(expected);
  },
);

it.each([140, 150])(
  'does not repeat the advice of a new week result of %i',
  async sys => {
    const device = await createTestStore({
      records: {
        protocolWeeks: [buildProtocolWeek('2026-12-31')],
        measurementSessions: buildWeekSessions('2026-12-31', sys, 70),
      },
    });
    expect(listRuleIds(device)).toEqual(['noGoals']);
  },
);

it('starts a week when its recommendation is followed', async () => {
  const dates = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
  const device = await createDevice(buildSessions(140, dates));
  await device.store.dispatch(
    followRecommendation(getFirstRecommendation(device)),
  );
  expect(selectLatestProtocolWeek(device.store.getState())?.range.from).toBe(
    '2027-01-12',
  );
});

it('does not recompute when only the minute changes', async () => {
  const device = await createDevice();
  const recommendations = selectOpenRecommendations(device.store.getState());
  await device.advanceTime(120_000);
  expect(selectOpenRecommendations(device.store.getState())).toBe(
    recommendations,
  );
});

it.each([
  ['action', { action: 'openShop' }],
  ['lesson', { action: 'openLesson', itemId: 'missingLesson' }],
  ['fact', { when: [{ fact: 'weight', operator: 'notEquals', value: 1 }] }],
  [
    'operator',
    { when: [{ fact: 'sessionCount', operator: 'near', value: 2 }] },
  ],
  ['placeholder', { reason: { en: '{{fact.weight}}', de: '{{fact.weight}}' } }],
])('skips a rule with an unknown %s', async (_, change) => {
  const device = await createDevice();
  const content = readShippedContent();
  content.rules.forEach(rule => Object.assign(rule, change));
  device.store.dispatch(contentFetched({ content, etag: null }));
  expect(listRuleIds(device)).toEqual([]);
});
