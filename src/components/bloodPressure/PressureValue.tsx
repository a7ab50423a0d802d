import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatBloodPressure,
  type BloodPressure,
} from '../../domain/bloodPressure';
import { spacing } from '../../theme/metrics';
import { Typography } from '../Typography';

interface PressureValueProps extends BloodPressure {
  /** Applies when large text wraps the unit to its own line. */
  align?: 'left' | 'center';
}

/** The large value of a result card, with its unit. */
export function PressureValue({
  sys,
  dia,
  align = 'center',
}: PressureValueProps) {
  const { t } = useTranslation('bloodPressure');
  return (
    <View
      accessible
      aria-label={t('spokenValue', { sys, dia })}
      style={[styles.row, align === 'center' && styles.centered]}
    >
      <Typography variant="displayLarge">
        {formatBloodPressure({ sys, dia })}
      </Typography>
      <Typography color="textMuted">{t('unit')}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  centered: { justifyContent: 'center' },
});
