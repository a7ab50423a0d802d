import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatBloodPressure,
  type SessionAverage,
} from '../../domain/bloodPressure';
import { spacing } from '../../theme/metrics';
import { Typography } from '../Typography';
import { CategoryBadge } from './CategoryBadge';

interface BloodPressureSummaryProps {
  title: string;
  average: SessionAverage;
  detail: string;
}

export function BloodPressureSummary({
  title,
  average: { avgSys: sys, avgDia: dia },
  detail,
}: BloodPressureSummaryProps) {
  const { t } = useTranslation('bloodPressure');
  return (
    <View style={styles.summary}>
      <Typography variant="caption" color="textMuted">
        {title}
      </Typography>
      <View style={styles.row}>
        <View style={styles.value}>
          <Typography
            variant="display"
            aria-label={t('spokenValue', { sys, dia })}
          >
            {formatBloodPressure({ sys, dia })}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {t('unit')}
          </Typography>
        </View>
        <CategoryBadge sys={sys} dia={dia} />
      </View>
      <Typography variant="caption" color="textMuted">
        {detail}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
