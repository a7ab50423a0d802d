import { toLocalDateTime } from '../../domain/localTime';
import type { MeasurementTimes } from '../../domain/measurementSlot';
import { getProtocolWeekStartDate } from '../../domain/protocolWeek';
import { createNaturalId } from '../../domain/recordIds';
import type { ProtocolWeek } from '../../domain/records';
import { selectProfile } from '../records/recordSelectors';
import { saveRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';

/** The id derives from the start date, so two phones that start the same week create one record. */
export function startProtocolWeek(
  times?: MeasurementTimes,
): AppThunk<Promise<ProtocolWeek>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const measurementTimes = times ?? selectProfile(getState());
    if (!measurementTimes) {
      throw new Error('startProtocolWeek requires a saved profile or times.');
    }
    const startDate = getProtocolWeekStartDate(
      toLocalDateTime(clock.getNow(), clock.getTimeZone()),
      measurementTimes,
    );
    return dispatch(
      saveRecord('protocolWeeks', {
        id: createNaturalId('protocolWeek', startDate),
        startDate,
      }),
    );
  };
}
