import { createNaturalId } from '../../domain/recordIds';
import type { Recommendation } from '../../domain/records';
import { selectToday } from '../clock/clockSlice';
import { startProtocolWeek } from '../protocolWeek/protocolWeekThunks';
import { saveRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';
import type { OpenRecommendation } from './recommendationSelectors';

function saveResponse(
  { ruleId, text }: OpenRecommendation,
  dismissed: boolean,
): AppThunk<Promise<Recommendation>> {
  return (dispatch, getState) => {
    const date = selectToday(getState());
    const id = createNaturalId('recommendation', ruleId, date);
    return dispatch(
      saveRecord('recommendations', { id, ruleId, date, text, dismissed }),
    );
  };
}

export function dismissRecommendation(recommendation: OpenRecommendation) {
  return saveResponse(recommendation, true);
}

/** The caller opens `recommendation.route` afterwards. */
export function followRecommendation(
  recommendation: OpenRecommendation,
): AppThunk<Promise<Recommendation>> {
  return async dispatch => {
    if (recommendation.action === 'startWeek') {
      await dispatch(startProtocolWeek());
    }
    return dispatch(saveResponse(recommendation, false));
  };
}
