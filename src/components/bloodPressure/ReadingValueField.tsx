import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReadingField } from '../../domain/readingDraft';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface ReadingValueFieldProps {
  field: ReadingField;
  digits: string;
  isFocused: boolean;
  isValueSelected: boolean;
  isInvalid: boolean;
  /** Puts the label above the value, so three fields fit in one row. */
  isCompact: boolean;
  onPress(): void;
}

export function ReadingValueField({
  field,
  digits,
  isFocused,
  isValueSelected,
  isInvalid,
  isCompact,
  onPress,
}: ReadingValueFieldProps) {
  const { t } = useTranslation('bloodPressure');
  const { colors } = useTheme();
  const label = t(`field.${field}`);
  const hint = t(`fieldHint.${field}`);
  const isHighlighted = isFocused || isInvalid;
  const highlightColor = isInvalid ? colors.veryHigh : colors.accent;
  const hasSelection = isFocused && isValueSelected;

  return (
    <Touchable
      aria-label={`${label}, ${digits || t('entry.emptyValue')}`}
      aria-selected={isFocused}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.field,
        isCompact ? styles.compactField : styles.fullField,
        { backgroundColor: colors.surface, borderColor: colors.border },
        // An inset shadow thickens the border without moving the content.
        isHighlighted && {
          borderColor: highlightColor,
          boxShadow: `inset 0 0 0 1px ${highlightColor}`,
        },
      ]}
    >
      {isCompact ? (
        <Typography variant="captionStrong" maxFontSizeMultiplier={1}>
          {label}
        </Typography>
      ) : (
        <View style={styles.labels}>
          <Typography variant="label">{label}</Typography>

          <Typography variant="caption" color="textMuted">
            {hint}
          </Typography>
        </View>
      )}
      <View
        style={[
          styles.value,
          hasSelection && { backgroundColor: colors.accentTint },
        ]}
      >
        <Typography
          variant={isCompact ? 'display' : 'numeral'}
          color={digits ? 'text' : 'inputBorder'}
        >
          {digits || (isFocused ? '' : '–')}
        </Typography>
        {isFocused && !hasSelection && (
          <View style={[styles.caret, { backgroundColor: colors.accent }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', borderWidth: 1, borderRadius: radius.card },
  fullField: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 72,
    paddingLeft: 18,
    paddingRight: 14,
    paddingVertical: spacing.sm,
  },
  compactField: { flex: 1, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.sm,
  },
  caret: { alignSelf: 'stretch', width: 3, borderRadius: radius.pill },
});
