import { DAY_MS, MINUTE_MS } from '../../domain/localTime';
import type { AppThunk } from '../types';
import { selectSnoozes, snoozesChanged } from './remindersSlice';

export const SNOOZE_MS = 15 * MINUTE_MS;

/** Reminds of `doseIds` again after `SNOOZE_MS`. Resolves once that is stored. */
export function snoozeDoses(doseIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushSlices, services }) => {
    const nowMs = services.clock.getNow().getTime();
    const remindAt = new Date(nowMs + SNOOZE_MS).toISOString();
    const recentSnoozes = Object.entries(selectSnoozes(getState())).filter(
      ([, instant]) => Date.parse(instant) > nowMs - DAY_MS,
    );
    dispatch(
      snoozesChanged(
        Object.fromEntries([
          ...recentSnoozes,
          ...doseIds.map(doseId => [doseId, remindAt]),
        ]),
      ),
    );
    return flushSlices();
  };
}
