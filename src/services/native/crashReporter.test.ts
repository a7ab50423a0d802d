import { captureException, init } from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';
import { sanitizeBreadcrumb, sanitizeEvent } from './sentrySanitizer';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('without a DSN, logs the error and leaves Sentry off', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Write failed');

  createCrashReporter('').reportError(error);

  expect(logError).toHaveBeenCalledWith(error);
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('with a DSN, captures the error', () => {
  const error = new Error('Write failed');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

test('passes every event and breadcrumb through the sanitizer', () => {
  createCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({
      dsn: DSN,
      beforeBreadcrumb: sanitizeBreadcrumb,
      beforeSend: sanitizeEvent,
    }),
  );
});

test.each([
  'attachScreenshot',
  'attachViewHierarchy',
  'enableAppHangTracking',
  'enableAutoSessionTracking',
  'enableLogs',
  'enableNativeCrashHandling',
  'enableWatchdogTerminationTracking',
  'sendDefaultPii',
])('turns %s off', optionName => {
  createCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ [optionName]: false }),
  );
});
