import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { findShortDoseInterval } from '../../domain/doseSchedule';
import type { MedicationInput } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { useMedicationDraft } from './useMedicationDraft';

interface ShortIntervalNoticeProps {
  control: Control<MedicationInput>;
  medication: Medication;
}

export function ShortIntervalNotice({
  control,
  medication,
}: ShortIntervalNoticeProps) {
  const { t } = useTranslation('medication');
  const { formatDuration } = useFormatter();
  const { draft, now, timeZone } = useMedicationDraft(control, medication);
  const interval = findShortDoseInterval(draft, now, timeZone);

  return (
    interval && (
      <Notice
        kind="warning"
        title={t('shortInterval.title', {
          duration: formatDuration(interval.minutes),
        })}
        message={t('shortInterval.message', {
          earlierTime: interval.earlierTime,
          laterTime: interval.laterTime,
        })}
      />
    )
  );
}
