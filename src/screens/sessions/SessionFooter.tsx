import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { UnwellSheet } from '../../components/bloodPressure/UnwellSheet';
import type { VeryHighAlert } from '../../domain/measurementSessionAdvice';

export function SessionFooter({ alert }: { alert: VeryHighAlert | undefined }) {
  const { t } = useTranslation(['sessions', 'bloodPressure']);
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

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
  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('bloodPressure:unwell.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <UnwellSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
