import { createDoseEvent, getMissedAtMs } from '../../domain/doses';
import type { ScheduledDose } from '../../domain/doseSchedule';
import type { DoseAnswer, DoseEvent } from '../../domain/records';
import {
  deleteRecords,
  saveRecord,
  writeRecords,
} from '../records/recordThunks';
import type { AppThunk } from '../types';

/**
 * Answers those of `doses` that are still pending, whether from a screen or a
 * notification. Resolves to the events that it wrote.
 */
export function answerDoses(
  doses: readonly ScheduledDose[],
  answer: DoseAnswer,
): AppThunk<Promise<DoseEvent[]>> {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getNow();
    return dispatch(
      writeRecords('doseEvents', readEvent =>
        doses
          .filter(
            dose => !readEvent(dose.id) && now.getTime() < getMissedAtMs(dose),
          )
          .map(dose => createDoseEvent(dose, answer, now.toISOString())),
      ),
    );
  };
}

/** Sets the answer of any dose, whatever its status. `takenAt` defaults to now. */
export function correctDose(
  dose: ScheduledDose,
  answer: DoseAnswer,
  takenAt?: string,
): AppThunk<Promise<DoseEvent>> {
  return (dispatch, _getState, { services }) => {
    const answeredAt = services.clock.getNow().toISOString();
    const event = createDoseEvent(dose, answer, answeredAt, takenAt);
    return dispatch(saveRecord('doseEvents', event));
  };
}

export function undoDoseAnswers(doseIds: string[]): AppThunk<Promise<void>> {
  return deleteRecords('doseEvents', doseIds);
}
