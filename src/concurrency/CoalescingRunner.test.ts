import { CoalescingRunner } from './CoalescingRunner';

test('requests made during a run share the next run', async () => {
  const task = jest.fn(async () => {});
  const runner = new CoalescingRunner(task);
  const laterRuns: Promise<void>[] = [];
  task.mockImplementationOnce(async () => {
    laterRuns.push(runner.requestRun(), runner.requestRun());
  });

  await runner.requestRun();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

test.each([0, 1, 2, 3, 4])(
  'a run starts after a request made %i microtasks after the previous one',
  async microtaskCount => {
    const task = jest.fn(async () => {});
    const runner = new CoalescingRunner(task);
    runner.requestRun();
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }
    task.mockClear();

    await runner.requestRun();

    expect(task).toHaveBeenCalledTimes(1);
  },
);

test('stop cancels a queued run', async () => {
  const task = jest.fn(async () => {});
  const runner = new CoalescingRunner(task);
  runner.requestRun();

  await runner.stop();

  expect(task).not.toHaveBeenCalled();
});
