import { useTranslation } from 'react-i18next';
import { useMedicationTone } from '../../components/doses/useMedicationTone';
import { ListRow } from '../../components/ListRow';
import {
  getCurrentSchedule,
  getMedicationStatus,
} from '../../domain/medication';
import { ISO_WEEKDAYS } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

interface MedicationRowProps {
  medication: Medication;
  onPress(): void;
}

export function MedicationRow({ medication, onPress }: MedicationRowProps) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  const tone = useMedicationTone(medication.id);
  const status = getMedicationStatus(medication, useAppSelector(selectToday));
  const { name, doseText, times, weekdays, endDate } =
    getCurrentSchedule(medication);

  const timeList = formatter.formatList(times.map(({ time }) => time));
  const scheduleText =
    weekdays.length === ISO_WEEKDAYS.length
      ? t('summary.everyDay', { times: timeList })
      : t('summary.certainDays', {
          times: timeList,
          days: weekdays
            .map(weekday => formatter.formatWeekday(weekday, 'weekdayShort'))
            .join(', '),
        });

  const pastText =
    status === 'ended' && endDate
      ? t('summary.ended', { date: formatter.formatDate(endDate, 'medium') })
      : t('summary.stopped');
  const isCurrent = status === 'current';

  return (
    <ListRow
      icon="pill"
      tone={isCurrent ? tone : 'neutral'}
      title={name}
      subtitle={[doseText, isCurrent ? scheduleText : pastText]
        .filter(Boolean)
        .join(' · ')}
      trailingIcon="pencil-outline"
      onPress={onPress}
    />
  );
}
