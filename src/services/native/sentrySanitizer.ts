import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

// Every function copies allow-listed fields, so a field that a later SDK version adds is dropped.

const BUNDLE_FILENAMES = new Set<string | undefined>([
  'app:///index.android.bundle',
  'app:///main.jsbundle',
]);

/** Keeps only HTTP requests, without query or body. */
export function sanitizeBreadcrumb({
  category,
  data,
  timestamp,
  type,
}: Breadcrumb): Breadcrumb | null {
  if (category !== 'xhr') {
    return null;
  }
  return {
    category,
    timestamp,
    type,
    data: {
      method: data?.method,
      status_code: data?.status_code,
      url: data?.url?.split(/[?#]/)[0],
    },
  };
}

/** Drops the message, which can quote any value that the failing code handled. */
function sanitizeException({
  mechanism,
  stacktrace,
  type,
}: Exception): Exception {
  // The stack parser takes a message line such as "142/88 at 07:30:15" for a frame.
  const frames = stacktrace?.frames
    ?.filter(frame => BUNDLE_FILENAMES.has(frame.filename))
    .map(frame => ({
      colno: frame.colno,
      filename: frame.filename,
      function: frame.function,
      in_app: frame.in_app,
      lineno: frame.lineno,
    }));
  return {
    type,
    mechanism: mechanism && {
      handled: mechanism.handled,
      type: mechanism.type,
    },
    stacktrace: frames && { frames },
  };
}

export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    type: event.type,
    debug_meta: event.debug_meta,
    dist: event.dist,
    environment: event.environment,
    event_id: event.event_id,
    level: event.level,
    platform: event.platform,
    release: event.release,
    sdk: event.sdk,
    timestamp: event.timestamp,
    // The SDK merges native breadcrumbs in without calling beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.flatMap(
      breadcrumb => sanitizeBreadcrumb(breadcrumb) ?? [],
    ),
    contexts: {
      device: { model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
