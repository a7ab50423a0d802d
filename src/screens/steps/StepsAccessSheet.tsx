import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Typography } from '../../components/Typography';
import type { StepsStatus } from '../../redux/steps/stepsSelectors';
import { StepsRequestSheet } from './StepsRequestSheet';
import { useHealthStore } from './useHealthStore';

interface StepsAccessSheetProps {
  status: StepsStatus;
  onClose(): void;
}

/** Visible while it is mounted. */
export function StepsAccessSheet({ status, onClose }: StepsAccessSheetProps) {
  const { t } = useTranslation('steps');
  const { store, directions, openSettings } = useHealthStore();
  if (status === 'unknown') {
    return <StepsRequestSheet visible onClose={onClose} />;
  }

  const hasSettings = status !== 'unavailable';
  return (
    <BottomSheet
      visible
      title={t('title')}
      onClose={onClose}
      footer={
        hasSettings && (
          <ActionButton
            label={t('details.open', { store })}
            onPress={() => {
              onClose();
              openSettings();
            }}
          />
        )
      }
    >
      <Typography>{t(`details.${status}`, { store })}</Typography>
      {hasSettings && <Typography color="textMuted">{directions}</Typography>}
    </BottomSheet>
  );
}
