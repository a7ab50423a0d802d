import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function DrivingNotice() {
  const { t } = useTranslation('sleepTherapy');
  return (
    <Notice
      kind="warning"
      icon="car-outline"
      title={t('driving.title')}
      message={t('driving.message')}
    />
  );
}
