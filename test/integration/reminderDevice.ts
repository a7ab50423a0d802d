import { toLocalDateTime } from '../../src/domain/localTime';
import type { Medication, Profile } from '../../src/domain/records';
import { refreshClock } from '../../src/redux/clock/clockThunks';
import { selectDoses } from '../../src/redux/doses/doseSelectors';
import { createTestStore } from '../createTestStore';
import { buildProfile } from '../factories/profile';
import { buildDoseTimes, buildMedication } from '../factories/medication';
import type { TestDevice, TestDeviceOptions } from '../TestDevice';

interface ReminderDeviceOptions extends TestDeviceOptions {
  medications?: Medication[];
  profile?: Partial<Profile>;
}

export function buildMedicationAt(...times: string[]): Medication {
  return buildMedication({ times: buildDoseTimes(...times) });
}

/** By default: one medication at 08:00, and no measurement reminders. */
export async function createReminderDevice({
  medications = [buildMedication()],
  profile,
  records,
  ...options
}: ReminderDeviceOptions = {}): Promise<TestDevice> {
  const profiles = [buildProfile({ measurementFrequency: 'none', ...profile })];
  const device = await createTestStore({
    ...options,
    records: { medications, profiles, ...records },
  });
  await device.advanceTime(0);
  return device;
}

/** Lists the instants of the triggers whose id starts with `idPrefix`. */
export function listTriggerInstants(device: TestDevice, idPrefix = '') {
  return device.services.reminderScheduler
    .getTriggers()
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ triggerAt }) => triggerAt);
}

/** Lists the same triggers as wall-clock times in the phone's zone. */
export function listTriggerTimes(device: TestDevice, idPrefix: string) {
  const timeZone = device.services.clock.getTimeZone();
  return listTriggerInstants(device, idPrefix).map(
    instant => toLocalDateTime(new Date(instant), timeZone).time,
  );
}

export function listDisplayedIds(device: TestDevice): string[] {
  return device.services.reminderScheduler.getDisplayed().map(({ id }) => id);
}

export function listDoses(device: TestDevice, date: string) {
  device.store.dispatch(refreshClock());
  return selectDoses(device.store.getState(), date, date);
}

/** Moves the clock to `instant`, delivering each trigger at its own time. */
export async function runUntil(
  { services: { clock, reminderScheduler } }: TestDevice,
  instant: string | Date,
): Promise<void> {
  const end = new Date(instant);
  while (clock.getNow() < end) {
    const next = reminderScheduler
      .getTriggers()
      .find(({ isDropped }) => !isDropped);
    const nextMs = next ? Date.parse(next.triggerAt) : Infinity;
    clock.setNow(new Date(Math.min(nextMs, end.getTime())));
    await reminderScheduler.deliverDueReminders();
  }
}

export async function openApp(device: TestDevice): Promise<void> {
  device.services.appLifecycle.setForeground(true);
  await device.advanceTime(0);
}

export function getFirstPayload(device: TestDevice) {
  return device.services.reminderScheduler.getTriggers()[0]?.payload;
}
