import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PickerField } from '../../components/PickerField';
import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import type { MedicationInput } from '../../domain/medicationInput';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { useErrorText } from './useErrorText';

/** Fits the end date's placeholder on one line. */
const MIN_FIELD_WIDTH = 168;

export function DateRangeFields({
  control,
}: {
  control: Control<MedicationInput>;
}) {
  const { t } = useTranslation('medication');
  const { formatDate, formatRelativeDate } = useFormatter();
  const getErrorText = useErrorText();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_FIELD_WIDTH * fontScale },
  ];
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
    <View style={styles.fields}>
      <View style={columnStyle}>
        <PickerField
          label={t('period.start')}
          mode="date"
          value={start.value}
          displayValue={formatShortDate(start.value)}
          onChange={start.onChange}
        />
      </View>
      <View style={columnStyle}>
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, maxWidth: '100%' },
});
