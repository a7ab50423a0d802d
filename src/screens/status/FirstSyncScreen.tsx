import { useTranslation } from 'react-i18next';
import { Logo } from '../../assets/illustrations/Logo';
import { OfflineIllustration } from '../../assets/illustrations/OfflineIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSaveAction } from '../../hooks/useSaveAction';
import { signOut } from '../../redux/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { requestSync } from '../../redux/sync/syncThunks';

/** Shown after a sign-in until the content is cached and the first pull has ended. */
export function FirstSyncScreen() {
  const { t } = useTranslation('status');
  const dispatch = useAppDispatch();
  const { hasLastSyncFailed, pendingCount, receivedCount } =
    useAppSelector(selectSyncState);
  const { save: leaveAccount } = useSaveAction(() => dispatch(signOut()));

  return (
    <Screen>
      {hasLastSyncFailed ? (
        <EmptyState
          illustration={<OfflineIllustration />}
          title={t('firstSync.failedTitle')}
          message={t('firstSync.failedMessage')}
          action={{ label: t('retry'), onPress: () => dispatch(requestSync()) }}
          secondaryAction={
            pendingCount === 0
              ? { label: t('firstSync.signOut'), onPress: () => leaveAccount() }
              : undefined
          }
        />
      ) : (
        <EmptyState
          illustration={<Logo size={96} />}
          title={t('firstSync.title')}
          message={
            receivedCount > 0
              ? t('firstSync.progress', { count: receivedCount })
              : t('firstSync.message')
          }
        />
      )}
    </Screen>
  );
}
