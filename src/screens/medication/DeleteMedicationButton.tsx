import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { displayToast } from '../../components/toast';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { deleteMedication } from '../../redux/medication/medicationThunks';

interface DeleteMedicationButtonProps {
  medication: Medication;
  onDeleted(): void;
}

export function DeleteMedicationButton({
  medication,
  onDeleted,
}: DeleteMedicationButtonProps) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { save } = useSaveAction(() =>
    dispatch(deleteMedication(medication.id)),
  );
  const { name } = getCurrentSchedule(medication);

  async function confirmDeletion() {
    setIsSheetVisible(false);
    if (await save()) {
      displayToast({ kind: 'success', message: t('delete.done', { name }) });
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('delete.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        destructive
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        cancelLabel={t('delete.cancel')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
