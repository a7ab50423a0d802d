import {
  DOSE_NOTIFICATION as notification,
  DOSE_PAYLOAD,
  loadNotifeeAdapter,
} from '../../../../test/fakes/loadNotifeeAdapter';

// `type` is Notifee's EventType.
const DISMISSED = { type: 0, detail: { notification } };
const PRESS = {
  type: 1,
  detail: { notification, pressAction: { id: 'default' } },
};
const TAKEN = {
  type: 2,
  detail: { notification, pressAction: { id: 'taken' } },
};
const DELIVERED = { type: 3, detail: { notification } };

const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

function loadWithHandler(...args: Parameters<typeof loadNotifeeAdapter>) {
  const adapter = loadNotifeeAdapter(...args);
  const handler = jest.fn().mockResolvedValue(undefined);
  adapter.scheduler.setEventHandler(handler);
  async function listHandledTypes() {
    await flushPromises();
    return handler.mock.calls.map(([event]) => event.type);
  }
  return { ...adapter, handler, listHandledTypes };
}

describe.each(['android', 'ios'] as const)('%s', platform => {
  test.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)(
    'maps the events of %s',
    async method => {
      const adapter = loadWithHandler(platform);

      [DELIVERED, DISMISSED, TAKEN, PRESS].forEach(event =>
        adapter[method](event),
      );

      expect(await adapter.listHandledTypes()).toEqual([
        'delivered',
        'taken',
        'pressed',
      ]);
    },
  );

  test('queues an event until the handler is set', async () => {
    const { scheduler, emitForegroundEvent } = loadNotifeeAdapter(platform);
    const handler = jest.fn();
    emitForegroundEvent(TAKEN);
    await flushPromises();

    scheduler.setEventHandler(handler);
    await flushPromises();

    expect(handler.mock.calls).toEqual([
      [{ id: 'reminder-1', payload: DOSE_PAYLOAD, type: 'taken' }],
    ]);
  });

  test('ignores an invalid payload and an unknown action', async () => {
    const adapter = loadWithHandler(platform);

    adapter.emitForegroundEvent({
      type: 1,
      detail: { notification: { id: 'other' } },
    });
    adapter.emitForegroundEvent({
      type: 2,
      detail: { notification, pressAction: { id: 'other' } },
    });

    expect(await adapter.listHandledTypes()).toEqual([]);
  });
});

test('keeps the headless task alive until a late handler settles', async () => {
  const { scheduler, emitBackgroundEvent } = loadNotifeeAdapter('android');
  const steps: string[] = [];
  const task = emitBackgroundEvent(TAKEN)?.then(() => steps.push('finished'));
  await flushPromises();

  scheduler.setEventHandler(async () => {
    await flushPromises();
    steps.push('saved');
  });
  await task;

  expect(steps).toEqual(['saved', 'finished']);
});

test('reports a handler error and finishes the headless task', async () => {
  const adapter = loadWithHandler('android');
  adapter.handler.mockRejectedValue(new Error('Write failed'));

  await adapter.emitBackgroundEvent(TAKEN);

  expect(adapter.reportError).toHaveBeenCalledWith(new Error('Write failed'));
});

describe('launch press', () => {
  const options = { initialNotification: PRESS.detail };

  test('is read from the initial notification on Android', async () => {
    expect(
      await loadWithHandler('android', options).listHandledTypes(),
    ).toEqual(['pressed']);
  });

  test('is delivered once when its event arrives first', async () => {
    const adapter = loadWithHandler('android', options);

    adapter.emitBackgroundEvent(PRESS);

    expect(await adapter.listHandledTypes()).toEqual(['pressed']);
  });

  test('is delivered once when its event arrives last', async () => {
    const adapter = loadWithHandler('android', options);
    await flushPromises();

    adapter.emitBackgroundEvent(PRESS);

    expect(await adapter.listHandledTypes()).toEqual(['pressed']);
  });

  test('does not suppress a later notification with the same id', async () => {
    const adapter = loadWithHandler('android', options);
    const data = {
      ...notification.data,
      triggerAt: '2027-01-12T07:15:00.000Z',
    };

    adapter.emitForegroundEvent({
      type: 1,
      detail: { notification: { ...notification, data } },
    });

    expect(await adapter.listHandledTypes()).toEqual(['pressed', 'pressed']);
  });

  test.each([
    ['a task reopened from Recents', 'android', { notification }],
    ['a dose action', 'android', TAKEN.detail],
    ['the initial notification on iOS', 'ios', PRESS.detail],
  ] as const)(
    'is not derived from %s',
    async (_name, platform, initialNotification) => {
      expect(
        await loadWithHandler(platform, {
          initialNotification,
        }).listHandledTypes(),
      ).toEqual([]);
    },
  );
});
