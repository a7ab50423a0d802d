import { MINUTE_MS } from './localTime';
import {
  findReadingToRepeat,
  findVeryHighRepeat,
  REPEAT_DELAY_MS,
  type VeryHighRepeat,
} from './measurementAdvice';
import {
  getEntryDraft,
  type ChecklistItem,
  type MeasurementFlow,
} from './measurementFlow';
import { isDraftEmpty, type ReadingDraft } from './readingDraft';
import type { BpReading } from './records';

export const READINGS_PER_SESSION = 2;
const PAUSE_DURATION_MS = MINUTE_MS;
const REST_DURATION_MS = 5 * MINUTE_MS;

export interface Countdown {
  endsAtMs: number;
  durationMs: number;
}

export type MeasurementStep =
  | { name: 'preparation'; checkedItems: ChecklistItem[] }
  | { name: 'rest'; countdown: Countdown }
  | {
      name: 'entry';
      purpose: 'regular' | 'repeat' | 'correction';
      readingIndex: number;
      draft: ReadingDraft;
    }
  | { name: 'pause'; countdown: Countdown; reading: BpReading }
  | { name: 'repeatPause'; countdown: Countdown; reading: BpReading }
  | ({ name: 'urgentAdvice' } & VeryHighRepeat)
  | { name: 'result'; readings: readonly BpReading[] };

export type StepOf<Name extends MeasurementStep['name']> = Extract<
  MeasurementStep,
  { name: Name }
>;

export type CountdownStep = StepOf<'rest' | 'pause' | 'repeatPause'>;

function createCountdown(startedAtMs: number, durationMs: number): Countdown {
  return { endsAtMs: startedAtMs + durationMs, durationMs };
}

function createRepeatPause(peak: BpReading): StepOf<'repeatPause'> {
  const countdown = createCountdown(Date.parse(peak.takenAt), REPEAT_DELAY_MS);
  return { name: 'repeatPause', countdown, reading: peak };
}

export function getRemainingSeconds(
  { endsAtMs, durationMs }: Countdown,
  nowMs: number,
): number {
  return Math.ceil(Math.min(Math.max(endsAtMs - nowMs, 0), durationMs) / 1000);
}

export function isFinalStep({ name }: MeasurementStep): boolean {
  return name === 'result' || name === 'urgentAdvice';
}

/** `readings` are saved in the session of `flow`, `otherReadings` in recent other sessions. */
export function getMeasurementStep(
  flow: MeasurementFlow,
  readings: readonly BpReading[],
  otherReadings: readonly BpReading[],
): MeasurementStep {
  const nowMs = flow.lastEventAtMs;
  const createEntryStep = (purpose: 'regular' | 'repeat'): MeasurementStep => ({
    name: 'entry',
    purpose,
    readingIndex: readings.length,
    draft: getEntryDraft(flow, readings.length),
  });

  if (flow.correction) {
    return { name: 'entry', purpose: 'correction', ...flow.correction };
  }

  const veryHighRepeat = findVeryHighRepeat(readings, otherReadings);
  if (veryHighRepeat) {
    return { name: 'urgentAdvice', ...veryHighRepeat };
  }

  const peak = findReadingToRepeat(readings);
  if (peak) {
    const step = createRepeatPause(peak);
    return nowMs < step.countdown.endsAtMs ? step : createEntryStep('repeat');
  }

  if (readings.length >= READINGS_PER_SESSION) {
    return { name: 'result', readings };
  }

  const [firstReading] = readings;
  if (firstReading) {
    const countdown = createCountdown(
      Date.parse(firstReading.takenAt),
      PAUSE_DURATION_MS,
    );
    return nowMs < countdown.endsAtMs && !flow.isPauseSkipped
      ? { name: 'pause', countdown, reading: firstReading }
      : createEntryStep('regular');
  }

  if (flow.isPrepared) {
    return createEntryStep('regular');
  }
  if (flow.restStartedAtMs === null) {
    return { name: 'preparation', checkedItems: flow.checkedItems };
  }
  const countdown = createCountdown(flow.restStartedAtMs, REST_DURATION_MS);
  return nowMs < countdown.endsAtMs
    ? { name: 'rest', countdown }
    : createEntryStep('regular');
}

/**
 * Returns the last countdown to end of those whose end the user has not seen in
 * `flow`: its own, also during a correction, and the wait to repeat
 * `pendingPeak`, which may have been entered outside the flow.
 */
export function findCountdownStep(
  flow: MeasurementFlow | null,
  readings: readonly BpReading[],
  otherReadings: readonly BpReading[],
  pendingPeak: BpReading | undefined,
): CountdownStep | null {
  const steps: CountdownStep[] = [];
  if (flow && !flow.isClosed) {
    const step = getMeasurementStep(
      { ...flow, correction: null },
      readings,
      otherReadings,
    );
    if ('countdown' in step) {
      steps.push(step);
    }
  }
  if (pendingPeak) {
    const step = createRepeatPause(pendingPeak);
    if (!flow || flow.lastEventAtMs < step.countdown.endsAtMs) {
      steps.push(step);
    }
  }
  steps.sort(
    (first, second) => first.countdown.endsAtMs - second.countdown.endsAtMs,
  );
  return steps.at(-1) ?? null;
}

export type ExitWarning = 'unsavedDraft' | 'incomplete' | 'repeatPending';

/** Returns what the user must know before closing the flow at `step`, if anything. */
export function getExitWarning(step: MeasurementStep): ExitWarning | null {
  switch (step.name) {
    case 'pause':
      return 'incomplete';
    case 'repeatPause':
      return 'repeatPending';
    case 'entry':
      if (step.purpose === 'repeat') {
        return 'repeatPending';
      }
      if (!isDraftEmpty(step.draft)) {
        return 'unsavedDraft';
      }
      return step.readingIndex > 0 ? 'incomplete' : null;
    default:
      return null;
  }
}
