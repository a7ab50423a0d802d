import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { MedicationInput } from '../../domain/medicationInput';
import { calculateStockDays } from '../../domain/medicationStock';
import { useFormatter } from '../../hooks/useFormatter';
import { formatQuantity } from './medicationText';
import { StockSheet } from './StockSheet';

export function StockField({ control }: { control: Control<MedicationInput> }) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  const { field } = useController({ control, name: 'stockQuantity' });
  const [times, weekdays] = useWatch({ control, name: ['times', 'weekdays'] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeStock(quantity: number): string {
    const stock = t('stock.left', {
      count: quantity,
      quantity: formatQuantity(formatter, quantity),
    });
    const dayCount = calculateStockDays(quantity, { times, weekdays });
    return dayCount ? t('stock.days', { stock, count: dayCount }) : stock;
  }

  function changeQuantity(quantity: number | null) {
    field.onChange(quantity);
    setIsSheetVisible(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="package-variant-closed"
          tone="indigo"
          title={t('stock.title')}
          subtitle={
            field.value === null ? t('stock.off') : describeStock(field.value)
          }
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      {isSheetVisible && (
        <StockSheet
          quantity={field.value}
          onSubmit={changeQuantity}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
