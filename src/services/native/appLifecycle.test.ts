import { AppState, type AppStateStatus } from 'react-native';
import { appLifecycle } from './appLifecycle';

function subscribeListener() {
  const listener = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.mocked(AppState.addEventListener);
  addEventListener.mockReturnValue({ remove });
  const unsubscribe = appLifecycle.subscribe(listener);
  const emitStatus = addEventListener.mock.lastCall?.[1] as (
    status: AppStateStatus,
  ) => void;
  return { emitStatus, listener, remove, unsubscribe };
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground in state %s is %p', (currentState, expected) => {
  Object.assign(AppState, { currentState });

  expect(appLifecycle.isForeground()).toBe(expected);
});

test('reports background and foreground and skips inactive', () => {
  const { emitStatus, listener } = subscribeListener();

  emitStatus('inactive');
  emitStatus('background');
  emitStatus('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing removes the AppState subscription', () => {
  const { remove, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
