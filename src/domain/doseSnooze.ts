import { getMissedAtMs } from './doses';
import type { ScheduledDose } from './doseSchedule';
import { MINUTE_MS } from './localTime';

export const SNOOZE_MS = 15 * MINUTE_MS;
/** The interval between a shortened snooze's trigger and the dose's expiry. */
const SNOOZE_MARGIN_MS = 5 * MINUTE_MS;

/** The ISO instant `SNOOZE_MS` after each snooze was requested, by dose id. */
export type Snoozes = Record<string, string>;

/**
 * Returns when a snooze that ends at `snoozeEndMs` fires. One that starts less
 * than two margins before `dose` is missed fires halfway through that time.
 */
export function getSnoozeTriggerAtMs(
  dose: ScheduledDose,
  snoozeEndMs: number,
): number {
  const missedAtMs = getMissedAtMs(dose);
  const remainingMs = missedAtMs - (snoozeEndMs - SNOOZE_MS);
  const marginMs = Math.min(SNOOZE_MARGIN_MS, remainingMs / 2);
  // iOS drops the milliseconds, and an early notification would count as stale.
  return Math.ceil(Math.min(snoozeEndMs, missedAtMs - marginMs) / 1000) * 1000;
}

/** Returns null without a snooze, or if `dose` has moved past it, as after travel west. */
export function findSnoozeTriggerAtMs(
  dose: ScheduledDose,
  snoozes: Snoozes,
): number | null {
  const snoozeEnd = snoozes[dose.id];
  return snoozeEnd === undefined || snoozeEnd <= dose.scheduledAt
    ? null
    : getSnoozeTriggerAtMs(dose, Date.parse(snoozeEnd));
}
