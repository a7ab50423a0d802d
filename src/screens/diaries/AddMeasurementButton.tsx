import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';

export function AddMeasurementButton() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        variant="primary"
        icon="plus"
        label={t('bloodPressure.add')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<'Measurement' | 'EarlierReading'>
        visible={isSheetVisible}
        title={t('bloodPressure.add')}
        options={[
          {
            value: 'Measurement',
            label: t('bloodPressure.measureNow'),
            icon: 'heart-pulse',
            tone: 'rose',
          },
          {
            value: 'EarlierReading',
            label: t('bloodPressure.addEarlier'),
            icon: 'history',
            tone: 'blue',
          },
        ]}
        onSelect={routeName => navigation.navigate(routeName)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
