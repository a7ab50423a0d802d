import { listScheduledDoses, type ScheduledDose } from './doseSchedule';
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toLocalDateTime,
  type LocalTime,
} from './localTime';
import type { MedicationDraft } from './medication';

/** Half of the regular interval between two doses of one dose time. */
const SHORT_INTERVAL_MS = 12 * HOUR_MS;

export interface ShortDoseInterval {
  earlierTime: LocalTime;
  /** On the date after `earlierTime`. */
  laterTime: LocalTime;
  minutes: number;
}

/**
 * Returns the interval before an upcoming dose that follows the previous dose
 * of its dose time within `SHORT_INTERVAL_MS`, as after a move across midnight.
 */
export function findShortDoseInterval(
  medication: MedicationDraft,
  now: Date,
  timeZone: string,
): ShortDoseInterval | null {
  const today = toLocalDateTime(now, timeZone).date;
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
  const previousDoses = new Map<string, ScheduledDose>();
  for (const dose of listScheduledDoses([medication], range, timeZone)) {
    const previous = previousDoses.get(dose.timeId);
    previousDoses.set(dose.timeId, dose);
    if (previous && Date.parse(dose.scheduledAt) > now.getTime()) {
      const intervalMs =
        Date.parse(dose.scheduledAt) - Date.parse(previous.scheduledAt);
      if (intervalMs < SHORT_INTERVAL_MS) {
        return {
          earlierTime: previous.time,
          laterTime: dose.time,
          minutes: intervalMs / MINUTE_MS,
        };
      }
    }
  }
  return null;
}
