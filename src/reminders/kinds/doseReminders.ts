import { getMissedAtMs, isDosePending, type Dose } from '../../domain/doses';
import { findSnoozeTriggerAtMs } from '../../domain/doseSnooze';
import { MINUTE_MS } from '../../domain/localTime';
import {
  formatMedicationLabel,
  isMedicationStopped,
} from '../../domain/medication';
import type { PlannedReminder, ReminderInput } from '../types';

const FOLLOW_UP_INTERVAL_MS = 30 * MINUTE_MS;
const FOLLOW_UP_COUNTS = { none: 0, once: 1, repeated: Infinity };

/** Pending doses that share their time and their snooze. */
interface DoseBatch {
  doses: [Dose, ...Dose[]];
  snoozeTriggerAtMs: number | null;
}

function listBatches({
  doses,
  medications,
  snoozes,
}: ReminderInput): DoseBatch[] {
  // A dose that was due when its medication was stopped stays pending.
  const remindedDoses = doses.filter(
    dose =>
      isDosePending(dose) &&
      !isMedicationStopped(medications, dose.medicationId),
  );
  const batches = new Map<string, DoseBatch>();
  for (const dose of remindedDoses) {
    const snoozeTriggerAtMs = findSnoozeTriggerAtMs(dose, snoozes);
    const key = `${dose.scheduledAt}/${snoozeTriggerAtMs}`;
    const batch = batches.get(key);
    if (batch) {
      batch.doses.push(dose);
    } else {
      batches.set(key, { doses: [dose], snoozeTriggerAtMs });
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
    doses.map(dose => {
      const { quantity } = dose;
      const label = formatMedicationLabel(dose);
      return quantity === null || quantity === 1
        ? label
        : `${formatter.formatQuantity(quantity)} × ${label}`;
    }),
  );
}

function listBatchReminders(
  { doses, snoozeTriggerAtMs }: DoseBatch,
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
    snoozeTriggerAtMs === null
      ? initial
      : {
          ...initial,
          id: `${initial.id}/snooze/${snoozeTriggerAtMs}`,
          triggerAtMs: snoozeTriggerAtMs,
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
