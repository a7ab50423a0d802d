import { buildReadingAt } from '../../test/factories/reading';
import {
  findVeryHighAlert,
  listSessionAdvice,
} from './measurementSessionAdvice';

const peak = buildReadingAt('07:00:00', 188, 112);
const toEpochMs = (time: string) => Date.parse(`2027-01-12T${time}Z`);

describe('findVeryHighAlert', () => {
  it.each([
    ['08:00:00', 'repeatDue'],
    ['08:00:01', undefined],
  ])('at %s has status %s for a peak at 07:00', (time, expected) => {
    expect(findVeryHighAlert([peak], [], toEpochMs(time))?.status).toBe(
      expected,
    );
  });

  it.each([
    [185, 'confirmed'],
    [150, 'settled'],
  ])('with a repeat of %i in another session is %s', (sys, expected) => {
    const repeat = buildReadingAt('07:06:00', sys, 90);
    expect(
      findVeryHighAlert([peak], [repeat], toEpochMs('07:10:00'))?.status,
    ).toBe(expected);
  });
});

describe('listSessionAdvice', () => {
  const lowReadings = [
    buildReadingAt('07:00:00', 76, 50, 38),
    buildReadingAt('07:01:00', 78, 50, 39),
  ];

  it('advises acting today within the hour', () => {
    expect(listSessionAdvice(lowReadings, toEpochMs('07:30:00'))).toEqual([
      'veryLow',
      'slowPulse',
    ]);
  });

  it('gives no advice to act now after an hour', () => {
    expect(listSessionAdvice(lowReadings, toEpochMs('09:00:00'))).toEqual([
      'pastVeryLow',
      'pastSlowPulse',
    ]);
  });

  it('leaves a recent peak to the alert', () => {
    expect(listSessionAdvice([peak], toEpochMs('07:30:00'))).toEqual([]);
  });
});
