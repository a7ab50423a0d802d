import { getMissedAtMs, type Dose } from '../../domain/doses';
import { MINUTE_MS } from '../../domain/localTime';
import type { PlannedReminder, ReminderInput } from '../types';

const FOLLOW_UP_INTERVAL_MS = 30 * MINUTE_MS;
const FOLLOW_UP_COUNTS = { none: 0, once: 1, repeated: Infinity };
export const SNOOZE_MS = 15 * MINUTE_MS;
/** The interval between a shortened snooze's trigger and the dose's expiry. */
const SNOOZE_MARGIN_MS = 5 * MINUTE_MS;

/** Pending doses that share their time and their snooze. */
interface DoseBatch {
  doses: [Dose, ...Dose[]];
  snoozeEndMs: number | null;
}

function getSnoozeEndMs(dose: Dose, { snoozes }: ReminderInput): number | null {
  const snoozeEnd = snoozes[dose.id];
  if (snoozeEnd === undefined || snoozeEnd <= dose.scheduledAt) {
    return null;
  }
  // iOS drops the milliseconds, and an early notification would count as stale.
  return Math.ceil(Date.parse(snoozeEnd) / 1000) * 1000;
}

/** A snooze that starts less than two margins before `missedAtMs` ends halfway to it. */
function getSnoozeTriggerAtMs(snoozeEndMs: number, missedAtMs: number): number {
  const remainingSeconds = (missedAtMs - (snoozeEndMs - SNOOZE_MS)) / 1000;
  const marginMs = Math.min(
    SNOOZE_MARGIN_MS,
    Math.ceil(remainingSeconds / 2) * 1000,
  );
  return Math.min(snoozeEndMs, missedAtMs - marginMs);
}

function listBatches(input: ReminderInput): DoseBatch[] {
  const batches = new Map<string, DoseBatch>();
  for (const dose of input.doses.filter(({ status }) => status === 'pending')) {
    const snoozeEndMs = getSnoozeEndMs(dose, input);
    const key = `${dose.scheduledAt}/${snoozeEndMs}`;
    const batch = batches.get(key);
    if (batch) {
      batch.doses.push(dose);
    } else {
      batches.set(key, { doses: [dose], snoozeEndMs });
    }
  }
  return [...batches.values()];
}

function describeDoses(
  doses: Dose[],
  { showsMedicationNames, formatter, t }: ReminderInput,
): string {
  if (!showsMedicationNames) {
    return t('dose.hiddenNames', { count: doses.length });
  }
  return formatter.formatList(
    doses.map(({ name, doseText, quantity }) => {
      const label = `${name} ${doseText}`.trim();
      return quantity === null || quantity === 1
        ? label
        : `${formatter.formatQuantity(quantity)} × ${label}`;
    }),
  );
}

function listBatchReminders(
  { doses, snoozeEndMs }: DoseBatch,
  input: ReminderInput,
): PlannedReminder[] {
  const { t, profile } = input;
  const { routine } = input.strategies;
  const [{ date, time, scheduledAt }] = doses;
  const missedAtMs = getMissedAtMs(doses[0]);
  const getInitialText = () => ({
    title: t('dose.title', { time }),
    body:
      routine === null
        ? describeDoses(doses, input)
        : t('dose.routineBody', {
            routine,
            medications: describeDoses(doses, input),
          }),
  });
  const getFollowUpText = () => ({
    title: t('dose.followUpTitle', { time }),
    body: t('dose.followUpBody', { medications: describeDoses(doses, input) }),
  });

  const initial: PlannedReminder = {
    id: `dose/${date}/${time}`,
    triggerAtMs: Date.parse(scheduledAt),
    expiresAtMs: missedAtMs,
    channel: 'doses',
    target: { kind: 'doses', date, doseIds: doses.map(({ id }) => id) },
    getText: getInitialText,
  };
  const first =
    snoozeEndMs === null
      ? initial
      : {
          ...initial,
          id: `${initial.id}/snooze/${snoozeEndMs}`,
          triggerAtMs: getSnoozeTriggerAtMs(snoozeEndMs, missedAtMs),
          getText: getFollowUpText,
        };
  const followUpCount = Math.min(
    FOLLOW_UP_COUNTS[profile.doseFollowUp],
    Math.ceil((missedAtMs - first.triggerAtMs) / FOLLOW_UP_INTERVAL_MS) - 1,
  );
  const followUps = Array.from({ length: followUpCount }, (_, index) => ({
    ...first,
    id: `${first.id}/followUp/${index + 1}`,
    triggerAtMs: first.triggerAtMs + (index + 1) * FOLLOW_UP_INTERVAL_MS,
    isFollowUp: true,
    getText: getFollowUpText,
  }));
  return [first, ...followUps];
}

export function listDoseReminders(input: ReminderInput): PlannedReminder[] {
  return listBatches(input).flatMap(batch => listBatchReminders(batch, input));
}
