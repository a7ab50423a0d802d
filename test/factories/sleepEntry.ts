import type { SleepEntry } from '../../src/domain/records';
import {
  createSleepEntry,
  type SleepAnswers,
  type SleepNight,
} from '../../src/domain/sleepAnswers';
import { DEFAULT_TIME_ZONE } from '../fakes/FakeClock';

/** Times are `HH:mm`. The default night is 23:00 to 07:00 with an efficiency of 88%. */
export function buildSleepEntry({
  date = '2027-01-12',
  timeZone = DEFAULT_TIME_ZONE,
  ...answers
}: Partial<SleepAnswers & SleepNight> = {}): SleepEntry {
  const draft = createSleepEntry(
    {
      bedtime: '23:00',
      latencyMin: 30,
      wakeups: 2,
      awakeMin: 30,
      wakeTime: null,
      riseTime: '07:00',
      rating: 4,
      ...answers,
    },
    { date, timeZone },
  );
  return { ...draft, createdAt: draft.riseTime, updatedAt: draft.riseTime };
}
