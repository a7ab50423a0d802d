import { createFakeServices } from './createFakeServices';
import type { FakePlatform } from './FakeReminderScheduler';
import { DOSE_PAYLOAD } from './loadNotifeeAdapter';

const TRIGGER_AT = new Date('2027-01-12T07:00:00Z');
const HOUR_MS = 3_600_000;

async function createScheduledDose(platform: FakePlatform = 'android') {
  const { reminderScheduler: scheduler, appLifecycle } = createFakeServices({
    platform,
  });
  const handler = jest.fn();
  appLifecycle.setForeground(false);
  scheduler.setEventHandler(handler);
  await scheduler.scheduleReminder('dose', TRIGGER_AT, DOSE_PAYLOAD);
  return { scheduler, handler };
}

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  '%s displays a due trigger with %i background events',
  async (platform, expectedCount) => {
    const { scheduler, handler } = await createScheduledDose(platform);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handler).toHaveBeenCalledTimes(expectedCount);
    expect(scheduler.getState()).toMatchObject({
      triggers: [],
      displayed: [{ id: 'dose' }],
    });
  },
);

test.each([
  ['android', 0],
  ['ios', 1],
] as const)(
  '%s displays %i notifications after expiresAt',
  async (platform, expectedCount) => {
    const { scheduler } = await createScheduledDose(platform);

    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);

    expect(scheduler.getDisplayed()).toHaveLength(expectedCount);
  },
);

test('a dropped alarm stays listed and never fires', async () => {
  const { scheduler } = await createScheduledDose();

  scheduler.dropAlarms();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(scheduler.getState()).toMatchObject({
    triggers: [{ id: 'dose' }],
    displayed: [],
  });
});

test('ios keeps the earliest 64 triggers', async () => {
  const { scheduler } = await createScheduledDose('ios');

  for (let index = 1; index <= 64; index++) {
    await scheduler.scheduleReminder(
      String(index),
      new Date(TRIGGER_AT.getTime() + index),
      DOSE_PAYLOAD,
    );
  }

  expect(scheduler.getTriggers().at(-1)?.id).toBe('63');
});
