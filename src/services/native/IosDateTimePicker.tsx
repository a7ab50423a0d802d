import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import type { DateTimePickerProps } from '../types';
import { clock } from './clock';
import { createPickerOptions, formatPickerValue } from './pickerOptions';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const [timeZone] = useState(clock.getTimeZone);
  const options = createPickerOptions(props, timeZone);
  const [selection, setSelection] = useState(options.value);

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onCancel}
      footer={
        <ActionButton
          label={t('done')}
          onPress={() =>
            onConfirm(formatPickerValue(selection, mode, timeZone))
          }
        />
      }
    >
      <NativePicker
        {...options}
        display="spinner"
        // Both locales use the 24-hour clock and put the day first, like the rest of the app.
        locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
        value={selection}
        onValueChange={(_event, instant) => setSelection(instant)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
