import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';

/** The name, texts and settings action of this platform's health store. */
export function useHealthStore() {
  const { t } = useTranslation('steps');
  const { stepsSource } = useServices();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const store = t(`${platform}.store`);
  const handleError = useErrorToast(t('failed', { store }));
  return {
    store,
    directions: t(`${platform}.directions`),
    handleError,
    openSettings: () => stepsSource.openSettings().catch(handleError),
  };
}
