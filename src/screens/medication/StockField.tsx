import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { MedicationInput } from '../../domain/medicationInput';
import { NewPackSheet } from './NewPackSheet';
import { StockSheet } from './StockSheet';
import { useStockText } from './useStockText';

export function StockField({ control }: { control: Control<MedicationInput> }) {
  const { t } = useTranslation('medication');
  const describeStock = useStockText();
  const { field } = useController({ control, name: 'stockQuantity' });
  const [times, weekdays] = useWatch({ control, name: ['times', 'weekdays'] });
  const [openSheet, setOpenSheet] = useState<'count' | 'pack' | null>(null);
  const stockQuantity = field.value;

  function changeQuantity(quantity: number | null) {
    field.onChange(quantity);
    setOpenSheet(null);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="package-variant-closed"
          tone="indigo"
          title={t('stock.title')}
          subtitle={
            stockQuantity === null
              ? t('stock.off')
              : describeStock(stockQuantity, { times, weekdays })
          }
          onPress={() => setOpenSheet('count')}
        />
        {stockQuantity !== null && (
          <ListRow
            icon="plus"
            title={t('pack.action')}
            onPress={() => setOpenSheet('pack')}
          />
        )}
      </RowGroup>
      {openSheet === 'pack' && stockQuantity !== null && (
        <NewPackSheet
          stockQuantity={stockQuantity}
          onSubmit={packSize => changeQuantity(stockQuantity + packSize)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'count' && (
        <StockSheet
          quantity={stockQuantity}
          onSubmit={changeQuantity}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
