import type { Clock } from '../../src/services/types';
import type { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import { FakeReminderScheduler } from '../../test/fakes/FakeReminderScheduler';

const STATE_KEY = 'preview.reminders';

/** An Android phone's notifications, kept across a reload. */
export function createPreviewReminderScheduler(
  clock: Clock,
  appLifecycle: FakeAppLifecycle,
): FakeReminderScheduler {
  return new FakeReminderScheduler({
    clock,
    appLifecycle,
    initialState: {
      permission: 'undetermined',
      ...JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}'),
    },
    onStateChange: state =>
      localStorage.setItem(STATE_KEY, JSON.stringify(state)),
  });
}
