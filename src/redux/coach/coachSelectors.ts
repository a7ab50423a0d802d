import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isScriptSupported } from '../../coach/compatibility';
import { runScript } from '../../coach/interpreter';
import type { CoachFacts, CoachScript, ScriptId } from '../../coach/script';
import type { MeasurementTimes } from '../../domain/measurementSlot';
import {
  findDoseTimeBeforeMeasurement,
  listOngoingSchedules,
} from '../../domain/measurementTimes';
import { getProtocolWeekStartDate } from '../../domain/protocolWeek';
import { selectLocalNow, selectToday } from '../clock/clockSlice';
import { selectContent } from '../content/contentSlice';
import {
  selectAllRecords,
  selectLatestRecords,
  selectProfile,
} from '../records/recordSelectors';
import { selectReminderState } from '../reminders/remindersSlice';
import type { RootState } from '../types';
import { selectConversation } from './conversationSlice';
import { selectWeekFacts } from './weekFactSelectors';

// Two hours either side of these times stay inside the default slots.
const DEFAULT_TIMES: MeasurementTimes = {
  morningTime: '08:00',
  eveningTime: '20:00',
};

const isScriptSupportedMemoized = weakMapMemoize(isScriptSupported);

/** During onboarding the times exist only as answers, of which the last counts. */
function selectMeasurementTimes(state: RootState): MeasurementTimes {
  const answers = selectConversation(state, 'onboarding')?.answers;
  const getTime = (stepId: keyof MeasurementTimes) => {
    const value = answers
      ?.filter(answer => answer.stepId === stepId)
      .at(-1)?.value;
    return typeof value === 'string' ? value : DEFAULT_TIMES[stepId];
  };
  return (
    selectProfile(state) ?? {
      morningTime: getTime('morningTime'),
      eveningTime: getTime('eveningTime'),
    }
  );
}

function selectNewWeekStartsToday(state: RootState): boolean {
  const now = selectLocalNow(state);
  const times = selectMeasurementTimes(state);
  return getProtocolWeekStartDate(now, times) === now.date;
}

function selectDoseTimeBeforeMeasurement(state: RootState) {
  return findDoseTimeBeforeMeasurement(
    listOngoingSchedules(
      selectAllRecords(state, 'medications'),
      selectToday(state),
    ),
    selectMeasurementTimes(state).morningTime,
  );
}

export const selectCoachFacts = createSelector(
  [
    (state: RootState) =>
      selectLatestRecords(state, 'measurementSessions', 1).length > 0,
    (state: RootState) => selectAllRecords(state, 'medications').length,
    selectNewWeekStartsToday,
    selectDoseTimeBeforeMeasurement,
    (state: RootState) =>
      selectReminderState(state).access.permission === 'granted',
    (state: RootState) =>
      selectReminderState(state).access.obstacles.includes('exactAlarmDenied'),
    selectWeekFacts,
  ],
  (
    hasMeasurements,
    medicationCount,
    newWeekStartsToday,
    doseTimeBeforeMeasurement,
    hasNotificationPermission,
    isExactAlarmDenied,
    weekFacts,
  ): CoachFacts => ({
    ...weekFacts,
    doseTimeBeforeMeasurement,
    hasDoseBeforeMeasurement: doseTimeBeforeMeasurement !== null,
    hasMeasurements,
    hasNotificationPermission,
    isExactAlarmDenied,
    medicationCount,
    newWeekStartsToday,
  }),
);

/** Returns the version that an unfinished conversation began with, else the served one. */
export function selectScript(
  state: RootState,
  scriptId: ScriptId,
): CoachScript | undefined {
  const script =
    selectConversation(state, scriptId)?.script ??
    selectContent(state).scripts.find(({ id }) => id === scriptId);
  return script && isScriptSupportedMemoized(script) ? script : undefined;
}

export const selectScriptRun = createSelector(
  [selectScript, selectConversation, selectCoachFacts],
  (script, conversation, facts) =>
    script &&
    runScript({ script, answers: conversation?.answers ?? [] }, facts),
);
