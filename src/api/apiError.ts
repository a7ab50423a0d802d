import type { AxiosError } from 'axios';
import type { Schemas } from '../domain/records';

type ErrorBody = Partial<
  Schemas['ErrorResponse'] & Pick<Schemas['InvalidRecordsError'], 'records'>
>;

/** A failed request. It holds no request data, so it is safe to report. */
export class ApiError extends Error {
  constructor(
    /** The server's error code; `network` without a reply; else `unexpected_reply`. */
    readonly code: string,
    readonly status: number | null = null,
    readonly invalidRecords: Schemas['RecordReference'][] = [],
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
  }
}

export function convertToApiError({
  response,
}: AxiosError<ErrorBody | null>): ApiError {
  return response
    ? new ApiError(
        response.data?.code ?? 'unexpected_reply',
        response.status,
        response.data?.records,
      )
    : new ApiError('network');
}
