import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useStopAction } from './useStopAction';

interface StopMedicationButtonProps {
  medication: Medication;
  onStopped(): void;
}

export function StopMedicationButton({
  medication,
  onStopped,
}: StopMedicationButtonProps) {
  const { t } = useTranslation('medication');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stopMedication = useStopAction(medication, onStopped);

  function confirmStop() {
    setIsSheetVisible(false);
    return stopMedication();
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="pause-circle-outline"
        label={t('stop.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('stop.title', { name: getCurrentSchedule(medication).name })}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        onConfirm={confirmStop}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
