import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { UnwellButton } from '../../components/bloodPressure/UnwellButton';
import type { VeryHighAlert } from '../../domain/measurementSessionAdvice';

export function SessionFooter({ alert }: { alert: VeryHighAlert | undefined }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();

  if (alert) {
    return (
      <>
        <CallButton contact="emergency" />
        {alert.status === 'confirmed' ? (
          <CallButton contact="doctor" />
        ) : (
          <ActionButton
            label={t('alert.repeat')}
            onPress={() => navigation.navigate('Measurement')}
          />
        )}
      </>
    );
  }
  return <UnwellButton />;
}
