import type { AxiosError, AxiosResponse } from 'axios';
import { DAY_MS } from '../domain/localTime';
import type { Schemas } from '../domain/records';

/** The server's longest rate limit window. A longer delay is a proxy's mistake. */
const MAX_RETRY_AFTER_MS = DAY_MS;

type ErrorBody = Partial<
  Schemas['ErrorResponse'] & Pick<Schemas['InvalidRecordsResponse'], 'records'>
>;

/** A failed request. It holds no request data, so it is safe to report. */
export class ApiError extends Error {
  constructor(
    /** The server's error code; `network` without a reply; else `unexpected_reply`. */
    readonly code: string,
    readonly status: number | null = null,
    readonly invalidRecords: Schemas['RecordReference'][] = [],
    /** The reply's `Retry-After`, or 0 without one. */
    readonly retryAfterMs = 0,
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
  }
}

/** `Retry-After` is a number of seconds, or a date on the clock of the `Date` header. */
function parseRetryAfterMs(headers: AxiosResponse['headers']): number {
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(String(headers.date));
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

export function convertToApiError({
  response,
}: AxiosError<ErrorBody | null>): ApiError {
  return response
    ? new ApiError(
        response.data?.code ?? 'unexpected_reply',
        response.status,
        response.data?.records,
        parseRetryAfterMs(response.headers),
      )
    : new ApiError('network');
}
