import { getTimeZone } from 'react-native-localize';
import { toLocalDateTime } from '../../domain/localTime';
import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T07:00:00Z') });

  expect(clock.getNow().toISOString()).toBe('2027-01-12T07:00:00.000Z');
});

test("follows a change of the phone's time zone", () => {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Europe/Berlin')
    .mockReturnValueOnce('Asia/Tokyo');

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Europe/Berlin',
    'Asia/Tokyo',
  ]);
});

test.each([
  [-330, 'GMT+05:30', '12:30'],
  [0, 'GMT+00:00', '07:00'],
  [210, 'GMT-03:30', '03:30'],
])(
  'replaces an unresolvable zone when getTimezoneOffset is %i with %s',
  (timezoneOffset, expectedZone, expectedTime) => {
    jest.mocked(getTimeZone).mockReturnValue('Unknown/Zone');
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(timezoneOffset);

    const timeZone = clock.getTimeZone();

    expect(timeZone).toBe(expectedZone);
    expect(toLocalDateTime(new Date('2027-01-12T07:00:00Z'), timeZone)).toEqual(
      { date: '2027-01-12', time: expectedTime },
    );
  },
);

test('yields the local time when Intl formats no UTC offset', () => {
  jest.mocked(getTimeZone).mockReturnValue('Europe/Vienna');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({
    format: () => '1/12/2027, Central European Time',
  } as Intl.DateTimeFormat);

  expect(
    toLocalDateTime(new Date('2027-01-12T07:00:00Z'), clock.getTimeZone()),
  ).toEqual({ date: '2027-01-12', time: '08:00' });
});
