import { SNOOZE_MS, type Snoozes } from '../../domain/doseSnooze';
import { DAY_MS } from '../../domain/localTime';
import type { AppThunk } from '../types';
import { selectSnoozes, snoozesChanged } from './remindersSlice';

/** Reminds of `doseIds` again after `SNOOZE_MS`. Resolves once that is stored. */
export function snoozeDoses(doseIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushSlices, services }) => {
    const nowMs = services.clock.getNow().getTime();
    const snoozeEnd = new Date(nowMs + SNOOZE_MS).toISOString();
    const recentSnoozes = Object.entries(selectSnoozes(getState())).filter(
      ([, instant]) => Date.parse(instant) > nowMs - DAY_MS,
    );
    dispatch(
      snoozesChanged(
        Object.fromEntries([
          ...recentSnoozes,
          ...doseIds.map(doseId => [doseId, snoozeEnd]),
        ]),
      ),
    );
    return flushSlices();
  };
}

/** Resets the snoozes of `doseIds` to their state in `previousSnoozes`. */
export function restoreSnoozes(
  doseIds: string[],
  previousSnoozes: Snoozes,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushSlices }) => {
    const otherSnoozes = Object.entries(selectSnoozes(getState())).filter(
      ([doseId]) => !doseIds.includes(doseId),
    );
    const restoredSnoozes = Object.entries(previousSnoozes).filter(([doseId]) =>
      doseIds.includes(doseId),
    );
    dispatch(
      snoozesChanged(Object.fromEntries([...otherSnoozes, ...restoredSnoozes])),
    );
    return flushSlices();
  };
}
