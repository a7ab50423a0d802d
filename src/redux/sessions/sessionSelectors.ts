import { addDays } from '../../domain/localTime';
import type { Arm, MeasurementSession } from '../../domain/records';
import {
  selectLatestRecords,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

/** Returns the sessions from the day before `date` to the day after it. */
export function selectSessionsAround(
  state: RootState,
  date: MeasurementSession['date'],
) {
  return selectRecordsInRange(
    state,
    'measurementSessions',
    addDays(date, -1),
    addDays(date, 1),
  );
}

export function selectLastUsedArm(state: RootState): Arm {
  const [session] = selectLatestRecords(state, 'measurementSessions', 1);
  return session?.readings.at(-1)?.arm ?? 'left';
}
