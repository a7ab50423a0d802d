import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { displayToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectUser } from '../../redux/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { requestSync } from '../../redux/sync/syncThunks';
import type { RootState } from '../../redux/types';
import { BackupSection } from './BackupSection';

export function AccountDetailsScreen({
  navigation,
}: ScreenProps<'AccountDetails'>) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const user = useAppSelector(selectUser);
  const patientName = useAppSelector(selectProfile)?.patientName;
  const { isSyncing } = useAppSelector(selectSyncState);
  if (!user) {
    return null;
  }

  async function syncRecords() {
    await dispatch(requestSync());
    displayToast(
      selectSyncState(store.getState()).hasLastSyncFailed
        ? { kind: 'error', message: t('account.syncDeferred') }
        : { kind: 'success', message: t('account.syncSucceeded') },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        <ActionButton
          icon="sync"
          label={t('account.syncNow')}
          loading={isSyncing}
          onPress={syncRecords}
        />
      }
    >
      <SectionHeading title={t('account.personalData')} />
      <RowGroup>
        <ListRow
          icon="account-outline"
          tone="accent"
          title={patientName || t('patientName.notSet')}
          subtitle={t('patientName.title')}
          onPress={() => navigation.navigate('PatientName')}
        />
        <ListRow
          icon="email-outline"
          tone="indigo"
          title={user.email}
          subtitle={t('account.email')}
        />
        <ListRow
          icon="cake-variant-outline"
          tone="rose"
          title={formatDate(user.dateOfBirth, 'long')}
          subtitle={t('account.dateOfBirth')}
        />
      </RowGroup>
      <Typography variant="caption" color="textMuted">
        {t('account.insuranceNumberNote')}
      </Typography>
      <BackupSection />
    </Screen>
  );
}
