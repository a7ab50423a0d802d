import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import type { VeryHighAlert } from '../../domain/measurementSessionAdvice';

/** The next step after a very high reading. */
export function VeryHighButton({ status }: Pick<VeryHighAlert, 'status'>) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  return status === 'confirmed' ? (
    <CallButton contact="doctor" />
  ) : (
    <ActionButton
      label={t('alert.repeat')}
      onPress={() => navigation.navigate('Measurement')}
    />
  );
}
