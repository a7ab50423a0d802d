import { setWallClock } from './recordedTime';

const epochMs = Date.parse('2027-01-11T13:00:00Z');

it('follows the clock change of the zone it was recorded in', () => {
  expect(
    setWallClock(
      { epochMs, utcOffsetMinutes: 60 },
      { date: '2026-10-01', time: '08:00' },
      'Europe/Berlin',
    ),
  ).toEqual({
    epochMs: Date.parse('2026-10-01T06:00:00Z'),
    utcOffsetMinutes: 120,
  });
});

it('keeps the offset of a time recorded in another zone', () => {
  expect(
    setWallClock(
      { epochMs, utcOffsetMinutes: -300 },
      { date: '2027-01-11', time: '08:10' },
      'Europe/Berlin',
    ),
  ).toEqual({
    epochMs: Date.parse('2027-01-11T13:10:00Z'),
    utcOffsetMinutes: -300,
  });
});
