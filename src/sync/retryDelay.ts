const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** The jitter keeps phones from returning to a recovered server all at once. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
