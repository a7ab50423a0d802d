import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  calculateDoseFacts,
  calculateGlucoseFacts,
  calculateSleepFacts,
} from '../../coach/recommendations/diaryFacts';
import {
  calculateGoalFacts,
  GOAL_DAY_COUNT,
} from '../../coach/recommendations/goalFacts';
import {
  calculatePressureFacts,
  calculateWeekFacts,
  PRESSURE_DAY_COUNT,
} from '../../coach/recommendations/pressureFacts';
import type { RuleFacts } from '../../coach/recommendations/rule';
import { resolveDoses } from '../../domain/doses';
import { listScheduledDoses } from '../../domain/doseSchedule';
import {
  addDays,
  getTrailingRange,
  resolveLocalTime,
} from '../../domain/localTime';
import { RECENT_DAY_COUNT } from '../../domain/measurementAdviceHistory';
import type { CollectionName } from '../../domain/records';
import {
  selectLocalNow,
  selectTimeZone,
  selectToday,
} from '../clock/clockSlice';
import { selectGoals } from '../goals/goalSelectors';
import {
  selectLatestClosedWeek,
  selectLatestProtocolWeek,
  selectPreviousCompletedWeek,
} from '../protocolWeek/protocolWeekSelectors';
import {
  selectAllRecords,
  selectLatestRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import { selectLatestTherapy } from '../sleepTherapy/sleepTherapySelectors';
import type { RootState } from '../types';

/** From this time on, none of yesterday's doses is pending. */
const DOSE_CUTOFF_TIME = '03:00';

const MEMOIZE_OPTIONS = {
  argsMemoize: lruMemoize,
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** The range of the returned selector has `dayCount` days and ends `endOffset` days from today. */
function createRangeSelector<Name extends CollectionName>(
  collection: Name,
  dayCount: number,
  endOffset = 0,
) {
  return (state: RootState) => {
    const lastDate = addDays(selectToday(state), endOffset);
    const { from, to } = getTrailingRange(lastDate, dayCount);
    return selectRecordsInRange(state, collection, from, to);
  };
}

const selectPressureRuleFacts = createSelector(
  [
    // A session after midnight is dated the day before its calendar date.
    createRangeSelector('measurementSessions', PRESSURE_DAY_COUNT + 1),
    (state: RootState) =>
      selectLatestRecords(state, 'measurementSessions', 1)[0],
    selectToday,
  ],
  calculatePressureFacts,
  MEMOIZE_OPTIONS,
);

function selectPreviousWeek(state: RootState) {
  const week = selectLatestClosedWeek(state);
  return week && selectPreviousCompletedWeek(state, week.range.from);
}

const selectWeekRuleFacts = createSelector(
  [
    selectLatestClosedWeek,
    selectPreviousWeek,
    (state: RootState) => selectLatestProtocolWeek(state)?.status === 'active',
    selectToday,
  ],
  calculateWeekFacts,
  MEMOIZE_OPTIONS,
);

// `selectDoses` changes every minute; past days' doses change only at the cutoff.
const selectDoseRuleFacts = createSelector(
  [
    (state: RootState) => selectAllRecords(state, 'medications'),
    createRangeSelector('doseEvents', RECENT_DAY_COUNT, -1),
    selectToday,
    (state: RootState) =>
      selectLocalNow(state).time < DOSE_CUTOFF_TIME
        ? '00:00'
        : DOSE_CUTOFF_TIME,
    selectTimeZone,
  ],
  (medications, events, today, time, timeZone) => {
    const range = getTrailingRange(addDays(today, -1), RECENT_DAY_COUNT);
    const medicationIds = new Set(medications.map(({ id }) => id));
    const doses = resolveDoses(
      listScheduledDoses(medications, range, timeZone),
      events.filter(({ medicationId }) => medicationIds.has(medicationId)),
      resolveLocalTime(today, time, timeZone).getTime(),
    );
    return calculateDoseFacts(doses, range);
  },
  MEMOIZE_OPTIONS,
);

const selectGlucoseRuleFacts = createSelector(
  [
    createRangeSelector('glucoseEntries', RECENT_DAY_COUNT),
    (state: RootState) => selectProfile(state)?.hasType2Diabetes,
    selectToday,
  ],
  (entries, hasDiabetes, today) =>
    calculateGlucoseFacts(
      hasDiabetes ? entries : [],
      getTrailingRange(today, RECENT_DAY_COUNT),
    ),
  MEMOIZE_OPTIONS,
);

const selectSleepRuleFacts = createSelector(
  [
    createRangeSelector('sleepEntries', RECENT_DAY_COUNT),
    selectLatestTherapy,
    selectToday,
  ],
  (entries, therapy, today) =>
    calculateSleepFacts(
      entries,
      therapy,
      getTrailingRange(today, RECENT_DAY_COUNT),
    ),
  MEMOIZE_OPTIONS,
);

const selectGoalRuleFacts = createSelector(
  [
    selectGoals,
    createRangeSelector('goalProgress', GOAL_DAY_COUNT),
    selectToday,
    selectTimeZone,
  ],
  (goals, progress, today, timeZone) =>
    calculateGoalFacts(goals, progress, { today, timeZone }),
  MEMOIZE_OPTIONS,
);

export const selectRuleFacts = createSelector(
  [
    selectPressureRuleFacts,
    selectWeekRuleFacts,
    selectDoseRuleFacts,
    selectGlucoseRuleFacts,
    selectSleepRuleFacts,
    selectGoalRuleFacts,
  ],
  (pressure, week, doses, glucose, sleep, goals): RuleFacts => ({
    ...pressure,
    ...week,
    ...doses,
    ...glucose,
    ...sleep,
    ...goals,
  }),
  MEMOIZE_OPTIONS,
);
