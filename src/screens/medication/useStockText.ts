import { useTranslation } from 'react-i18next';
import { calculateStockDays } from '../../domain/medicationStock';
import type { MedicationSchedule } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns a function that describes a stock, such as "46 tablets left, about 23 days". */
export function useStockText() {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  return (
    quantity: number,
    schedule: Pick<MedicationSchedule, 'times' | 'weekdays'>,
  ): string => {
    const stock = t('stock.left', {
      count: quantity,
      quantity: formatter.formatQuantity(quantity),
    });
    const dayCount = calculateStockDays(quantity, schedule);
    return dayCount ? t('stock.days', { stock, count: dayCount }) : stock;
  };
}
