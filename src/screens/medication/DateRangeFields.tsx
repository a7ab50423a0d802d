import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../components/PickerField';
import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import type { MedicationInput } from '../../domain/medicationInput';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { useErrorText } from './useErrorText';

export function DateRangeFields({
  control,
}: {
  control: Control<MedicationInput>;
}) {
  const { t } = useTranslation('medication');
  const { formatDate, formatRelativeDate } = useFormatter();
  const getErrorText = useErrorText();
  const isNarrow = useIsNarrowLayout();
  const today = useAppSelector(selectToday);
  const { field: start } = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: end, fieldState: endState } = useController({
    control,
    name: 'endDate',
  });

  function formatShortDate(date: LocalDate): string {
    if (Math.abs(countDaysBetween(today, date)) <= 1) {
      return formatRelativeDate(date, today);
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'dayMonthShort' : 'medium');
  }

  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      <View style={!isNarrow && styles.column}>
        <PickerField
          label={t('period.start')}
          mode="date"
          value={start.value}
          displayValue={formatShortDate(start.value)}
          onChange={start.onChange}
        />
      </View>
      <View style={!isNarrow && styles.column}>
        <PickerField
          label={t('period.end')}
          mode="date"
          value={end.value}
          displayValue={end.value ? formatShortDate(end.value) : undefined}
          placeholder={t('period.noEnd')}
          initialValue={start.value > today ? start.value : today}
          minimumDate={start.value}
          error={getErrorText(endState.error)}
          onChange={end.onChange}
          onClear={() => end.onChange(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
