import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { UnwellButton } from '../../components/bloodPressure/UnwellButton';

export function EmergencyActions() {
  const { t } = useTranslation('status');
  return (
    <>
      <CallButton contact="emergency" />
      <UnwellButton compact label={t('emergencySymptoms')} />
    </>
  );
}
