import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toLocalDateTime } from '../domain/localTime';
import { useFormatter } from '../hooks/useFormatter';
import { usePicker } from '../hooks/usePicker';
import { useServices } from '../services/ServicesContext';
import type { DateTimePickerProps } from '../services/types';
import { size, spacing } from '../theme/metrics';
import { FormField, type FieldProps } from './FormField';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PickerFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: string | null;
  onChange(value: string): void;
  /** Where the picker opens while `value` is empty. Defaults to now. */
  initialValue?: string;
  /** Replaces the formatted `value`. */
  displayValue?: string;
  placeholder?: string;
  onClear?(): void;
}

export function PickerField({
  label,
  error,
  hint,
  mode,
  minimumDate,
  maximumDate,
  value,
  onChange,
  initialValue,
  displayValue,
  placeholder,
  onClear,
}: PickerFieldProps) {
  const { t } = useTranslation('common');
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const { picker, openPicker } = usePicker();

  const valueText =
    value &&
    (displayValue ?? (mode === 'date' ? formatDate(value, 'long') : value));
  const text = valueText || (placeholder ?? t('select'));
  const isClearable = Boolean(value) && onClear !== undefined;

  function handlePress() {
    const now = toLocalDateTime(clock.getNow(), clock.getTimeZone());
    openPicker({
      mode,
      title: label,
      value: value || (initialValue ?? now[mode]),
      minimumDate,
      maximumDate,
      onConfirm: onChange,
    });
  }

  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame isInvalid={Boolean(error)}>
        <Touchable
          aria-label={`${label}, ${text}`}
          accessibilityHint={error ?? hint}
          onPress={handlePress}
          style={styles.button}
        >
          <Typography color={value ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </Typography>
          {!isClearable && (
            <Icon
              name={
                mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'
              }
              size={22}
              color="textMuted"
            />
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
      {picker}
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.minTouchTarget,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
