import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configure } from '@react-native-community/netinfo';
import { init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNativeServices } from './createNativeServices';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-fs', () => ({ exists: async () => false }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('./configuration', () => ({
  loadConfiguration: () => ({
    apiBaseUrl: 'https://api.example.com',
    sentryDsn: 'https://key@sentry.example.com/1',
  }),
}));

afterEach(() => jest.restoreAllMocks());

test('passes the configuration to the API client, NetInfo and Sentry', () => {
  const services = createNativeServices();

  expect(services.apiConnection).toEqual({
    baseUrl: 'https://api.example.com',
  });
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
    }),
  );
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'https://key@sentry.example.com/1' }),
  );
});

test('opens one AsyncStorage database per name', () => {
  createNativeServices().openStorage('ebbwell-device');

  expect(createAsyncStorage).toHaveBeenCalledWith('ebbwell-device');
});

test('registers the background event handler without rendering', () => {
  createNativeServices();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
] as const)('selects the picker for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().DateTimePicker).toBe(expected);
});
