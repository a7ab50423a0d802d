import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { displayToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { addPack } from '../../redux/medication/medicationThunks';
import {
  selectIsStockLow,
  selectStockQuantity,
} from '../../redux/medication/stockSelectors';
import { spacing } from '../../theme/metrics';
import { NewPackSheet } from './NewPackSheet';
import { useStockText } from './useStockText';

const MIN_STATUS_WIDTH = 130;

export function StockSummary({ medication }: { medication: Medication }) {
  const { t } = useTranslation('medication');
  const { fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const describeStock = useStockText();
  const quantity = useAppSelector(
    state => selectStockQuantity(state, medication.id) ?? 0,
  );
  const isLow = useAppSelector(state => selectIsStockLow(state, medication.id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { save } = useSaveAction((packSize: number) =>
    dispatch(addPack(medication.id, packSize)),
  );
  const schedule = getCurrentSchedule(medication);

  async function savePack(packSize: number) {
    if (await save(packSize)) {
      setIsSheetVisible(false);
      displayToast({ kind: 'success', message: t('pack.done') });
    }
  }

  return (
    <View style={styles.row}>
      <View
        style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}
      >
        {isLow && (
          <Badge
            tone="elevated"
            icon="alert-outline"
            label={t(quantity === 0 ? 'stock.empty' : 'stock.low')}
          />
        )}
        <Typography variant="caption" color="textMuted">
          {describeStock(quantity, schedule)}
        </Typography>
      </View>
      <ActionButton
        compact
        variant="secondary"
        icon="plus"
        label={t('pack.title')}
        aria-label={t('pack.actionFor', { name: schedule.name })}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <NewPackSheet
          stockQuantity={quantity}
          onSubmit={savePack}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  button: { maxWidth: '100%' },
});
