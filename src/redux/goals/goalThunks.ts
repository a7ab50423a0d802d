import {
  clampTarget,
  createGoalDraft,
  getInitialTarget,
  GOAL_UNITS,
  type GoalKind,
  type KnownGoal,
} from '../../domain/goalCatalog';
import { createGoalProgressId, STEP_GOAL_ID } from '../../domain/goalIds';
import type { LocalDate } from '../../domain/localTime';
import type { GoalStatus } from '../../domain/records';
import { buildSavedEntry } from '../../storage/recordEdits';
import { selectToday } from '../clock/clockSlice';
import { refreshClock } from '../clock/clockThunks';
import { selectAllRecords } from '../records/recordSelectors';
import {
  deleteRecord,
  deleteRecords,
  saveRecord,
  updateRecord,
  writeRecords,
} from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectUserAge } from './goalSelectors';

/**
 * Creates the step goal unless it exists or was deleted. Its `updatedAt` is the
 * epoch, so it loses to any edit or deletion that has not been synced here yet.
 */
export function createInitialStepGoal(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const age = selectUserAge(getState());
    if (age === undefined) {
      return;
    }
    const draft = {
      ...createGoalDraft('steps', getInitialTarget('steps', age)),
      createdAt: context.services.clock.getNow().toISOString(),
    };
    const entries = await context.recordStore.writeEntries(readEntry =>
      readEntry('goals', STEP_GOAL_ID)
        ? []
        : [buildSavedEntry('goals', draft, undefined, new Date(0))],
    );
    if (entries.length > 0) {
      context.syncScheduler.runAfterEdit();
    }
  };
}

export function addGoal(kind: GoalKind, target: number) {
  return saveRecord('goals', createGoalDraft(kind, target));
}

export function setGoalTarget(goal: KnownGoal, target: number) {
  return updateRecord('goals', goal.id, current => ({
    ...current,
    target: clampTarget(goal.kind, target),
  }));
}

export function setGoalStatus(goalId: string, status: GoalStatus) {
  return updateRecord('goals', goalId, current => ({ ...current, status }));
}

/** Deletes the progress first: left behind, it would reappear when the same kind is added again. */
export function deleteGoal(goalId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordStore }) => {
    await recordStore.loadHistory();
    const progressIds = selectAllRecords(getState(), 'goalProgress')
      .filter(entry => entry.goalId === goalId)
      .map(({ id }) => id);
    await dispatch(deleteRecords('goalProgress', progressIds));
    await dispatch(deleteRecord('goals', goalId));
  };
}

export interface ProgressChange {
  date: LocalDate;
  delta: number;
}

/** Limits the new value to the unit's range. A past entry keeps its target. */
function updateManualProgress(
  goal: KnownGoal,
  date: LocalDate,
  getValue: (currentValue: number) => number,
): AppThunk<Promise<ProgressChange>> {
  return async (dispatch, getState) => {
    const source = 'manual' as const;
    const id = createGoalProgressId(goal.id, date, source);
    const isPast = date < selectToday(getState());
    const { dailyMaximum } = GOAL_UNITS[goal.unit];
    let delta = 0;
    await dispatch(
      writeRecords('goalProgress', readRecord => {
        const current = readRecord(id);
        const currentValue = current?.value ?? 0;
        const value = Math.min(
          dailyMaximum,
          Math.max(0, getValue(currentValue)),
        );
        delta = value - currentValue;
        const target = current && isPast ? current.target : goal.target;
        return [{ id, goalId: goal.id, date, source, value, target }];
      }),
    );
    return { date, delta };
  };
}

export function setGoalProgress(
  goal: KnownGoal,
  date: LocalDate,
  value: number,
) {
  return updateManualProgress(goal, date, () => value);
}

/** Adds the unit's increment to today's value. */
export function logGoalProgress(
  goal: KnownGoal,
): AppThunk<Promise<ProgressChange>> {
  return (dispatch, getState) => {
    // The clock slice can be a minute behind, which matters at midnight.
    dispatch(refreshClock());
    return dispatch(
      updateManualProgress(
        goal,
        selectToday(getState()),
        value => value + GOAL_UNITS[goal.unit].increment,
      ),
    );
  };
}

export function undoProgressChange(
  goal: KnownGoal,
  { date, delta }: ProgressChange,
) {
  return updateManualProgress(goal, date, value => value - delta);
}
