import type { AppStore } from '../src/redux/types';
import type { Runtime } from '../src/runtime/createRuntime';

/** Throws unless `runtime` is ready, with the last of `reportedErrors` as the cause. */
export function getReadyStore(
  runtime: Runtime | undefined,
  reportedErrors: unknown[] = [],
): AppStore {
  const state = runtime?.getState();
  if (state?.status !== 'ready') {
    throw new Error(`Runtime status is '${state?.status}', expected 'ready'.`, {
      cause: reportedErrors.at(-1),
    });
  }
  return state.store;
}
