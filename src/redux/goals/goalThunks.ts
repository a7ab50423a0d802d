import {
  clampTarget,
  createGoalDraft,
  getInitialTarget,
  GOAL_UNITS,
  type GoalKind,
  type KnownGoal,
} from '../../domain/goalCatalog';
import { createGoalProgressId, STEP_GOAL_ID } from '../../domain/goalIds';
import { getCalendarWeek, type LocalDate } from '../../domain/localTime';
import type { Goal, GoalStatus } from '../../domain/records';
import { buildSavedEntry } from '../../storage/recordEdits';
import { selectToday } from '../clock/clockSlice';
import { refreshClock } from '../clock/clockThunks';
import {
  selectAllRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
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

/** Also updates the entries of the running day or week, whose stored target rates it once it has ended. */
export function setGoalTarget(
  goal: KnownGoal,
  requestedTarget: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const target = clampTarget(goal.kind, requestedTarget);
    await dispatch(
      updateRecord('goals', goal.id, current => ({ ...current, target })),
    );
    const today = selectToday(getState());
    const from = goal.period === 'daily' ? today : getCalendarWeek(today).from;
    const entryIds = selectRecordsInRange(
      getState(),
      'goalProgress',
      from,
      today,
    )
      .filter(entry => entry.goalId === goal.id && entry.target !== target)
      .map(({ id }) => id);
    await dispatch(
      writeRecords('goalProgress', readRecord =>
        entryIds
          .flatMap(id => readRecord(id) ?? [])
          .map(entry => ({ ...entry, target })),
      ),
    );
  };
}

/** Resuming resets `createdAt`, from which weeks are rated, so that the pause does not count as missed. */
export function setGoalStatus(
  goalId: string,
  status: GoalStatus,
): AppThunk<Promise<Goal>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      updateRecord('goals', goalId, current => ({
        ...current,
        status,
        createdAt:
          status === 'active' && current.status !== 'active'
            ? services.clock.getNow().toISOString()
            : current.createdAt,
      })),
    );
}

/** `previous` is the goal before `setGoalStatus`. */
export function undoStatusChange(previous: Goal) {
  return updateRecord('goals', previous.id, current => ({
    ...current,
    status: previous.status,
    createdAt: previous.createdAt,
  }));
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
