import { buildSleepEntry } from '../../test/factories/sleepEntry';
import {
  findUncountedAwakeMinutes,
  toSleepAnswers,
  validateSleepAnswers,
  type SleepAnswers,
  type SleepErrors,
} from './sleepAnswers';

const NIGHT = { date: '2027-01-12', timeZone: 'Europe/Berlin' };
const NOW_MS = Date.parse('2027-01-12T07:30:00+01:00');

it.each<[Partial<SleepAnswers>, SleepErrors]>([
  [{}, {}],
  [{ riseTime: '07:30' }, {}],
  [{ awakeMin: 450 }, {}],
  [{ riseTime: '07:31' }, { riseTime: 'riseInFuture' }],
  [{ bedtime: '07:00' }, { bedtime: 'sameTimes' }],
  [{ bedtime: '11:00' }, { bedtime: 'tooLongInBed' }],
  [{ bedtime: '25:00' }, { bedtime: 'timeInvalid' }],
  [{ wakeTime: '07:10' }, { wakeTime: 'wakeOutsideNight' }],
  [{ wakeTime: '23:20' }, { latencyMin: 'latencyTooLong' }],
  [{ awakeMin: 451 }, { awakeMin: 'awakeTooLong' }],
  [{ wakeups: -1 }, { wakeups: 'numberInvalid' }],
  [{ rating: 0 }, { rating: 'ratingMissing' }],
])('validates %j as %j', (changes, expected) => {
  const answers = { ...toSleepAnswers(buildSleepEntry()), ...changes };
  expect(validateSleepAnswers(answers, NIGHT, NOW_MS)).toEqual(expected);
});

it('gives two entries of one date the same id', () => {
  expect(buildSleepEntry({ bedtime: '01:00' }).id).toBe(buildSleepEntry().id);
});

it.each([
  ['06:30', null],
  ['06:29', 31],
])('finds the uncounted minutes after waking at %s', (wakeTime, expected) => {
  expect(findUncountedAwakeMinutes(buildSleepEntry({ wakeTime }))).toBe(
    expected,
  );
});
