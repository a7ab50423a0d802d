import { SyncScheduler } from './SyncScheduler';

test.each([0, 1, 2, 3, 4])(
  'a run requested %i microtasks after the previous one takes place',
  async microtaskCount => {
    const runSync = jest.fn(() => Promise.resolve(true));
    const scheduler = new SyncScheduler(runSync);
    scheduler.runNow();
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }

    await scheduler.runNow();

    expect(runSync).toHaveBeenCalledTimes(2);
  },
);
