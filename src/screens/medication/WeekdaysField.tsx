import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  ISO_WEEKDAYS,
  type MedicationInput,
} from '../../domain/medicationInput';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { useErrorText } from './useErrorText';

const MODES = ['everyDay', 'certainDays'] as const;
type Mode = (typeof MODES)[number];

/** Below this window width, seven touch targets don't fit one row. */
const MIN_SINGLE_ROW_WIDTH = 388;

export function WeekdaysField({
  control,
}: {
  control: Control<MedicationInput>;
}) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  const getErrorText = useErrorText();
  const { width } = useWindowDimensions();
  const isGrid = useIsNarrowLayout() || width < MIN_SINGLE_ROW_WIDTH;
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const weekdays = field.value;
  const [mode, setMode] = useState<Mode>(
    weekdays.length === ISO_WEEKDAYS.length ? 'everyDay' : 'certainDays',
  );

  function changeMode(nextMode: Mode) {
    if (nextMode !== mode) {
      setMode(nextMode);
      field.onChange(nextMode === 'everyDay' ? ISO_WEEKDAYS : []);
    }
  }

  function toggleWeekday(weekday: number) {
    field.onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  return (
    <FormField label={t('days.label')} error={getErrorText(fieldState.error)}>
      <SegmentedControl
        label={t('days.label')}
        options={MODES.map(value => ({ value, label: t(`days.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'certainDays' && (
        <View style={[styles.weekdays, isGrid ? styles.grid : styles.row]}>
          {ISO_WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatter.formatWeekday(weekday, 'weekdayShort')}
              aria-label={formatter.formatWeekday(weekday, 'weekday')}
              selected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={isGrid ? styles.gridItem : styles.rowItem}
            />
          ))}
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginTop: spacing.xs },
  row: { gap: 2 },
  rowItem: { flex: 1, paddingHorizontal: 0 },
  grid: { flexWrap: 'wrap', gap: spacing.sm },
  gridItem: { minWidth: '22%', paddingHorizontal: spacing.xs },
});
