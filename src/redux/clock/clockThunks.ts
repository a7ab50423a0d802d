import { MINUTE_MS } from '../../domain/localTime';
import type { Unsubscribe } from '../../services/types';
import type { AppThunk } from '../types';
import { clockTicked } from './clockSlice';

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { services: { clock } }) => {
    const nowMs = clock.getNow().getTime();
    dispatch(clockTicked({ nowMs, timeZone: clock.getTimeZone() }));
  };
}

/** Refreshes the clock slice on every full minute and on return to the foreground. */
export function watchClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function handleTick() {
      clearTimeout(timer);
      dispatch(refreshClock());
      const elapsedMs = services.clock.getNow().getTime() % MINUTE_MS;
      timer = setTimeout(handleTick, MINUTE_MS - elapsedMs);
    }

    handleTick();
    const unsubscribe = services.appLifecycle.subscribe(handleTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
