import { DAY_MS } from '../../domain/localTime';
import { SNOOZE_MS } from '../../reminders/kinds/doseReminders';
import type { AppThunk } from '../types';
import { selectSnoozes, snoozesChanged } from './remindersSlice';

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
