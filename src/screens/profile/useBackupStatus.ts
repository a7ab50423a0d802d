import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import type { Tone } from '../../theme/colors';

interface BackupStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function useBackupStatus(): BackupStatus {
  const { t } = useTranslation('profile');
  const { isSyncing, pendingCount, pendingDiaryEntryCount, rejectedKeys } =
    useAppSelector(selectSyncState);

  if (rejectedKeys.length > 0) {
    return {
      label: t('backup.rejected', { count: rejectedKeys.length }),
      icon: 'cloud-alert-outline',
      tone: 'elevated',
    };
  }
  if (pendingCount > 0) {
    const pendingLabel =
      pendingDiaryEntryCount > 0
        ? t('backup.pending', { count: pendingDiaryEntryCount })
        : t('backup.pendingChanges');
    return {
      label: isSyncing ? t('backup.syncing') : pendingLabel,
      icon: 'cloud-upload-outline',
      tone: 'blue',
    };
  }
  return {
    label: t('backup.synced'),
    icon: 'cloud-check-outline',
    tone: 'accent',
  };
}
