import { buildSession } from '../../test/factories/measurementSession';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../test/factories/protocolWeek';
import { summarizeProtocolWeek } from './protocolWeek';
import {
  calculateWeekChange,
  getSessionCountingStatus,
  getWeekOutlook,
  summarizeProtocolWeeks,
} from './protocolWeekReview';
import type { MeasurementSession } from './records';

const TIMES = { morningTime: '07:30', eveningTime: '19:30' };
const START_DATE = '2027-01-09';
const NOW = { date: '2027-01-13', time: '07:00' };

function summarizeWeek(sessions: MeasurementSession[], nextStartDate?: string) {
  return summarizeProtocolWeek(START_DATE, sessions, NOW, TIMES, nextStartDate);
}

it.each([
  [1, 'onTrack'],
  [2, 'atRisk'],
  [3, 'unreachable'],
])('rates a week with %i missed slots as %s', (missedCount, expected) => {
  const sessions = buildWeekSessions(START_DATE).slice(missedCount, 8);
  expect(getWeekOutlook(summarizeWeek(sessions))).toBe(expected);
});

describe('getSessionCountingStatus', () => {
  const sessionsByStatus = {
    firstDay: buildSession({ date: START_DATE }),
    counted: buildSession(),
    superseded: buildSession({ time: '10:00' }),
    outsideSlots: buildSession({ slot: 'other' }),
    singleReading: buildSession({ slot: 'evening', readings: [{}] }),
    nextWeek: buildSession({ date: '2027-01-12' }),
  };
  const week = summarizeWeek(Object.values(sessionsByStatus), '2027-01-12');

  it.each(Object.entries(sessionsByStatus))(
    'returns %s',
    (expected, session) => {
      expect(getSessionCountingStatus(session, week)).toBe(expected);
    },
  );
});

it('averages mornings and evenings separately, without day 1', () => {
  const week = summarizeWeek([
    buildSession({ date: START_DATE, avgSys: 170 }),
    buildSession({ avgSys: 140 }),
    buildSession({ slot: 'evening', avgSys: 134 }),
  ]);
  expect(week.slotAverages).toMatchObject({
    morning: { avgSys: 140 },
    evening: { avgSys: 134 },
  });
});

it('subtracts the previous average from the current one', () => {
  expect(
    calculateWeekChange(
      summarizeWeek(buildWeekSessions(START_DATE, 137, 84)),
      summarizeWeek(buildWeekSessions(START_DATE, 143, 82)),
    ),
  ).toEqual({ sys: -6, dia: 2 });
});

describe('summarizeProtocolWeeks', () => {
  const weeks = ['2027-01-12', '2026-12-01', START_DATE].map(buildProtocolWeek);
  const sessions = buildWeekSessions(START_DATE).slice(3, 8);

  it('ends a replaced week as incomplete and counts each session once', () => {
    const range = { from: '2027-01-01', to: '2027-01-13' };
    expect(
      summarizeProtocolWeeks(range, weeks, sessions, NOW, TIMES),
    ).toMatchObject([
      { status: 'incomplete', validSessionCount: 3, replacedOn: '2027-01-12' },
      { status: 'active', validSessionCount: 2, replacedOn: null },
    ]);
  });

  it('includes a week that overlaps the range by one day', () => {
    const range = { from: '2026-12-07', to: '2027-01-08' };
    expect(
      summarizeProtocolWeeks(range, weeks, sessions, NOW, TIMES),
    ).toMatchObject([{ range: { from: '2026-12-01' } }]);
  });
});
