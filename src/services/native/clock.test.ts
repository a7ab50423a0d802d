import { getTimeZone } from 'react-native-localize';
import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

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
