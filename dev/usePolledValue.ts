import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToChanges(listener: () => void) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  // A control shows its own change without waiting for the next poll.
  document.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    document.removeEventListener('change', listener);
  };
}

/**
 * Follows a stand-in's state, which time and Playwright also change.
 * `getValue` must return the same reference until the state changes.
 */
export function usePolledValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToChanges, getValue);
}
