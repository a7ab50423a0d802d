import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { createMedication, editMedication } from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { Medication } from '../../domain/records';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

/** Returns the schedule that saving the form now would store, without its texts and stock. */
export function useMedicationDraft(
  control: Control<MedicationInput>,
  medication: Medication | undefined,
) {
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const [times, weekdays, startDate, endDate] = useWatch({
    control,
    name: ['times', 'weekdays', 'startDate', 'endDate'],
  });

  return useMemo(() => {
    const input = {
      name: '',
      doseText: '',
      stockQuantity: null,
      times,
      weekdays,
      startDate,
      endDate,
    };
    const now = new Date(nowMs);
    const context = { now, timeZone, createId: createRandomId };
    const draft = medication
      ? editMedication(medication, input, context)
      : createMedication(input, context);
    return { draft, now, timeZone };
  }, [medication, times, weekdays, startDate, endDate, nowMs, timeZone]);
}
