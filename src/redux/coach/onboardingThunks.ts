import { createProfileDraft } from '../../coach/onboardingProfile';
import type { AnswerValues } from '../../coach/script';
import { toLocalDateTime } from '../../domain/localTime';
import { getProtocolWeekStartDate } from '../../domain/protocolWeek';
import { createNaturalId } from '../../domain/recordIds';
import { selectAllRecords, selectProfile } from '../records/recordSelectors';
import { deleteRecord, saveRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';

/**
 * The profile ends onboarding, so it is the last write: after a crash before
 * it, the chat resumes at its last step and this thunk runs again.
 */
export function completeOnboarding(
  answerValues: AnswerValues,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    // Another phone may have finished first; its profile and weeks stand.
    if (selectProfile(getState())) {
      return;
    }
    const profile = createProfileDraft(answerValues);
    const startDate = getProtocolWeekStartDate(
      toLocalDateTime(clock.getNow(), clock.getTimeZone()),
      profile,
    );
    const week = await dispatch(
      saveRecord('protocolWeeks', {
        id: createNaturalId('protocolWeek', startDate),
        startDate,
      }),
    );
    // An interrupted attempt on an earlier day has left a week behind.
    for (const { id } of selectAllRecords(getState(), 'protocolWeeks')) {
      if (id !== week.id) {
        await dispatch(deleteRecord('protocolWeeks', id));
      }
    }
    await dispatch(saveRecord('profiles', profile));
  };
}
