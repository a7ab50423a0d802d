import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppDispatch } from '../../redux/hooks';
import { requestStepsPermission } from '../../redux/steps/stepsThunks';
import { useHealthStore } from './useHealthStore';

interface StepsRequestSheetProps {
  visible: boolean;
  onClose(): void;
}

export function StepsRequestSheet({
  visible,
  onClose,
}: StepsRequestSheetProps) {
  const { t } = useTranslation('steps');
  const dispatch = useAppDispatch();
  const { store, handleError } = useHealthStore();
  const [isRequesting, setIsRequesting] = useState(false);

  // The sheet closes afterwards: iOS cannot present its dialog during a dismissal.
  async function requestPermission() {
    setIsRequesting(true);
    try {
      await dispatch(requestStepsPermission());
      onClose();
    } catch (error) {
      handleError(error);
    } finally {
      setIsRequesting(false);
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('request.title')}
      message={t('request.message', { store })}
      confirmLabel={t('request.confirm')}
      cancelLabel={t('request.cancel')}
      loading={isRequesting}
      onConfirm={requestPermission}
      onCancel={onClose}
    >
      <RowGroup>
        <ListRow icon="walk" tone="accent" title={t('request.onlySteps')} />
        <ListRow
          icon="cloud-check-outline"
          tone="blue"
          title={t('request.backup')}
        />
        <ListRow
          icon="tune-variant"
          tone="indigo"
          title={t('request.optional')}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
