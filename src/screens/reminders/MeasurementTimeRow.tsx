import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { LocalTime } from '../../domain/localTime';
import type { MeasurementTimes } from '../../domain/measurementSlot';
import {
  isTimeInRange,
  MEASUREMENT_TIME_RANGES,
} from '../../domain/measurementTimes';
import { usePicker } from '../../hooks/usePicker';
import { spacing } from '../../theme/metrics';
import { useProfileUpdate } from '../profile/useProfileUpdate';

const APPEARANCES = {
  morningTime: { icon: 'weather-sunset-up', tone: 'elevated' },
  eveningTime: { icon: 'weather-night', tone: 'violet' },
} as const;

interface MeasurementTimeRowProps {
  field: keyof MeasurementTimes;
  time: LocalTime;
  subtitle?: string;
}

export function MeasurementTimeRow({
  field,
  time,
  subtitle,
}: MeasurementTimeRowProps) {
  const { t } = useTranslation(['reminders', 'coach']);
  const { saveChanges } = useProfileUpdate();
  const { picker, openPicker } = usePicker();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const range = MEASUREMENT_TIME_RANGES[field];
  const title = t(`measurements.${field}`);

  function saveTime(selectedTime: LocalTime) {
    const isValid = isTimeInRange(selectedTime, range);
    setIsOutOfRange(!isValid);
    if (isValid) {
      saveChanges({ [field]: selectedTime });
    }
  }

  return (
    <>
      <ListRow
        {...APPEARANCES[field]}
        title={title}
        subtitle={subtitle}
        value={time}
        trailingIcon="pencil-outline"
        onPress={() =>
          openPicker({ mode: 'time', title, value: time, onConfirm: saveTime })
        }
      />
      {isOutOfRange && (
        <View style={styles.error}>
          <Notice
            kind="error"
            message={t('coach:errors.timeRange', { ...range })}
          />
        </View>
      )}
      {picker}
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: spacing.md } });
