import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { DoseTime } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { radius, size, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface DoseTimeChipProps {
  doseTime: DoseTime;
  onPress(): void;
  onRemove(): void;
}

export function DoseTimeChip({
  doseTime: { time, quantity },
  onPress,
  onRemove,
}: DoseTimeChipProps) {
  const { t } = useTranslation('medication');
  const { colors } = useTheme();
  const formatter = useFormatter();
  const quantityText =
    quantity === null ? null : formatter.formatQuantity(quantity);

  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Touchable
        aria-label={
          quantityText
            ? t('times.changeWithQuantity', { time, quantity: quantityText })
            : t('times.change', { time })
        }
        onPress={onPress}
        style={styles.label}
      >
        <Typography variant="label">{time}</Typography>
        {quantityText && (
          <Typography color="textMuted">· {quantityText}</Typography>
        )}
      </Touchable>
      <Touchable
        aria-label={t('times.remove', { time })}
        onPress={onRemove}
        hitSlop={{ right: spacing.sm }}
        style={styles.remove}
      >
        <Icon name="close" size={18} color="textMuted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.minTouchTarget,
    paddingLeft: spacing.lg,
  },
  remove: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.minTouchTarget - spacing.sm,
  },
});
