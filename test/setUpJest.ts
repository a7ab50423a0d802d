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

// Fake timers stay installed: on real ones, a runtime that a test left running
// would keep Jest from exiting. Its pending work ends before the next test.
afterEach(async () => {
  await new Promise<void>(resolve => setRealTimeout(resolve, 0));
});
