import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { displayToast } from '../../components/toast';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { deleteMedication } from '../../redux/medication/medicationThunks';
import { useStopAction } from './useStopAction';

interface DeleteMedicationButtonProps {
  medication: Medication;
  canStop: boolean;
  onDeletingChange(isDeleting: boolean): void;
  onDeleted(): void;
  onStopped(): void;
}

export function DeleteMedicationButton({
  medication,
  canStop,
  onDeletingChange,
  onDeleted,
  onStopped,
}: DeleteMedicationButtonProps) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { save } = useSaveAction(() =>
    dispatch(deleteMedication(medication.id)),
  );
  const stopMedication = useStopAction(medication, onStopped);
  const { name } = getCurrentSchedule(medication);

  async function confirmDeletion() {
    setIsSheetVisible(false);
    onDeletingChange(true);
    if (await save()) {
      displayToast({ kind: 'success', message: t('delete.done', { name }) });
      onDeleted();
    } else {
      onDeletingChange(false);
    }
  }

  function stopInstead() {
    setIsSheetVisible(false);
    return stopMedication();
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
      >
        {canStop && (
          <ActionButton
            variant="secondary"
            icon="pause-circle-outline"
            label={t('delete.stopInstead')}
            onPress={stopInstead}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
