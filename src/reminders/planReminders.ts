import { DAY_MS } from '../domain/localTime';
import { listCountdownReminder } from './kinds/countdownReminder';
import { listDoseReminders } from './kinds/doseReminders';
import { listMeasurementReminders } from './kinds/measurementReminders';
import { listOpenAppReminder } from './kinds/openAppReminder';
import { listPillBoxReminders } from './kinds/pillBoxReminders';
import { listRefillReminders } from './kinds/refillReminders';
import { listSleepReminders } from './kinds/sleepReminders';
import type { PlannedReminder, ReminderInput, ReminderKind } from './types';

const REMINDER_KINDS: ReminderKind[] = [
  listCountdownReminder,
  listDoseReminders,
  listMeasurementReminders,
  listPillBoxReminders,
  listRefillReminders,
  listSleepReminders,
];

export const HORIZON_DAY_COUNT = 28;
const MAX_TRIGGER_COUNT = 50;
/** The "open the app" reminder and the test reminder. */
const RESERVED_TRIGGER_COUNT = 2;
const MAX_FOLLOW_UP_COUNT = 10;
/** All repeated follow-ups of one dose. */
const MIN_FOLLOW_UP_COUNT = 5;
/** Follow-ups beyond the minimum yield to the other reminders of this period. */
const COVERAGE_TARGET_MS = 7 * DAY_MS;

export interface ReminderPlan {
  /** Past reminders that still apply; their notifications stay. */
  due: PlannedReminder[];
  /** The triggers to schedule, earliest first. */
  upcoming: PlannedReminder[];
}

export const EMPTY_PLAN: ReminderPlan = { due: [], upcoming: [] };

function compareTriggers(first: PlannedReminder, second: PlannedReminder) {
  return first.triggerAtMs - second.triggerAtMs;
}

function limitFollowUps(
  reminders: PlannedReminder[],
  capacity: number,
  nowMs: number,
): PlannedReminder[] {
  const primaries = reminders.filter(({ isFollowUp }) => !isFollowUp);
  const coverageCount = primaries.filter(
    ({ triggerAtMs }) => triggerAtMs <= nowMs + COVERAGE_TARGET_MS,
  ).length;
  const followUpCount = Math.min(
    MAX_FOLLOW_UP_COUNT,
    Math.max(MIN_FOLLOW_UP_COUNT, capacity - coverageCount),
  );
  const followUps = reminders
    .filter(({ isFollowUp }) => isFollowUp)
    .slice(0, followUpCount);
  return [...primaries, ...followUps].sort(compareTriggers);
}

/** `scheduledIds` are the phone's triggers: the overdue ones use up capacity. */
export function planReminders(
  input: ReminderInput,
  scheduledIds: readonly string[],
): ReminderPlan {
  const { nowMs, isEnabled } = input;
  const kinds = isEnabled ? REMINDER_KINDS : [listCountdownReminder];
  const reminders = kinds
    .flatMap(listKind => listKind(input))
    .filter(({ expiresAtMs }) => expiresAtMs === null || expiresAtMs > nowMs)
    .sort(compareTriggers);
  const due = reminders.filter(({ triggerAtMs }) => triggerAtMs <= nowMs);
  const overdueCount = due.filter(({ id }) => scheduledIds.includes(id)).length;
  const capacity = Math.max(
    0,
    MAX_TRIGGER_COUNT - RESERVED_TRIGGER_COUNT - overdueCount,
  );
  const candidates = limitFollowUps(
    reminders.slice(due.length),
    capacity,
    nowMs,
  );
  const firstOmitted = candidates
    .slice(capacity)
    .find(({ isFollowUp }) => !isFollowUp);
  return {
    due,
    upcoming: [
      ...candidates.slice(0, capacity),
      ...(isEnabled
        ? listOpenAppReminder(input, firstOmitted?.triggerAtMs)
        : []),
    ].sort(compareTriggers),
  };
}
