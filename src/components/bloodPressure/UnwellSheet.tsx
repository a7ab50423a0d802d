import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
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
  const isNarrow = useIsNarrowLayout();
  // At large text, a second pinned button would crowd out the symptoms.
  const doctorButton = <CallButton contact="doctor" />;
  return (
    <BottomSheet
      visible={visible}
      title={t('unwell.title')}
      onClose={onClose}
      footer={
        <>
          <CallButton contact="emergency" />
          {!isNarrow && doctorButton}
        </>
      }
    >
      <EmergencySymptoms />
      <Typography color="textMuted">{t('unwell.otherwise')}</Typography>
      {isNarrow && doctorButton}
    </BottomSheet>
  );
}
