import {
  groupDosesByTime,
  isDoseDue,
  isDosePending,
  type Dose,
  type DoseGroup,
} from '../../domain/doses';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { GoalSummary } from '../../domain/goalProgress';
import { resolveLocalTime, toLocalDateTime } from '../../domain/localTime';
import {
  getPreferredDateTime,
  type MeasurementTimes,
} from '../../domain/measurementSlot';
import { isSlotOpen, type ProtocolSlot } from '../../domain/protocolWeek';

const URGENCY_ORDER = ['due', 'upcoming', 'missed', 'done'] as const;

type Urgency = (typeof URGENCY_ORDER)[number];

export type Task = { key: string; urgency: Urgency; scheduledMs: number } & (
  | { doses: DoseGroup['doses'] }
  | { protocolSlot: ProtocolSlot }
  | { goalSummary: GoalSummary<KnownGoal> }
);

interface TaskContext {
  nowMs: number;
  timeZone: string;
  times: MeasurementTimes;
}

function getDoseUrgency(dose: Dose, nowMs: number): Urgency {
  if (isDosePending(dose)) {
    return isDoseDue(dose, nowMs) ? 'due' : 'upcoming';
  }
  return dose.status === 'missed' ? 'missed' : 'done';
}

function getSlotUrgency(
  protocolSlot: ProtocolSlot,
  { nowMs, timeZone, times }: TaskContext,
): Urgency {
  if (protocolSlot.status === 'completed') {
    return 'done';
  }
  if (protocolSlot.status === 'missed') {
    return 'missed';
  }
  const now = toLocalDateTime(new Date(nowMs), timeZone);
  return isSlotOpen(protocolSlot, now, times) ? 'due' : 'upcoming';
}

function createDoseTask(doses: DoseGroup['doses'], nowMs: number): Task {
  const [dose] = doses;
  return {
    key: dose.id,
    urgency: getDoseUrgency(dose, nowMs),
    scheduledMs: Date.parse(dose.scheduledAt),
    doses,
  };
}

function createMeasurementTask(
  protocolSlot: ProtocolSlot,
  context: TaskContext,
): Task {
  const { slot } = protocolSlot;
  const { date, time } = getPreferredDateTime(
    protocolSlot.date,
    slot,
    context.times,
  );
  return {
    key: slot,
    urgency: getSlotUrgency(protocolSlot, context),
    scheduledMs: resolveLocalTime(date, time, context.timeZone).getTime(),
    protocolSlot,
  };
}

/** A goal has no time, so it follows the timed tasks of its urgency. */
function createGoalTask(goalSummary: GoalSummary<KnownGoal>): Task {
  return {
    key: goalSummary.goal.id,
    urgency: goalSummary.isDoneToday ? 'done' : 'due',
    scheduledMs: Number.MAX_SAFE_INTEGER,
    goalSummary,
  };
}

/**
 * Orders by urgency, then by time, with a measurement before a dose of the
 * same time. Pending doses of one time form one task.
 */
export function listTasks(
  slots: readonly ProtocolSlot[],
  doses: readonly Dose[],
  goalSummaries: readonly GoalSummary<KnownGoal>[],
  context: TaskContext,
): Task[] {
  return [
    ...slots.map(slot => createMeasurementTask(slot, context)),
    ...groupDosesByTime(doses.filter(isDosePending)).map(group =>
      createDoseTask(group.doses, context.nowMs),
    ),
    ...doses
      .filter(dose => !isDosePending(dose))
      .map(dose => createDoseTask([dose], context.nowMs)),
    ...goalSummaries.map(createGoalTask),
  ].sort(
    (first, second) =>
      URGENCY_ORDER.indexOf(first.urgency) -
        URGENCY_ORDER.indexOf(second.urgency) ||
      first.scheduledMs - second.scheduledMs,
  );
}
