import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';

interface AddMeasurementSheetProps {
  visible: boolean;
  onClose(): void;
}

export function AddMeasurementSheet({
  visible,
  onClose,
}: AddMeasurementSheetProps) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();

  return (
    <OptionSheet<'Measurement' | 'EarlierReading'>
      visible={visible}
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
      onClose={onClose}
    />
  );
}
