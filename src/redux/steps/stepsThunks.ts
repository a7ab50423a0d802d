import { createGoalProgressId, STEP_GOAL_ID } from '../../domain/goalIds';
import { getGoalStartDate } from '../../domain/goalProgress';
import {
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from '../../domain/localTime';
import type { Goal, GoalProgress, RecordDraft } from '../../domain/records';
import type { Unsubscribe } from '../../services/types';
import { DatabaseClosedError } from '../../storage/Database';
import { selectTimeZone, selectToday } from '../clock/clockSlice';
import {
  selectRecordById,
  selectRecordsInRange,
} from '../records/recordSelectors';
import { writeRecords } from '../records/recordThunks';
import { selectHasFirstSyncEnded, selectSyncState } from '../sync/syncSlice';
import type { AppStore, AppThunk, RootState } from '../types';
import {
  stepsAccessRead,
  stepsExplanationAnswered,
  stepsImported,
} from './stepsSlice';

/** These days are always read again, since a watch can deliver its steps late. */
const RECENT_DAY_COUNT = 7;

/** Returns the active step goal, unless a sync may be about to deliver another phone's totals. */
function selectImportGoal(state: RootState): Goal | undefined {
  if (!selectHasFirstSyncEnded(state) || selectSyncState(state).isSyncing) {
    return undefined;
  }
  const goal = selectRecordById(state, 'goals', STEP_GOAL_ID);
  return goal?.status === 'active' ? goal : undefined;
}

function selectImportRange(state: RootState, goal: Goal): DateRange {
  const recent = getTrailingRange(selectToday(state), RECENT_DAY_COUNT);
  const startDate = getGoalStartDate(goal, selectTimeZone(state));
  const resumeDate = state.steps.lastImportedDate ?? startDate;
  const from = resumeDate < recent.from ? resumeDate : recent.from;
  return { from: from < startDate ? startDate : from, to: recent.to };
}

/** A total only rises, so a phone that was left at home cannot erase another's steps. */
function buildRaisedProgress(
  goal: Goal,
  dailySteps: [LocalDate, number][],
  readRecord: (id: string) => GoalProgress | undefined,
  today: LocalDate,
): RecordDraft<'goalProgress'>[] {
  return dailySteps.flatMap(([date, value]) => {
    const id = createGoalProgressId(goal.id, date, 'healthStore');
    const current = readRecord(id);
    if (value <= (current?.value ?? 0)) {
      return [];
    }
    const target = current && date < today ? current.target : goal.target;
    return [
      { id, goalId: goal.id, date, value, source: 'healthStore', target },
    ];
  });
}

function importSteps(
  goal: Goal,
  range: DateRange,
  dailySteps: [LocalDate, number][],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedById = new Map(
      selectRecordsInRange(
        getState(),
        'goalProgress',
        range.from,
        range.to,
      ).map(record => [record.id, record]),
    );
    // Even an empty write schedules a sync, whose end would start the next import.
    if (
      buildRaisedProgress(goal, dailySteps, id => storedById.get(id), range.to)
        .length > 0
    ) {
      await dispatch(
        writeRecords('goalProgress', readRecord =>
          buildRaisedProgress(goal, dailySteps, readRecord, range.to),
        ),
      );
    }
    // Not `range.to`: HealthKit reports a denied read as days without steps.
    const lastDate = dailySteps
      .map(([date]) => date)
      .sort()
      .at(-1);
    if (lastDate) {
      dispatch(stepsImported(lastDate));
    }
  };
}

/** Reads the permission and the daily totals, and saves those that have risen. */
function refreshSteps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { stepsSource } }) => {
    const permission = await stepsSource.getPermission();
    if (permission !== 'granted') {
      dispatch(stepsAccessRead({ permission, hasRecentSteps: false }));
      return;
    }
    const state = getState();
    const goal = selectImportGoal(state);
    const recent = getTrailingRange(selectToday(state), RECENT_DAY_COUNT);
    const importRange = goal ? selectImportRange(state, goal) : recent;
    const dailySteps = Object.entries(
      await stepsSource.readDailySteps(
        importRange.from < recent.from ? importRange : recent,
        selectTimeZone(state),
      ),
    );
    const hasRecentSteps = dailySteps.some(([date]) => date >= recent.from);
    dispatch(stepsAccessRead({ permission, hasRecentSteps }));
    if (goal && selectImportGoal(getState())) {
      await dispatch(
        importSteps(
          goal,
          importRange,
          dailySteps.filter(([date]) => date >= importRange.from),
        ),
      );
    }
  };
}

export function requestStepsPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.stepsSource.requestPermission();
    dispatch(stepsExplanationAnswered());
    await dispatch(refreshSteps());
  };
}

/** Refreshes now, on return to the foreground, after a sync and when the step goal becomes active. */
export function watchSteps(
  subscribeToStore: AppStore['subscribe'],
): AppThunk<Unsubscribe> {
  return (
    dispatch,
    getState,
    { services: { appLifecycle, crashReporter } },
  ) => {
    function refreshInForeground() {
      // Both health stores refuse reads in the background.
      if (appLifecycle.isForeground()) {
        dispatch(refreshSteps()).catch(error => {
          if (!(error instanceof DatabaseClosedError)) {
            crashReporter.reportError(error);
          }
        });
      }
    }

    let previousGoal = selectImportGoal(getState());
    const unsubscribeStore = subscribeToStore(() => {
      const goal = selectImportGoal(getState());
      const hasBecomeImportable = goal && !previousGoal;
      previousGoal = goal;
      if (hasBecomeImportable) {
        refreshInForeground();
      }
    });
    const unsubscribeLifecycle = appLifecycle.subscribe(refreshInForeground);
    refreshInForeground();
    return () => {
      unsubscribeStore();
      unsubscribeLifecycle();
    };
  };
}
