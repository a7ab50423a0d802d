import { listTargetChanges } from '../../coach/goalReview';
import { getAnswerValues, type RecordedAnswer } from '../../coach/interpreter';
import {
  addUncountedMinutes,
  readSleepAnswers,
} from '../../coach/sleepCheckIn';
import { selectGoals } from '../goals/goalSelectors';
import { setGoalTarget } from '../goals/goalThunks';
import { saveSleepEntry } from '../sleep/sleepThunks';
import type { AppThunk } from '../types';
import { selectCheckInNight } from './facts/sleepFacts';

export function saveSleepCheckIn(
  answers: readonly RecordedAnswer[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const values = getAnswerValues(answers);
    const sleepAnswers = readSleepAnswers(values);
    if (!sleepAnswers) {
      throw new Error('answers must include the steps bedtime and riseTime');
    }
    const night = selectCheckInNight(getState(), answers);
    await dispatch(
      saveSleepEntry(
        values.addUncountedMinutes
          ? addUncountedMinutes(sleepAnswers, night)
          : sleepAnswers,
        night,
      ),
    );
  };
}

export function saveGoalTargets(
  answers: readonly RecordedAnswer[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { goal, target } of listTargetChanges(
      selectGoals(getState()),
      answers,
    )) {
      await dispatch(setGoalTarget(goal, target));
    }
  };
}
