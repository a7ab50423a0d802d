import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { getOtherUnit } from '../../domain/glucose';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useGlucoseText } from './useGlucoseText';

// The field must fit above the keypad on a small phone.
const MAX_FONT_SCALE = 1.2;

interface GlucoseValueFieldProps {
  text: string;
  /** Null while `text` is empty or out of range. */
  valueMmol: number | null;
  /** True while the next key replaces `text`. */
  isSelected: boolean;
  error?: string;
}

export function GlucoseValueField({
  text,
  valueMmol,
  isSelected,
  error,
}: GlucoseValueFieldProps) {
  const { t } = useTranslation('glucose');
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { unit, formatInput, formatQuantity } = useGlucoseText();
  const unitLabel = t(`unit.${unit}`);
  const hint =
    valueMmol === null
      ? t('entry.hint')
      : formatQuantity(valueMmol, getOtherUnit(unit));

  return (
    <View
      style={[
        styles.field,
        isCompact && styles.compactField,
        {
          backgroundColor: colors.surface,
          borderColor: error ? colors.veryHigh : colors.accent,
        },
      ]}
    >
      <View
        accessible
        aria-live="polite"
        aria-label={t('entry.value', {
          value: text
            ? `${formatInput(text)} ${unitLabel}`
            : t('entry.emptyValue'),
        })}
        style={styles.row}
      >
        <View
          style={[
            styles.value,
            isSelected && { backgroundColor: colors.accentTint },
          ]}
        >
          <Typography variant={isCompact ? 'numeral' : 'displayLarge'}>
            {formatInput(text) || ' '}
          </Typography>
          {!isSelected && (
            <View style={[styles.caret, { backgroundColor: colors.accent }]} />
          )}
        </View>
        <Typography
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.unit}
        >
          {unitLabel}
        </Typography>
      </View>
      <Typography
        role={error ? 'alert' : undefined}
        variant={error ? 'captionMedium' : 'caption'}
        color={error ? 'veryHigh' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {error ?? hint}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  compactField: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  value: { flexDirection: 'row', gap: 2, borderRadius: spacing.sm },
  caret: { width: 3, borderRadius: radius.pill },
  unit: { paddingBottom: spacing.xs },
});
