import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { sortDoseTimes, suggestDoseTime } from '../../domain/doseTimes';
import {
  MAX_DOSE_TIME_COUNT,
  type MedicationInput,
} from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { DoseTime } from '../../domain/records';
import { usePicker } from '../../hooks/usePicker';
import { spacing } from '../../theme/metrics';
import { DoseTimeChip } from './DoseTimeChip';
import { DoseTimeSheet } from './DoseTimeSheet';
import { useErrorText } from './useErrorText';

export function DoseTimesField({
  control,
}: {
  control: Control<MedicationInput>;
}) {
  const { t } = useTranslation('medication');
  const getErrorText = useErrorText();
  const { picker, openPicker } = usePicker();
  const { field, fieldState } = useController({ control, name: 'times' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const times = field.value;
  const selectedTime = times.find(({ id }) => id === selectedId);

  const omitTime = (timeId: string) => times.filter(({ id }) => id !== timeId);

  function upsertTime(doseTime: DoseTime) {
    field.onChange(sortDoseTimes([...omitTime(doseTime.id), doseTime]));
  }

  function pickNewTime() {
    openPicker({
      mode: 'time',
      title: t('times.add'),
      value: suggestDoseTime(times),
      onConfirm: time =>
        upsertTime({ id: createRandomId(), time, quantity: null }),
    });
  }

  return (
    <>
      <FormField
        label={t('times.label')}
        error={getErrorText(fieldState.error)}
        hint={times.length > 0 ? t('times.hint') : undefined}
      >
        <View style={styles.chips}>
          {times.map(doseTime => (
            <DoseTimeChip
              key={doseTime.id}
              doseTime={doseTime}
              onPress={() => setSelectedId(doseTime.id)}
              onRemove={() => field.onChange(omitTime(doseTime.id))}
            />
          ))}
          {times.length < MAX_DOSE_TIME_COUNT && (
            <Chip icon="plus" label={t('times.add')} onPress={pickNewTime} />
          )}
        </View>
      </FormField>
      {selectedTime && (
        <DoseTimeSheet
          doseTime={selectedTime}
          onChange={upsertTime}
          onClose={() => setSelectedId(null)}
        />
      )}
      {picker}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
