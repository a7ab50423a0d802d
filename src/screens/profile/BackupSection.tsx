import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { toLocalDateTime } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTimeZone, selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { PendingEntries } from './PendingEntries';
import { RejectedEntries } from './RejectedEntries';
import { useBackupStatus } from './useBackupStatus';

export function BackupSection() {
  const { t } = useTranslation('profile');
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const { hasLastSyncFailed, isOnline, lastSyncedAt } =
    useAppSelector(selectSyncState);
  const { label, icon, tone } = useBackupStatus();

  function formatLastSync(): string {
    if (lastSyncedAt === null) {
      return t('account.neverSynced');
    }
    const { date, time } = toLocalDateTime(new Date(lastSyncedAt), timeZone);
    return t('account.lastSynced', {
      date: formatRelativeDate(date, today),
      time,
    });
  }

  return (
    <>
      <SectionHeading title={t('account.backup')} />
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title={label}
          subtitle={
            isOnline && hasLastSyncFailed
              ? `${formatLastSync()}\n${t('account.retryPending')}`
              : formatLastSync()
          }
        />
      </RowGroup>
      {!isOnline && (
        <Notice icon="cloud-off-outline" message={t('account.offline')} />
      )}
      <RejectedEntries />
      <PendingEntries />
    </>
  );
}
