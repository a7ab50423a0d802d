import type { SleepEntry } from '../../domain/records';
import {
  createSleepAnswersSchema,
  createSleepEntry,
  type SleepAnswers,
  type SleepNight,
} from '../../domain/sleepAnswers';
import { saveRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';

/** Replaces the entry of `night.date`, if any. Rejects if `answers` are invalid. */
export function saveSleepEntry(
  answers: SleepAnswers,
  night: SleepNight,
): AppThunk<Promise<SleepEntry>> {
  return async (dispatch, _getState, { services }) => {
    const schema = createSleepAnswersSchema(
      night,
      services.clock.getNow().getTime(),
    );
    return dispatch(
      saveRecord(
        'sleepEntries',
        createSleepEntry(schema.parse(answers), night),
      ),
    );
  };
}
