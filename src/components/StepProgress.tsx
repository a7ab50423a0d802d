import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { getProgressAccessibilityProps } from './progress';

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View
      {...getProgressAccessibilityProps(
        t('stepProgress', { step, stepCount }),
        step / stepCount,
      )}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < step ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
