import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useSaveAction } from '../../hooks/useSaveAction';
import { signOut } from '../../redux/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';

interface SignOutSheetProps {
  visible: boolean;
  onClose(): void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const { pendingCount, rejectedKeys } = useAppSelector(selectSyncState);
  const { save: confirmSignOut, isSaving: isSigningOut } = useSaveAction(() =>
    dispatch(signOut()),
  );
  const unsyncedCount = pendingCount + rejectedKeys.length;
  const hasUnsyncedRecords = unsyncedCount > 0;

  return (
    <ConfirmSheet
      visible={visible}
      title={t('signOut.title')}
      message={hasUnsyncedRecords ? undefined : t('signOut.synced')}
      confirmLabel={t(
        hasUnsyncedRecords ? 'signOut.confirmUnsynced' : 'signOut.confirm',
      )}
      cancelLabel={t('signOut.cancel')}
      destructive={hasUnsyncedRecords}
      loading={isSigningOut}
      onConfirm={() => confirmSignOut()}
      onCancel={onClose}
    >
      {hasUnsyncedRecords && (
        <Notice
          kind="warning"
          message={t('signOut.unsynced', { count: unsyncedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
