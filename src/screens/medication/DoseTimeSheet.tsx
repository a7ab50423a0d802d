import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { PickerField } from '../../components/PickerField';
import { Stepper } from '../../components/Stepper';
import {
  DOSE_QUANTITY_STEP,
  MAX_DOSE_QUANTITY,
} from '../../domain/medicationInput';
import type { DoseTime } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';

interface DoseTimeSheetProps {
  doseTime: DoseTime;
  onChange(doseTime: DoseTime): void;
  onClose(): void;
}

export function DoseTimeSheet({
  doseTime,
  onChange,
  onClose,
}: DoseTimeSheetProps) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();

  return (
    <BottomSheet
      visible
      title={t('times.sheetTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('times.done')} onPress={onClose} />}
    >
      <PickerField
        label={t('times.time')}
        mode="time"
        value={doseTime.time}
        onChange={time => onChange({ ...doseTime, time })}
      />
      <FormField label={t('times.quantity')} hint={t('times.quantityHint')}>
        <Stepper
          label={t('times.quantity')}
          value={doseTime.quantity ?? 0}
          min={0}
          max={MAX_DOSE_QUANTITY}
          step={DOSE_QUANTITY_STEP}
          formatValue={quantity =>
            quantity === 0
              ? t('times.noQuantity')
              : formatter.formatQuantity(quantity)
          }
          onChange={quantity =>
            onChange({
              ...doseTime,
              quantity: quantity === 0 ? null : quantity,
            })
          }
        />
      </FormField>
    </BottomSheet>
  );
}
