import { useTranslation } from 'react-i18next';
import { ProfileTextScreen } from './ProfileTextScreen';

export function PatientNameScreen() {
  const { t } = useTranslation('profile');
  return (
    <ProfileTextScreen
      fieldName="patientName"
      title={t('patientName.title')}
      label={t('patientName.label')}
      hint={t('patientName.hint')}
      autoComplete="name"
    />
  );
}
