import { z } from 'zod';
import {
  addDays,
  MINUTES_PER_DAY,
  resolveLocalTime,
  type LocalDate,
  type LocalTime,
} from './localTime';
import type { RecordDraft, SleepEntry } from './records';
import {
  calculateMinutesInBed,
  calculateSleepMinutes,
  countMinutesBetween,
  createSleepEntryId,
  getSleepClockTimes,
} from './sleep';

export const MAX_WAKEUP_COUNT = 99;
export const MAX_SLEEP_RATING = 5;
/** A longer time in bed is taken for a mistyped time, such as 11:00 for 23:00. */
export const MAX_HOURS_IN_BED = 18;

export type SleepErrorCode =
  | 'timeInvalid'
  | 'numberInvalid'
  | 'ratingMissing'
  | 'sameTimes'
  | 'tooLongInBed'
  | 'riseInFuture'
  | 'wakeOutsideNight'
  | 'latencyTooLong'
  | 'awakeTooLong';

// `abort` skips the cross-field checks, which need valid times.
const timeSchema = z.iso.time({
  precision: -1,
  error: 'timeInvalid',
  abort: true,
});
const createCountSchema = (max: number, min = 0, error = 'numberInvalid') =>
  z.number(error).int(error).min(min, error).max(max, error);

const answersSchema = z.object({
  bedtime: timeSchema,
  latencyMin: createCountSchema(MINUTES_PER_DAY),
  wakeups: createCountSchema(MAX_WAKEUP_COUNT),
  awakeMin: createCountSchema(MINUTES_PER_DAY),
  wakeTime: timeSchema.nullable(),
  riseTime: timeSchema,
  rating: createCountSchema(MAX_SLEEP_RATING, 1, 'ratingMissing'),
});

/** Times are `HH:mm`. A null `wakeTime` follows `riseTime`; `rating` is 0 until given. */
export type SleepAnswers = z.infer<typeof answersSchema>;

export interface SleepNight {
  /** The date of rising. */
  date: LocalDate;
  timeZone: string;
}

export type SleepErrors = Partial<Record<keyof SleepAnswers, SleepErrorCode>>;

export function toSleepAnswers(entry: SleepEntry): SleepAnswers {
  const { latencyMin, wakeups, awakeMin, rating } = entry;
  const { bedtime, wakeTime, riseTime } = getSleepClockTimes(entry);
  return {
    bedtime,
    latencyMin,
    wakeups,
    awakeMin,
    wakeTime: wakeTime === riseTime ? null : wakeTime,
    riseTime,
    rating,
  };
}

/** Takes bedtime and rise time from `previousEntry`. */
export function createDefaultSleepAnswers(
  previousEntry?: SleepEntry,
): SleepAnswers {
  const { bedtime, riseTime } = previousEntry
    ? getSleepClockTimes(previousEntry)
    : { bedtime: '23:00', riseTime: '07:00' };
  return {
    bedtime,
    latencyMin: 15,
    wakeups: 0,
    awakeMin: 0,
    wakeTime: null,
    riseTime,
    rating: 0,
  };
}

/** A time of day later than `riseTime` belongs to the day before `date`. Does not validate. */
export function createSleepEntry(
  answers: SleepAnswers,
  { date, timeZone }: SleepNight,
): RecordDraft<'sleepEntries'> {
  const resolveInstant = (time: LocalTime) =>
    resolveLocalTime(
      time > answers.riseTime ? addDays(date, -1) : date,
      time,
      timeZone,
    ).toISOString();
  return {
    ...answers,
    id: createSleepEntryId(date),
    date,
    timeZone,
    bedtime: resolveInstant(answers.bedtime),
    wakeTime: resolveInstant(answers.wakeTime ?? answers.riseTime),
    riseTime: resolveInstant(answers.riseTime),
  };
}

/** Returns the conflicts between well-formed `answers`, by field. */
export function findSleepConflicts(
  answers: SleepAnswers,
  night: SleepNight,
): SleepErrors {
  const entry = createSleepEntry(answers, night);
  const minutesInBed = calculateMinutesInBed(entry);
  if (minutesInBed <= 0) {
    return { bedtime: 'sameTimes' };
  }
  if (minutesInBed > MAX_HOURS_IN_BED * 60) {
    return { bedtime: 'tooLongInBed' };
  }
  const minutesUntilWake = countMinutesBetween(entry.bedtime, entry.wakeTime);
  if (minutesUntilWake <= 0 || minutesUntilWake > minutesInBed) {
    return { wakeTime: 'wakeOutsideNight' };
  }
  if (entry.latencyMin > minutesUntilWake) {
    return { latencyMin: 'latencyTooLong' };
  }
  return calculateSleepMinutes(entry) < 0 ? { awakeMin: 'awakeTooLong' } : {};
}

/** The message of each issue is a `SleepErrorCode`. */
export function createSleepAnswersSchema(night: SleepNight, nowMs: number) {
  return answersSchema.superRefine((answers, context) => {
    const errors = findSleepConflicts(answers, night);
    if (Date.parse(createSleepEntry(answers, night).riseTime) > nowMs) {
      errors.riseTime = 'riseInFuture';
    }
    for (const [fieldName, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  });
}

/** Returns an empty object if `answers` can be saved. */
export function validateSleepAnswers(
  answers: SleepAnswers,
  night: SleepNight,
  nowMs: number,
): SleepErrors {
  const { error } = createSleepAnswersSchema(night, nowMs).safeParse(answers);
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
}

/**
 * Returns the minutes between final waking and rising if they exceed
 * `awakeMin`, which therefore cannot include them, and the sum fits the night.
 */
export function findUncountedAwakeMinutes(
  entry: RecordDraft<'sleepEntries'>,
): number | null {
  const gapMinutes = countMinutesBetween(entry.wakeTime, entry.riseTime);
  return gapMinutes > entry.awakeMin &&
    gapMinutes <= calculateSleepMinutes(entry)
    ? gapMinutes
    : null;
}
