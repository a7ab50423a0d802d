import {
  addDays,
  addMinutesToTime,
  getCalendarWeek,
  resolveLocalTime,
  toLocalDateTime,
} from './localTime';

describe('resolveLocalTime', () => {
  it.each([
    ['before a clock change', '2027-03-27', '08:00', '2027-03-27T07:00:00Z'],
    ['after a clock change', '2027-03-28', '08:00', '2027-03-28T06:00:00Z'],
    ['that is skipped to 03:30', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    [
      'that occurs twice to the first',
      '2027-10-31',
      '02:30',
      '2027-10-31T00:30:00Z',
    ],
  ])('resolves a time %s', (_description, date, time, expected) => {
    expect(resolveLocalTime(date, time, 'Europe/Berlin')).toEqual(
      new Date(expected),
    );
  });

  it('resolves a time in a zone west of UTC', () => {
    expect(resolveLocalTime('2027-11-07', '01:30', 'America/New_York')).toEqual(
      new Date('2027-11-07T05:30:00Z'),
    );
  });
});

it('converts an instant to the date and time of a zone', () => {
  expect(
    toLocalDateTime(new Date('2027-01-11T23:30:00Z'), 'Europe/Berlin'),
  ).toEqual({ date: '2027-01-12', time: '00:30' });
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts a Sunday to the week that began on the Monday before', () => {
  expect(getCalendarWeek('2027-01-10')).toEqual({
    from: '2027-01-04',
    to: '2027-01-10',
  });
});

it('wraps a time around midnight', () => {
  expect(addMinutesToTime('00:15', -30)).toBe('23:45');
});

it("uses the phone's offset for a zone that Intl lacks", () => {
  // Jest runs in America/Los_Angeles.
  expect(resolveLocalTime('2027-07-01', '08:00', 'Europe/Unknown')).toEqual(
    new Date('2027-07-01T15:00:00Z'),
  );
});
