import { getMissedAtMs, type Dose } from '../../domain/doses';
import { MINUTE_MS } from '../../domain/localTime';
import type { PlannedReminder, ReminderInput } from '../types';

const FOLLOW_UP_INTERVAL_MS = 30 * MINUTE_MS;
const FOLLOW_UP_COUNTS = { none: 0, once: 1, repeated: Infinity };
/** A snooze ends this long before its dose is missed, at the latest. */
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
        : `${formatter.formatNumber(quantity, Number.isInteger(quantity) ? 0 : 1)} × ${label}`;
    }),
  );
}

function listBatchReminders(
  { doses, snoozeEndMs }: DoseBatch,
  input: ReminderInput,
): PlannedReminder[] {
  const { t, profile } = input;
  const [{ date, time, scheduledAt }] = doses;
  const missedAtMs = getMissedAtMs(doses[0]);
  const getInitialText = () => ({
    title: t('dose.title', { time }),
    body: describeDoses(doses, input),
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
          triggerAtMs: Math.min(snoozeEndMs, missedAtMs - SNOOZE_MARGIN_MS),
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
