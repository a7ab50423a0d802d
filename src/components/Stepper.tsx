import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface StepperProps {
  /** Names the buttons for screen readers; it is not drawn. */
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps) {
  const { t } = useTranslation('common');

  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Typography variant="label" align="center" style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        icon="plus"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1, minWidth: 56, paddingHorizontal: spacing.xs },
});
