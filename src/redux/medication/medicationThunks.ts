import {
  createMedication,
  editMedication,
  type ChangeContext,
} from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { Clock } from '../../services/types';
import {
  deleteRecord,
  saveRecord,
  updateRecord,
} from '../records/recordThunks';
import type { AppThunk } from '../types';

function getChangeContext(clock: Clock): ChangeContext {
  return {
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    createId: createRandomId,
  };
}

/** Today's passed doses in `takenTimeIds` are left out, so they never count as missed. */
export function addMedication(
  input: MedicationInput,
  takenTimeIds: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const medication = createMedication(
      input,
      takenTimeIds,
      getChangeContext(services.clock),
    );
    await dispatch(saveRecord('medications', medication));
  };
}

export function updateMedication(
  medicationId: string,
  input: MedicationInput,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(
      updateRecord('medications', medicationId, current =>
        editMedication(current, input, getChangeContext(services.clock)),
      ),
    );
  };
}

export function deleteMedication(
  medicationId: string,
): AppThunk<Promise<void>> {
  return deleteRecord('medications', medicationId);
}
