import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GLUCOSE_CONTEXTS } from '../../domain/glucose';
import type { GlucoseContext } from '../../domain/records';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

interface ContextSelectorProps {
  value: GlucoseContext;
  onChange(context: GlucoseContext): void;
}

export function ContextSelector({ value, onChange }: ContextSelectorProps) {
  const { t } = useTranslation('glucose');
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('entry.context')}
      style={[styles.group, !isNarrow && styles.grid]}
    >
      {GLUCOSE_CONTEXTS.map(context => (
        <Chip
          key={context}
          role="radio"
          label={t(`context.${context}`)}
          selected={context === value}
          onPress={() => onChange(context)}
          style={!isNarrow && styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
});
