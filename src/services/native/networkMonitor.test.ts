import {
  addEventListener,
  configure,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor('https://api.example.com').subscribe(
    listener,
  );
  return { listener, unsubscribe };
}

function emitState(
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
) {
  jest
    .mocked(addEventListener)
    .mock.lastCall?.[0]({ isConnected, isInternetReachable } as NetInfoState);
}

test("checks reachability at the API's /health on both platforms", () => {
  createNetworkMonitor('https://api.example.com');

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [200, true],
  [503, false],
])('reachability for status %i is %p', async (status, expected) => {
  createNetworkMonitor('https://api.example.com');
  const options = jest.mocked(configure).mock.lastCall?.[0];

  expect(await options?.reachabilityTest?.({ status } as Response)).toBe(
    expected,
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %p with isInternetReachable %p reports %p',
  (isConnected, isInternetReachable, expected) => {
    const { listener } = subscribeListener();

    emitState(isConnected, isInternetReachable);

    expect(listener.mock.calls).toEqual([[expected]]);
  },
);

test('reports only changes of the online state', () => {
  const { listener } = subscribeListener();

  emitState(true, null);
  emitState(true, true);
  emitState(false, false);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  jest.mocked(addEventListener).mockReturnValueOnce(removeListener);

  subscribeListener().unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
