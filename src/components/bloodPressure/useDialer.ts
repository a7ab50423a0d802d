import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { displayToast } from '../toast';

/** Returns a function that opens the dialer, or shows the number if the device has none. */
export function useDialer(): (number: string) => void {
  const { t } = useTranslation('bloodPressure');
  return number => {
    Linking.openURL(`tel:${number}`).catch(() =>
      displayToast({
        kind: 'error',
        message: t('emergency.callFailed', { number }),
      }),
    );
  };
}
