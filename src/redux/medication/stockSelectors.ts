import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, type LocalDate } from '../../domain/localTime';
import { getCurrentSchedule } from '../../domain/medication';
import {
  findDepletionDate,
  REFILL_LEAD_DAYS,
  sumDoseQuantities,
} from '../../domain/medicationStock';
import type { DoseEvent, MedicationStock } from '../../domain/records';
import { selectToday } from '../clock/clockSlice';
import { selectDoses } from '../doses/doseSelectors';
import {
  selectAllRecords,
  selectRecordById,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { RootState } from '../types';

/** An event's local date can differ from the UTC date of its `takenAt`. */
const DATE_MARGIN_DAYS = 2;
const BATCH_DAYS = 60;

const sumTakenQuantity = weakMapMemoize(
  (events: DoseEvent[], medicationId: string, countedAtMs: number) =>
    sumDoseQuantities(
      events.filter(
        event =>
          event.medicationId === medicationId &&
          event.takenAt !== null &&
          Date.parse(event.takenAt) >= countedAtMs,
      ),
    ),
);

function getFirstEventDate({ countedAt }: MedicationStock): LocalDate {
  return addDays(countedAt.slice(0, 10), -DATE_MARGIN_DAYS);
}

/** Returns the date of the earliest dose event that any stock depends on; today without stock. */
export function selectFirstStockDate(state: RootState): LocalDate {
  const dates = selectAllRecords(state, 'medications').flatMap(({ stock }) =>
    stock ? [getFirstEventDate(stock)] : [],
  );
  return dates.sort()[0] ?? selectToday(state);
}

/** Returns the count minus the doses taken since, at least 0; `null` without stock. */
export function selectStockQuantity(
  state: RootState,
  medicationId: string,
): number | null {
  const stock = selectRecordById(state, 'medications', medicationId)?.stock;
  if (!stock) {
    return null;
  }
  const countedAtMs = Date.parse(stock.countedAt);
  const lastDate = addDays(selectToday(state), DATE_MARGIN_DAYS);
  let from = getFirstEventDate(stock);
  let { quantity } = stock;
  // Batches end the scan at depletion, however old the count is.
  while (quantity > 0 && from <= lastDate) {
    const to = addDays(from, BATCH_DAYS - 1);
    const events = selectRecordsInRange(state, 'doseEvents', from, to);
    quantity -= sumTakenQuantity(events, medicationId, countedAtMs);
    from = addDays(to, 1);
  }
  // Rounding removes the floating-point error of a count such as 12.3.
  return Math.max(0, Math.round(quantity * 10) / 10);
}

/**
 * Returns the date `REFILL_LEAD_DAYS` before the first dose that the stock does
 * not cover, which may be past. Returns `null` without stock, for a stopped
 * medication, and when the stock outlasts the end date.
 */
export function selectRefillDate(
  state: RootState,
  medicationId: string,
): LocalDate | null {
  const medication = selectRecordById(state, 'medications', medicationId);
  const quantity = selectStockQuantity(state, medicationId);
  const schedule = medication && getCurrentSchedule(medication);
  if (quantity === null || !schedule?.active) {
    return null;
  }
  const today = selectToday(state);
  // A late dose of yesterday is still pending after midnight.
  const pendingQuantity = sumDoseQuantities(
    selectDoses(state, addDays(today, -1), today).filter(
      dose => dose.medicationId === medicationId && dose.status === 'pending',
    ),
  );
  const depletionDate =
    pendingQuantity > quantity
      ? today
      : findDepletionDate(
          quantity - pendingQuantity,
          schedule,
          addDays(today, 1),
        );
  return depletionDate && addDays(depletionDate, -REFILL_LEAD_DAYS);
}

export function selectIsStockLow(
  state: RootState,
  medicationId: string,
): boolean {
  const refillDate = selectRefillDate(state, medicationId);
  return refillDate !== null && refillDate <= selectToday(state);
}
