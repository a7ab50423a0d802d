import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { UnwellSheet } from '../../components/bloodPressure/UnwellSheet';

export function EmergencyActions() {
  const { t } = useTranslation('status');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CallButton contact="emergency" />
      <ActionButton
        compact
        variant="secondary"
        label={t('emergencySymptoms')}
        onPress={() => setIsSheetVisible(true)}
      />
      <UnwellSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
