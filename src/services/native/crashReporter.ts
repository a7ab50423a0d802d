import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../types';
import { sanitizeBreadcrumb, sanitizeEvent } from './sentrySanitizer';

export function createCrashReporter(dsn: string): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }

  init({
    dsn,
    beforeBreadcrumb: sanitizeBreadcrumb,
    beforeSend: sanitizeEvent,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableLogs: false,
    sendClientReports: false,
    // Events of the native SDKs bypass beforeSend.
    enableAppHangTracking: false,
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,
  });

  return {
    reportError(error) {
      captureException(error);
    },
  };
}
