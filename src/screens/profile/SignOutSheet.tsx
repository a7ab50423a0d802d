import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useSaveAction } from '../../hooks/useSaveAction';
import { signOut } from '../../redux/account/accountThunks';
import { selectFeedbackQueue } from '../../redux/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';

interface SignOutSheetProps {
  visible: boolean;
  onClose(): void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const sync = useAppSelector(selectSyncState);
  const { save: confirmSignOut, isSaving: isSigningOut } = useSaveAction(() =>
    dispatch(signOut()),
  );
  const hasUnsyncedRecords = sync.pendingCount + sync.rejectedKeys.length > 0;
  const diaryEntryCount =
    sync.pendingDiaryEntryCount + sync.rejectedDiaryEntryCount;
  const unsentFeedbackCount = useAppSelector(selectFeedbackQueue).length;
  const hasUnsentData = hasUnsyncedRecords || unsentFeedbackCount > 0;

  return (
    <ConfirmSheet
      visible={visible}
      title={t('signOut.title')}
      message={hasUnsyncedRecords ? undefined : t('signOut.synced')}
      confirmLabel={t(
        hasUnsentData ? 'signOut.confirmUnsynced' : 'signOut.confirm',
      )}
      cancelLabel={t('signOut.cancel')}
      destructive={hasUnsentData}
      loading={isSigningOut}
      onConfirm={() => confirmSignOut()}
      onCancel={onClose}
    >
      {hasUnsyncedRecords && (
        <Notice
          kind="warning"
          message={
            diaryEntryCount > 0
              ? t('signOut.unsynced', { count: diaryEntryCount })
              : t('signOut.unsyncedChanges')
          }
        />
      )}
      {unsentFeedbackCount > 0 && (
        <Notice
          kind="warning"
          message={t('signOut.unsentFeedback', { count: unsentFeedbackCount })}
        />
      )}
    </ConfirmSheet>
  );
}
