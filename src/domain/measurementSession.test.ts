import { createReadingAt } from '../../test/factories/reading';
import { createSession, upsertReading } from './measurementSession';

const session = createSession(
  'session',
  createReadingAt('07:00:00', 142, 88),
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
      upsertReading(session, 1, createReadingAt('07:01:00', 138, 84)),
    ).toMatchObject({ avgSys: 140, avgDia: 86, category: 'elevated' });
  });

  it('keeps id and takenAt when it replaces', () => {
    expect(
      upsertReading(session, 0, createReadingAt('07:01:00', 124, 78)).readings,
    ).toEqual([createReadingAt('07:00:00', 124, 78)]);
  });
});
