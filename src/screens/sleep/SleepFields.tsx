import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { RowGroup } from '../../components/RowGroup';
import { Stepper } from '../../components/Stepper';
import { Typography } from '../../components/Typography';
import {
  MAX_HOURS_IN_BED,
  MAX_WAKEUP_COUNT,
  type SleepAnswers,
  type SleepErrors,
} from '../../domain/sleepAnswers';
import { useFormatter } from '../../hooks/useFormatter';
import { usePicker } from '../../hooks/usePicker';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { spacing } from '../../theme/metrics';
import { SleepFieldError } from './SleepFieldError';

const DURATION_STEP_MINUTES = 5;

/** Below this scaled window width, a long word does not fit beside a stepper. */
const MIN_INLINE_ROW_WIDTH = 350;

interface SleepFieldsProps {
  answers: SleepAnswers;
  errors: SleepErrors;
  onChange(changes: Partial<SleepAnswers>): void;
}

export function SleepFields({ answers, errors, onChange }: SleepFieldsProps) {
  const { t } = useTranslation('sleep');
  const { formatMinutes, formatNumber } = useFormatter();
  const { picker, openPicker } = usePicker();
  const { scaledWidth } = useScaledWindow();
  const isStacked = scaledWidth < MIN_INLINE_ROW_WIDTH;

  function renderRow(fieldName: keyof SleepAnswers, control: ReactNode) {
    const errorCode = errors[fieldName];
    return (
      <View style={[styles.field, errorCode && styles.invalidField]}>
        <View style={isStacked ? styles.stackedRow : styles.row}>
          <Typography variant="bodyMedium" style={!isStacked && styles.label}>
            {t(`form.${fieldName}`)}
          </Typography>
          {control}
        </View>
        {errorCode && <SleepFieldError code={errorCode} />}
      </View>
    );
  }

  function renderTimeRow(fieldName: 'bedtime' | 'wakeTime' | 'riseTime') {
    const title = t(`form.${fieldName}`);
    const value = answers[fieldName] ?? answers.riseTime;
    return renderRow(
      fieldName,
      <Chip
        label={value}
        aria-label={`${title}, ${value}`}
        onPress={() =>
          openPicker({
            mode: 'time',
            title,
            value,
            onConfirm: time => onChange({ [fieldName]: time }),
          })
        }
      />,
    );
  }

  function renderStepperRow(fieldName: 'latencyMin' | 'wakeups' | 'awakeMin') {
    const isDuration = fieldName !== 'wakeups';
    return renderRow(
      fieldName,
      <Stepper
        label={t(`form.${fieldName}`)}
        value={answers[fieldName]}
        onChange={value => onChange({ [fieldName]: value })}
        min={0}
        max={isDuration ? MAX_HOURS_IN_BED * 60 : MAX_WAKEUP_COUNT}
        step={isDuration ? DURATION_STEP_MINUTES : 1}
        formatValue={value =>
          isDuration ? formatMinutes(value) : formatNumber(value)
        }
      />,
    );
  }

  return (
    <>
      <RowGroup>
        {renderTimeRow('bedtime')}
        {renderStepperRow('latencyMin')}
        {renderStepperRow('wakeups')}
        {renderStepperRow('awakeMin')}
        {renderTimeRow('wakeTime')}
        {renderTimeRow('riseTime')}
      </RowGroup>
      {picker}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: 6 },
  invalidField: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedRow: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
