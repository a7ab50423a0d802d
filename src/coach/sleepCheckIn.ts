import { addMinutesToTime, type LocalTime } from '../domain/localTime';
import {
  createSleepEntry,
  findUncountedAwakeMinutes,
  type SleepAnswers,
  type SleepNight,
} from '../domain/sleepAnswers';
import type { AnswerValues, CoachScript } from './script';

const SUGGESTION_OFFSETS_MINUTES = [-30, 0, 30, 60];

/**
 * Reads the steps named after the fields of `SleepAnswers`. An unanswered
 * field gets a value that conflicts with nothing. Returns null without both times.
 */
export function readSleepAnswers(values: AnswerValues): SleepAnswers | null {
  const { bedtime, riseTime, wakeTime } = values;
  if (typeof bedtime !== 'string' || typeof riseTime !== 'string') {
    return null;
  }
  return {
    bedtime,
    riseTime,
    wakeTime:
      values.hasLainAwake !== false && typeof wakeTime === 'string'
        ? wakeTime
        : null,
    latencyMin: Number(values.latencyMin ?? 0),
    wakeups: Number(values.wakeups ?? 0),
    awakeMin: Number(values.awakeMin ?? 0),
    rating: Number(values.rating ?? 1),
  };
}

/** Returns `answers` with the minutes between waking and rising added to `awakeMin`, if it lacks them. */
export function addUncountedMinutes(
  answers: SleepAnswers,
  night: SleepNight,
): SleepAnswers {
  const minutes = findUncountedAwakeMinutes(createSleepEntry(answers, night));
  return { ...answers, awakeMin: answers.awakeMin + (minutes ?? 0) };
}

/** Returns `script` with the suggestions of its two time steps set around a therapy's window. */
export function applyWindowSuggestions(
  script: CoachScript,
  bedtime: LocalTime,
  riseTime: LocalTime,
): CoachScript {
  const timesByStepId: Partial<Record<string, LocalTime>> = {
    bedtime,
    riseTime,
  };
  const steps = script.steps.map(step => {
    const time = timesByStepId[step.id];
    if (!time || step.input?.type !== 'time') {
      return step;
    }
    const suggestions = SUGGESTION_OFFSETS_MINUTES.map(offset =>
      addMinutesToTime(time, offset),
    );
    return { ...step, input: { ...step.input, suggestions } };
  });
  return { ...script, steps };
}
