import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getCurrentSchedule } from '../../domain/medication';
import { ISO_WEEKDAYS } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { formatWeekday } from './medicationText';

interface MedicationRowProps {
  medication: Medication;
  onPress(): void;
}

export function MedicationRow({ medication, onPress }: MedicationRowProps) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  const { name, doseText, times, weekdays, active } =
    getCurrentSchedule(medication);

  const timeList = formatter.formatList(times.map(({ time }) => time));
  const scheduleText =
    weekdays.length === ISO_WEEKDAYS.length
      ? t('summary.everyDay', { times: timeList })
      : t('summary.certainDays', {
          times: timeList,
          days: weekdays
            .map(weekday => formatWeekday(formatter, weekday, 'weekdayShort'))
            .join(', '),
        });

  return (
    <ListRow
      icon="pill"
      tone={active ? 'indigo' : 'neutral'}
      title={name}
      subtitle={[doseText, active ? scheduleText : t('summary.stopped')]
        .filter(Boolean)
        .join(' · ')}
      trailingIcon="pencil-outline"
      onPress={onPress}
    />
  );
}
