import type { Reminder, ReminderPayload } from '../services/reminderScheduler';
import type { Services } from '../services/types';
import { IMMEDIATE_DELAY_MS, TEST_REMINDER_ID } from './oneOffReminders';
import type { ReminderPlan } from './planReminders';
import type { PlannedReminder } from './types';

export interface PhoneReminders {
  scheduled: Reminder[];
  displayed: Reminder[];
}

interface PlanResult {
  scheduled: PlannedReminder[];
  errors: unknown[];
}

/** A list that fails counts as empty, so that scheduling still takes place. */
export async function readPhoneReminders({
  reminderScheduler,
  crashReporter,
}: Services): Promise<PhoneReminders> {
  const handleError = (error: unknown) => {
    crashReporter.reportError(error);
    return [];
  };
  const [scheduled, displayed] = await Promise.all([
    reminderScheduler.listScheduledReminders().catch(handleError),
    reminderScheduler.listDisplayedReminders().catch(handleError),
  ]);
  return { scheduled, displayed };
}

/** Cancels every reminder that is not `userId`'s. Reports failures, never rejects. */
export async function cancelForeignReminders(
  services: Services,
  userId: string | undefined,
): Promise<void> {
  const { scheduled, displayed } = await readPhoneReminders(services);
  for (const { id, payload } of [...scheduled, ...displayed]) {
    if (payload.userId !== userId) {
      await services.reminderScheduler
        .cancelReminder(id)
        .catch(services.crashReporter.reportError);
    }
  }
}

function createPayload(
  { channel, target, expiresAtMs, getText }: PlannedReminder,
  userId: string,
): ReminderPayload {
  const expiresAt =
    expiresAtMs === null ? null : new Date(expiresAtMs).toISOString();
  return { userId, channel, target, expiresAt, ...getText() };
}

function listDoseIds({ target }: Pick<ReminderPayload, 'target'>): string[] {
  return target.kind === 'doses' ? target.doseIds : [];
}

function hasCommonDose(first: PlannedReminder, second: PlannedReminder) {
  return listDoseIds(first).some(id => listDoseIds(second).includes(id));
}

/** Returns whether `payload` names only doses that `planned` still covers. */
function hasOnlyPlannedDoses(
  payload: ReminderPayload,
  planned: PlannedReminder,
): boolean {
  const plannedIds = listDoseIds(planned);
  return listDoseIds(payload).every(doseId => plannedIds.includes(doseId));
}

/** A different expiry means that the time or the zone changed since scheduling. */
function isTriggerCurrent(
  payload: ReminderPayload,
  planned: PlannedReminder,
): boolean {
  const expiresAtMs = payload.expiresAt && Date.parse(payload.expiresAt);
  return (
    expiresAtMs === planned.expiresAtMs && hasOnlyPlannedDoses(payload, planned)
  );
}

function listStaleIds(
  { due, upcoming }: ReminderPlan,
  phone: PhoneReminders,
  userId: string,
): Set<string> {
  const plannedIds = new Set([...due, ...upcoming].map(({ id }) => id));
  const isForeign = ({ payload }: Reminder) => payload.userId !== userId;
  const isDue = ({ id, payload }: Reminder) =>
    due.some(
      planned => planned.id === id && hasOnlyPlannedDoses(payload, planned),
    );
  const staleReminders = [
    ...phone.scheduled.filter(({ id }) => !plannedIds.has(id)),
    ...phone.displayed.filter(reminder => !isDue(reminder)),
  ].filter(({ id }) => id !== TEST_REMINDER_ID);
  const foreignReminders = [...phone.scheduled, ...phone.displayed].filter(
    isForeign,
  );
  return new Set([...staleReminders, ...foreignReminders].map(({ id }) => id));
}

/** Lists the due reminders that have not fired and whose trigger is outdated. */
function listOutdatedReminders(
  { due }: ReminderPlan,
  phone: PhoneReminders,
): PlannedReminder[] {
  return due.filter(planned =>
    phone.scheduled.some(
      ({ id, payload }) =>
        id === planned.id && !isTriggerCurrent(payload, planned),
    ),
  );
}

/** Makes the phone's reminders match `plan`. One failure does not end the pass. */
export async function applyPlan(
  plan: ReminderPlan,
  phone: PhoneReminders,
  userId: string,
  { clock, reminderScheduler }: Services,
): Promise<PlanResult> {
  const result: PlanResult = { scheduled: [], errors: [] };
  const collectError = (error: unknown) => result.errors.push(error);
  const scheduleAt = (reminder: PlannedReminder, triggerAtMs: number) =>
    reminderScheduler.scheduleReminder(
      reminder.id,
      new Date(triggerAtMs),
      createPayload(reminder, userId),
    );

  // Cancelling comes first: it frees capacity, and it also removes the trigger
  // that shares its id with a stale notification.
  for (const id of listStaleIds(plan, phone, userId)) {
    await reminderScheduler.cancelReminder(id).catch(collectError);
  }
  const outdated = listOutdatedReminders(plan, phone);
  for (const [index, reminder] of outdated.entries()) {
    // A dose's reminder and its follow-ups must not all fire at once.
    const isRedundant = outdated
      .slice(0, index)
      .some(earlier => hasCommonDose(earlier, reminder));
    await (
      isRedundant
        ? reminderScheduler.cancelReminder(reminder.id)
        : scheduleAt(reminder, clock.getNow().getTime() + IMMEDIATE_DELAY_MS)
    ).catch(collectError);
  }
  // The list can name alarms that Android has dropped, so none is skipped.
  for (const reminder of plan.upcoming) {
    await scheduleAt(reminder, reminder.triggerAtMs).then(
      () => result.scheduled.push(reminder),
      collectError,
    );
  }
  return result;
}
