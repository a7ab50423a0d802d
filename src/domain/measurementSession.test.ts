import { buildReadingAt } from '../../test/factories/reading';
import {
  createSession,
  insertReading,
  moveSession,
  removeReading,
  upsertReading,
} from './measurementSession';

const session = createSession(
  'session',
  buildReadingAt('07:00:00', 142, 88),
  'Europe/Berlin',
  undefined,
);

describe('createSession', () => {
  it('takes its start, date and slot from the reading', () => {
    expect(session).toMatchObject({
      startedAt: '2027-01-12T07:00:00.000Z',
      date: '2027-01-12',
      slot: 'morning',
      utcOffsetMinutes: 60,
    });
  });
});

describe('upsertReading', () => {
  it('recalculates the average when it appends', () => {
    expect(
      upsertReading(session, 1, buildReadingAt('07:01:00', 138, 84)),
    ).toMatchObject({ avgSys: 140, avgDia: 86, category: 'elevated' });
  });

  it('keeps id and takenAt when it replaces', () => {
    expect(
      upsertReading(session, 0, buildReadingAt('07:01:00', 124, 78)).readings,
    ).toEqual([buildReadingAt('07:00:00', 124, 78)]);
  });
});

describe('insertReading', () => {
  it('ignores a reading that the session contains', () => {
    expect(
      insertReading(session, 1, buildReadingAt('07:00:00', 142, 88)).readings,
    ).toHaveLength(1);
  });

  it('rejects an eleventh reading', () => {
    const readings = Array.from({ length: 10 }, (_, index) =>
      buildReadingAt(`07:0${index}:00`, 120, 80),
    );
    expect(() =>
      insertReading(
        { ...session, readings },
        10,
        buildReadingAt('07:10:00', 120, 80),
      ),
    ).toThrow(RangeError);
  });
});

describe('removeReading', () => {
  it('rejects removal of the only reading', () => {
    expect(() => removeReading(session, '07:00:00')).toThrow(RangeError);
  });
});

describe('moveSession', () => {
  const twoReadings = upsertReading(
    session,
    1,
    buildReadingAt('07:02:00', 138, 84),
  );
  const start = {
    epochMs: Date.parse('2027-01-11T00:30:00Z'),
    utcOffsetMinutes: 60,
  };

  it('assigns 01:30 to the previous evening and keeps the interval', () => {
    expect(
      moveSession(
        twoReadings,
        start,
        undefined,
        Date.parse('2027-01-12T08:00:00Z'),
      ),
    ).toMatchObject({
      date: '2027-01-10',
      slot: 'evening',
      readings: [
        { takenAt: '2027-01-11T00:30:00.000Z' },
        { takenAt: '2027-01-11T00:32:00.000Z' },
      ],
    });
  });

  it('moves no reading into the future', () => {
    expect(
      moveSession(twoReadings, start, undefined, start.epochMs).readings[1]
        ?.takenAt,
    ).toBe('2027-01-11T00:30:00.000Z');
  });

  it('rejects a future start', () => {
    expect(() =>
      moveSession(session, start, undefined, start.epochMs - 1),
    ).toThrow(RangeError);
  });
});
