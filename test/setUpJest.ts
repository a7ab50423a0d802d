import { Platform } from 'react-native';

// The native provider renders nothing until it has measured the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// gifted-charts selects its gradient implementation by this version at import.
Object.assign(Platform.constants, {
  reactNativeVersion: { major: 0, minor: 88, patch: 2 },
});

const setRealTimeout = setTimeout;

afterEach(async () => {
  // An unfinished reconciliation would start real timers and keep Jest alive.
  await new Promise<void>(resolve => setRealTimeout(resolve, 0));
  jest.useRealTimers();
});
