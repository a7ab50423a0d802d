import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { GLUCOSE_CONTEXTS } from '../../domain/glucose';
import type { GlucoseContext } from '../../domain/records';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

/** Below this window height, the chips leave no sign of the rows behind the keypad. */
const MIN_CHIPS_HEIGHT = 600;

interface ContextSelectorProps {
  value: GlucoseContext;
  onChange(context: GlucoseContext): void;
}

function ContextRow({ value, onChange }: ContextSelectorProps) {
  const { t } = useTranslation('glucose');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const valueText = t(`context.${value}`);
  return (
    <>
      <RowGroup>
        <ListRow
          title={valueText}
          trailingIcon="chevron-down"
          aria-label={`${t('entry.context')}: ${valueText}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OptionSheet
        visible={isSheetVisible}
        title={t('entry.context')}
        options={GLUCOSE_CONTEXTS.map(context => ({
          value: context,
          label: t(`context.${context}`),
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function ContextChips({ value, onChange }: ContextSelectorProps) {
  const { t } = useTranslation('glucose');
  return (
    <View role="radiogroup" aria-label={t('entry.context')} style={styles.grid}>
      {GLUCOSE_CONTEXTS.map(context => (
        <Chip
          key={context}
          role="radio"
          label={t(`context.${context}`)}
          selected={context === value}
          onPress={() => onChange(context)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

export function ContextSelector(props: ContextSelectorProps) {
  const { height } = useWindowDimensions();
  // At large text, the keypad could hide the selected chip.
  const isRow = useIsNarrowLayout() || height < MIN_CHIPS_HEIGHT;
  return isRow ? <ContextRow {...props} /> : <ContextChips {...props} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
