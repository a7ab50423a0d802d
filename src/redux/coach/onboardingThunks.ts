import { createProfileDraft } from '../../coach/onboardingProfile';
import type { AnswerValues } from '../../coach/script';
import { createInitialStepGoal } from '../goals/goalThunks';
import { startProtocolWeek } from '../protocolWeek/protocolWeekThunks';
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
  return async (dispatch, getState) => {
    // Another phone may have finished first; its profile and weeks stand.
    if (selectProfile(getState())) {
      return;
    }
    const profile = createProfileDraft(answerValues);
    const week = await dispatch(startProtocolWeek(profile));
    // An interrupted attempt on an earlier day has left a week behind.
    for (const { id } of selectAllRecords(getState(), 'protocolWeeks')) {
      if (id !== week.id) {
        await dispatch(deleteRecord('protocolWeeks', id));
      }
    }
    await dispatch(createInitialStepGoal());
    await dispatch(saveRecord('profiles', profile));
  };
}
