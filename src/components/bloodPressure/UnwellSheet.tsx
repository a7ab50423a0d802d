import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Typography } from '../Typography';
import { CallButton } from './CallButton';
import { EmergencySymptoms } from './EmergencySymptoms';

interface UnwellSheetProps {
  visible: boolean;
  onClose(): void;
}

export function UnwellSheet({ visible, onClose }: UnwellSheetProps) {
  const { t } = useTranslation('bloodPressure');
  return (
    <BottomSheet
      visible={visible}
      title={t('unwell.title')}
      onClose={onClose}
      footer={
        <>
          <CallButton contact="emergency" />
          <CallButton contact="doctor" />
        </>
      }
    >
      <EmergencySymptoms />
      <Typography color="textMuted">{t('unwell.otherwise')}</Typography>
    </BottomSheet>
  );
}
