import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatBloodPressure,
  type BloodPressure,
} from '../../domain/bloodPressure';
import { spacing } from '../../theme/metrics';
import { Typography } from '../Typography';

/** The large value of a result card, with its unit. */
export function PressureValue({ sys, dia }: BloodPressure) {
  const { t } = useTranslation('bloodPressure');
  return (
    <View
      accessible
      aria-label={t('spokenValue', { sys, dia })}
      style={styles.row}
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
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
