import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
  getDisplayCategory,
  type BloodPressure,
} from '../../domain/bloodPressure';
import {
  getScalePosition,
  SCALE_CATEGORIES,
} from '../../domain/bloodPressureScale';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Typography } from '../Typography';

const MARKER_SIZE = 22;

const THRESHOLD_LABELS = {
  elevated: formatBloodPressure(CATEGORY_THRESHOLDS.elevated),
  high: formatBloodPressure(CATEGORY_THRESHOLDS.high),
  veryHigh: formatBloodPressure(CATEGORY_THRESHOLDS.veryHigh),
};

export function CategoryScale({ sys, dia }: BloodPressure) {
  const { t } = useTranslation('bloodPressure');
  const { colors, tones } = useTheme();
  const category = getDisplayCategory(sys, dia);
  const isLow = category === 'low';
  const position = isLow ? 0 : getScalePosition(sys, dia);

  return (
    <View
      accessible
      role="img"
      aria-label={t('scaleLabel', {
        category: t(`category.${category}`),
        ...THRESHOLD_LABELS,
      })}
      style={styles.scale}
    >
      <View style={styles.track}>
        {SCALE_CATEGORIES.map(segment => (
          <View
            key={segment}
            style={[styles.segment, { backgroundColor: tones[segment].fill }]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: `${position * 100}%`,
              backgroundColor: colors.surface,
              borderColor: isLow ? colors.blue : colors.text,
            },
          ]}
        />
      </View>
      <View style={styles.labels}>
        {Object.values(THRESHOLD_LABELS).map(label => (
          <Typography
            key={label}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: MARKER_SIZE,
  },
  segment: { flex: 1, height: 10, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 5,
    borderRadius: radius.pill,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '25%', fontSize: 13, letterSpacing: -0.3 },
});
