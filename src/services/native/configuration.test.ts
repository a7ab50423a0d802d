import { TurboModuleRegistry } from 'react-native';
import { loadConfiguration, parseReleaseConfiguration } from './configuration';

jest.mock('../../../release.config.json', () => ({
  apiBaseUrl: 'https://api.example.com',
  sentryDsn: 'https://key@sentry.example.com/1',
}));

function mockScriptUrl(scriptURL: string) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => {
  jest.restoreAllMocks();
  Object.assign(globalThis, { __DEV__: true });
});

test("a debug build uses port 8000 on Metro's host and no crash reporting", () => {
  mockScriptUrl('http://192.168.1.20:8081/index.bundle?platform=ios');

  expect(loadConfiguration()).toEqual({
    apiBaseUrl: 'http://192.168.1.20:8000',
    sentryDsn: '',
  });
});

test('a debug build rejects an embedded bundle', () => {
  mockScriptUrl('file:///Ebbwell.app/main.jsbundle');

  expect(loadConfiguration).toThrow('must load its bundle from Metro');
});

test('a release build reads release.config.json', () => {
  Object.assign(globalThis, { __DEV__: false });

  expect(loadConfiguration()).toEqual({
    apiBaseUrl: 'https://api.example.com',
    sentryDsn: 'https://key@sentry.example.com/1',
  });
});

test('strips the trailing slash of apiBaseUrl', () => {
  expect(
    parseReleaseConfiguration({ apiBaseUrl: 'https://example.com/api/' })
      .apiBaseUrl,
  ).toBe('https://example.com/api');
});

test.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
])('rejects the release apiBaseUrl %p', apiBaseUrl => {
  expect(() => parseReleaseConfiguration({ apiBaseUrl })).toThrow(
    'apiBaseUrl in release.config.json must be an https:// URL',
  );
});
