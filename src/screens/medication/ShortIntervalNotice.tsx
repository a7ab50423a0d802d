import type { Control } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { findShortDoseInterval } from '../../domain/doseInterval';
import type { MedicationInput } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useMedicationDraft } from './useMedicationDraft';
import { useShortIntervalText } from './useShortIntervalText';

interface ShortIntervalNoticeProps {
  control: Control<MedicationInput>;
  medication: Medication;
}

export function ShortIntervalNotice({
  control,
  medication,
}: ShortIntervalNoticeProps) {
  const describeInterval = useShortIntervalText();
  const { draft, now, timeZone } = useMedicationDraft(control, medication);
  const interval = findShortDoseInterval(draft, now, timeZone);

  return interval && <Notice kind="warning" {...describeInterval(interval)} />;
}
