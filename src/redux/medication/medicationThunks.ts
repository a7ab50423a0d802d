import { createDoseEvent } from '../../domain/doses';
import { listScheduledDoses } from '../../domain/doseSchedule';
import { toLocalDateTime, type LocalTime } from '../../domain/localTime';
import {
  createMedication,
  createStock,
  editMedication,
  resumeMedication,
  stopMedication,
  type ChangeContext,
  type MedicationDraft,
} from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { Medication } from '../../domain/records';
import type { Clock } from '../../services/types';
import { selectAllRecords } from '../records/recordSelectors';
import {
  deleteRecord,
  deleteRecords,
  saveRecord,
  saveRecords,
  updateRecord,
} from '../records/recordThunks';
import type { AppThunk } from '../types';
import { selectStockQuantity } from './stockSelectors';

function getChangeContext(clock: Clock): ChangeContext {
  return {
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    createId: createRandomId,
  };
}

/** Stores today's doses at `takenTimes` as taken at their scheduled time. */
export function addMedication(
  input: MedicationInput,
  takenTimes: readonly LocalTime[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const context = getChangeContext(services.clock);
    const { now, timeZone } = context;
    // New time ids keep a retry's dose ids distinct from a failed attempt's events.
    const times = input.times.map(time => ({ ...time, id: createRandomId() }));
    const medication = createMedication({ ...input, times }, context);
    const { date } = toLocalDateTime(now, timeZone);
    const events = listScheduledDoses(
      [medication],
      { from: date, to: date },
      timeZone,
    )
      .filter(({ time }) => takenTimes.includes(time))
      .map(dose =>
        createDoseEvent(dose, 'taken', now.toISOString(), dose.scheduledAt),
      );
    // Events without a medication are ignored, whereas a medication without
    // its events would show a taken dose as due.
    if (events.length > 0) {
      await dispatch(saveRecords('doseEvents', events));
    }
    await dispatch(saveRecord('medications', medication));
  };
}

function changeMedication(
  medicationId: string,
  buildDraft: (current: Medication, context: ChangeContext) => MedicationDraft,
): AppThunk<Promise<Medication>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      updateRecord('medications', medicationId, current =>
        buildDraft(current, getChangeContext(services.clock)),
      ),
    );
}

/** `input.stockQuantity` replaces the stored count only if `isStockChanged`. */
export function updateMedication(
  medicationId: string,
  input: MedicationInput,
  isStockChanged = false,
): AppThunk<Promise<Medication>> {
  return changeMedication(medicationId, (current, context) => ({
    ...editMedication(current, input, context),
    stock: isStockChanged
      ? createStock(input.stockQuantity, context.now)
      : current.stock,
  }));
}

/** Starts a new count at the remaining quantity plus `packSize`. */
export function addPack(
  medicationId: string,
  packSize: number,
): AppThunk<Promise<Medication>> {
  return async (dispatch, getState, { recordStore }) => {
    await recordStore.loadHistory();
    return dispatch(
      changeMedication(medicationId, (current, { now }) => {
        const quantity = selectStockQuantity(getState(), medicationId) ?? 0;
        return { ...current, stock: createStock(quantity + packSize, now) };
      }),
    );
  };
}

export function stopStoredMedication(
  medicationId: string,
): AppThunk<Promise<Medication>> {
  return changeMedication(medicationId, stopMedication);
}

export function resumeStoredMedication(
  medicationId: string,
): AppThunk<Promise<Medication>> {
  return changeMedication(medicationId, resumeMedication);
}

/** Deletes the medication and its dose events. */
export function deleteMedication(
  medicationId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordStore }) => {
    await recordStore.loadHistory();
    // The medication goes first, so an interruption cannot make a taken dose due.
    await dispatch(deleteRecord('medications', medicationId));
    const eventIds = selectAllRecords(getState(), 'doseEvents')
      .filter(event => event.medicationId === medicationId)
      .map(({ id }) => id);
    await dispatch(deleteRecords('doseEvents', eventIds));
  };
}
