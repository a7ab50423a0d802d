import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { OfflineIllustration } from '../../assets/illustrations/OfflineIllustration';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { requestSync } from '../../redux/sync/syncThunks';

export function NoContentState() {
  const { t } = useTranslation(['learn', 'common']);
  const dispatch = useAppDispatch();
  const { isOnline, isSyncing } = useAppSelector(selectSyncState);
  return (
    <EmptyState
      illustration={
        isOnline ? <EmptyDiaryIllustration /> : <OfflineIllustration />
      }
      title={t('empty.title')}
      message={t(isOnline ? 'empty.online' : 'empty.offline')}
      action={{
        label: t(isSyncing ? 'common:loading' : 'common:retry'),
        onPress: () => dispatch(requestSync()),
      }}
    />
  );
}
