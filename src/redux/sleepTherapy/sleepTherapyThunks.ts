import { createRandomId } from '../../domain/recordIds';
import type { SleepTherapy } from '../../domain/records';
import {
  BASELINE_ENTRY_COUNT,
  calculateInitialWindow,
} from '../../domain/sleepTherapy';
import {
  hasPositiveAnswer,
  type SafetyAnswers,
} from '../../domain/sleepTherapySafety';
import { selectToday } from '../clock/clockSlice';
import { refreshClock } from '../clock/clockThunks';
import { saveRecord, updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectBaselineEntries } from './sleepTherapySelectors';

export type TherapyReminders = Pick<
  SleepTherapy,
  'hasBedtimeReminder' | 'hasMorningReminder'
>;

type TherapyThunk = AppThunk<Promise<SleepTherapy>>;

/** Starts this evening. Rejects with fewer than `BASELINE_ENTRY_COUNT` entries. */
export function startTherapy(
  settings: TherapyReminders &
    Pick<SleepTherapy, 'riseTime' | 'hasDoctorApproval'>,
): TherapyThunk {
  return async (dispatch, getState) => {
    dispatch(refreshClock());
    const entries = selectBaselineEntries(getState());
    const initialWindowMinutes = calculateInitialWindow(entries);
    if (initialWindowMinutes === null) {
      throw new Error(
        `A therapy requires ${BASELINE_ENTRY_COUNT} sleep entries, found ${entries.length}.`,
      );
    }
    return dispatch(
      saveRecord('sleepTherapies', {
        ...settings,
        id: createRandomId(),
        startedAt: selectToday(getState()),
        initialWindowMinutes,
        reviewedWeekCount: 0,
        stoppedOn: null,
        stopReason: null,
      }),
    );
  };
}

export function stopTherapy(
  therapyId: string,
  stopReason: NonNullable<SleepTherapy['stopReason']>,
): TherapyThunk {
  return (dispatch, getState) => {
    dispatch(refreshClock());
    return dispatch(
      updateRecord('sleepTherapies', therapyId, therapy => ({
        ...therapy,
        stoppedOn: therapy.stoppedOn ?? selectToday(getState()),
        stopReason: therapy.stopReason === 'safety' ? 'safety' : stopReason,
      })),
    );
  };
}

/** Answers the summaries up to `weekNumber`. A positive answer stops the therapy. */
export function reviewTherapyWeeks(
  therapyId: string,
  weekNumber: number,
  answers: SafetyAnswers,
): TherapyThunk {
  return hasPositiveAnswer(answers)
    ? stopTherapy(therapyId, 'safety')
    : updateRecord('sleepTherapies', therapyId, therapy => ({
        ...therapy,
        reviewedWeekCount: Math.max(therapy.reviewedWeekCount, weekNumber),
      }));
}

export function updateTherapyReminders(
  therapyId: string,
  changes: Partial<TherapyReminders>,
): TherapyThunk {
  return updateRecord('sleepTherapies', therapyId, therapy => ({
    ...therapy,
    ...changes,
  }));
}
