import { HOUR_MS, MINUTE_MS } from '../../domain/localTime';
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
import { buildSavedEntry } from '../../storage/recordEdits';
import { selectToday } from '../clock/clockSlice';
import { refreshClock } from '../clock/clockThunks';
import { saveRecord, writeEdits } from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectBaselineEntries } from './sleepTherapySelectors';

export type TherapyReminders = Pick<
  SleepTherapy,
  'hasBedtimeReminder' | 'hasMorningReminder'
>;

type TherapyThunk = AppThunk<Promise<SleepTherapy>>;

/**
 * The later `updatedAt` wins a conflict. A therapy's edit adds its increment to
 * the previous stamp and ignores the clock, so no concurrent edit outranks a
 * stop, and no other stop outranks a safety stop.
 */
const STAMP_INCREMENTS_MS = { edit: 1, stop: MINUTE_MS, safetyStop: HOUR_MS };

/** Rejects if the therapy does not exist. */
function updateTherapy(
  therapyId: string,
  kind: keyof typeof STAMP_INCREMENTS_MS,
  buildDraft: (current: SleepTherapy) => SleepTherapy,
): TherapyThunk {
  return async dispatch => {
    const [entry] = await dispatch(
      writeEdits(readEntry => {
        const previous = readEntry('sleepTherapies', therapyId);
        if (!previous?.record) {
          throw new Error(`No sleep therapy has the id ${therapyId}.`);
        }
        const draft = buildDraft(previous.record as SleepTherapy);
        const stamp = new Date(
          Date.parse(previous.updatedAt) + STAMP_INCREMENTS_MS[kind],
        );
        return [buildSavedEntry('sleepTherapies', draft, previous, stamp)];
      }),
    );
    return entry?.record as SleepTherapy;
  };
}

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
    const kind = stopReason === 'safety' ? 'safetyStop' : 'stop';
    return dispatch(
      updateTherapy(therapyId, kind, therapy => ({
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
    : updateTherapy(therapyId, 'edit', therapy => ({
        ...therapy,
        reviewedWeekCount: Math.max(therapy.reviewedWeekCount, weekNumber),
      }));
}

export function updateTherapyReminders(
  therapyId: string,
  changes: Partial<TherapyReminders>,
): TherapyThunk {
  return updateTherapy(therapyId, 'edit', therapy => ({
    ...therapy,
    ...changes,
  }));
}
