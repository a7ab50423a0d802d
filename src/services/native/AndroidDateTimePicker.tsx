import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/localTime';
import type { DateTimePickerProps } from '../types';
import { clock } from './clock';
import { createPickerOptions, formatPickerValue } from './pickerOptions';

const YEAR_SELECTION_MIN_DAY_COUNT = 10 * 365;

/** Paging by month is too slow for a range of decades, such as a date of birth. */
function isLongRange({
  mode,
  value,
  minimumDate = value,
  maximumDate = value,
}: DateTimePickerProps): boolean {
  return (
    mode === 'date' &&
    countDaysBetween(minimumDate, maximumDate) >= YEAR_SELECTION_MIN_DAY_COUNT
  );
}

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { mode } = props;

  const confirmValue = useEffectEvent((value: string) =>
    props.onConfirm(value),
  );
  const cancelSelection = useEffectEvent(() => props.onCancel());

  // An effect event, since opening again on a re-render would reset the selection.
  const openDialog = useEffectEvent(() => {
    const timeZone = clock.getTimeZone();
    DateTimePickerAndroid.open({
      ...createPickerOptions(props, timeZone),
      is24Hour: true,
      startOnYearSelection: isLongRange(props),
      positiveButton: { label: t('done') },
      negativeButton: { label: t('cancel') },
      onValueChange: (_event, instant) =>
        confirmValue(formatPickerValue(instant, mode, timeZone)),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
