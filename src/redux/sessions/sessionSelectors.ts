import { addDays, getTrailingRange } from '../../domain/localTime';
import { RECENT_DAY_COUNT } from '../../domain/measurementAdviceHistory';
import type { Arm, MeasurementSession } from '../../domain/records';
import { selectToday } from '../clock/clockSlice';
import {
  selectLatestRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

/** Returns the readings of the other sessions dated within a day of `session`. */
export function selectNeighborReadings(
  state: RootState,
  { id, date }: Pick<MeasurementSession, 'id' | 'date'>,
) {
  return selectRecordsInRange(
    state,
    'measurementSessions',
    addDays(date, -1),
    addDays(date, 1),
  )
    .filter(session => session.id !== id)
    .flatMap(session => session.readings);
}

export function selectRecentSessions(state: RootState) {
  const { from, to } = getTrailingRange(selectToday(state), RECENT_DAY_COUNT);
  return selectRecordsInRange(state, 'measurementSessions', from, to);
}

export function selectLastUsedArm(state: RootState): Arm {
  const [session] = selectLatestRecords(state, 'measurementSessions', 1);
  return session?.readings.at(-1)?.arm ?? 'left';
}
