import { buildSession } from '../../test/factories/measurementSession';
import { listDates } from './localTime';
import {
  getProtocolWeekStartDate,
  summarizeProtocolWeek,
} from './protocolWeek';
import type { MeasurementSession } from './records';

const TIMES = { morningTime: '07:30', eveningTime: '19:30' };
const START_DATE = '2027-01-09';

function summarizeAt(
  date: string,
  time: string,
  sessions: MeasurementSession[] = [],
) {
  return summarizeProtocolWeek(START_DATE, sessions, { date, time }, TIMES);
}

function buildFullWeek() {
  return listDates({ from: START_DATE, to: '2027-01-15' }).flatMap(date => [
    buildSession({ date, slot: 'morning' }),
    buildSession({ date, slot: 'evening' }),
  ]);
}

describe('getProtocolWeekStartDate', () => {
  it.each([
    ['today while the morning slot is open', '11:59', '2027-01-12'],
    ['tomorrow once the morning slot has ended', '12:00', '2027-01-13'],
    ['tomorrow in the evening', '21:00', '2027-01-13'],
    ['on the coming morning after midnight', '01:00', '2027-01-12'],
  ])('starts %s', (_description, time, expectedDate) => {
    expect(getProtocolWeekStartDate({ date: '2027-01-12', time }, TIMES)).toBe(
      expectedDate,
    );
  });

  it('starts today when a late morning time is still ahead', () => {
    const times = { morningTime: '14:30', eveningTime: '23:00' };
    expect(
      getProtocolWeekStartDate({ date: '2027-01-12', time: '12:10' }, times),
    ).toBe('2027-01-12');
  });
});

describe('summarizeProtocolWeek', () => {
  it('lists 14 slots', () => {
    expect(summarizeAt('2027-01-08', '15:00').slots).toHaveLength(14);
  });

  it('marks slots as completed, missed, next and upcoming', () => {
    const { slots } = summarizeAt('2027-01-10', '13:00', [
      buildSession({ date: START_DATE }),
    ]);
    expect(slots.slice(0, 5).map(({ status }) => status)).toEqual([
      'completed',
      'missed',
      'missed',
      'next',
      'upcoming',
    ]);
  });

  it.each([
    ['with one reading', buildSession({ readings: [{}] })],
    ['outside both slots', buildSession({ slot: 'other' })],
    ['after day 7', buildSession({ date: '2027-01-16' })],
  ])('ignores a session %s', (_description, session) => {
    expect(
      summarizeAt('2027-01-16', '13:00', [session]).validSessionCount,
    ).toBe(0);
  });

  it("counts only the session nearest the user's time", () => {
    const sessions = [
      buildSession({ time: '05:00', avgSys: 150 }),
      buildSession({ time: '08:00', avgSys: 130 }),
      buildSession({ time: '11:00', avgSys: 170 }),
    ];
    expect(summarizeAt('2027-01-12', '07:00', sessions)).toMatchObject({
      validSessionCount: 1,
      average: { avgSys: 130 },
    });
  });

  it('measures the distance in the UTC offset of the session', () => {
    const sessions = [
      buildSession({ time: '09:00', avgSys: 150 }),
      buildSession({
        startedAt: '2027-01-11T12:30:00.000Z',
        utcOffsetMinutes: -300,
        avgSys: 130,
      }),
    ];
    expect(summarizeAt('2027-01-12', '07:00', sessions).average?.avgSys).toBe(
      130,
    );
  });

  it('excludes day 1 from the average', () => {
    const sessions = [
      buildSession({ date: START_DATE, avgSys: 170 }),
      buildSession({ avgSys: 130 }),
    ];
    expect(summarizeAt('2027-01-12', '07:00', sessions).average?.avgSys).toBe(
      130,
    );
  });

  it('has no average while only day 1 has sessions', () => {
    expect(
      summarizeAt('2027-01-12', '07:00', [buildSession({ date: START_DATE })])
        .average,
    ).toBeNull();
  });

  it('averages readings rather than session averages', () => {
    const sessions = [
      buildSession({ avgSys: 120 }),
      buildSession({ slot: 'evening', avgSys: 150, readings: [{}, {}, {}] }),
    ];
    expect(summarizeAt('2027-01-12', '07:00', sessions).average).toMatchObject({
      avgSys: 138,
      category: 'elevated',
    });
  });

  it('stays active until the last evening slot ends', () => {
    expect(
      summarizeAt('2027-01-16', '03:59', buildFullWeek().slice(0, 13)).status,
    ).toBe('active');
  });

  it('closes with the last evening session', () => {
    expect(summarizeAt('2027-01-15', '19:40', buildFullWeek()).status).toBe(
      'completed',
    );
  });

  it('is completed with 12 sessions', () => {
    expect(
      summarizeAt('2027-01-16', '04:00', buildFullWeek().slice(0, 12)).status,
    ).toBe('completed');
  });

  it('is incomplete with 11 sessions', () => {
    expect(
      summarizeAt('2027-01-16', '04:00', buildFullWeek().slice(0, 11)).status,
    ).toBe('incomplete');
  });
});
