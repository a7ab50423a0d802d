import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { TextField } from '../../components/TextField';
import { stockQuantityTextSchema } from '../../domain/medicationInput';
import { useFormatter } from '../../hooks/useFormatter';
import { useErrorText } from './useErrorText';

const stockFormSchema = z.object({ quantity: stockQuantityTextSchema });

interface StockSheetProps {
  quantity: number | null;
  onSubmit(quantity: number | null): void;
  onClose(): void;
}

export function StockSheet({ quantity, onSubmit, onClose }: StockSheetProps) {
  const { t } = useTranslation('medication');
  const { formatNumber } = useFormatter();
  const getErrorText = useErrorText();

  // The schema accepts no thousands separator.
  const formatInput = (value: number) =>
    Number.isInteger(value) || value >= 1000
      ? String(value)
      : formatNumber(value, 1);

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(stockFormSchema),
    defaultValues: { quantity: quantity === null ? '' : formatInput(quantity) },
  });
  const { field, fieldState } = useController({ control, name: 'quantity' });
  const submitForm = handleSubmit(values => onSubmit(values.quantity));

  return (
    <BottomSheet
      visible
      title={t('stock.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label={t('stock.turnOn')}
            onPress={() => submitForm()}
          />
          {quantity !== null && (
            <ActionButton
              variant="text"
              label={t('stock.turnOff')}
              onPress={() => onSubmit(null)}
            />
          )}
        </>
      }
    >
      <TextField
        ref={field.ref}
        label={t('stock.quantity')}
        hint={t('stock.explanation')}
        inputMode="decimal"
        selectTextOnFocus
        value={field.value}
        error={getErrorText(fieldState.error)}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
