import type { AxiosError } from 'axios';
import { convertToApiError } from './apiError';

function convertReply(headers: Record<string, string>) {
  const error = { response: { status: 503, data: null, headers } };
  return convertToApiError(error as AxiosError<null>);
}

test.each([
  ['60', 60_000],
  ['Tue, 12 Jan 2027 07:02:00 GMT', 120_000],
  ['Tue, 12 Jan 2027 06:00:00 GMT', 0],
  ['99999999999', 86_400_000],
  ['soon', 0],
])('converts Retry-After "%s" to %i ms', (retryAfter, expectedMs) => {
  const error = convertReply({
    date: 'Tue, 12 Jan 2027 07:00:00 GMT',
    'retry-after': retryAfter,
  });

  expect(error.retryAfterMs).toBe(expectedMs);
});

test('converts a missing Retry-After to 0 ms', () => {
  expect(convertReply({}).retryAfterMs).toBe(0);
});
