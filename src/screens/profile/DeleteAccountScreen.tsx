import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/routeParams';
import { deleteAccount } from '../../redux/account/accountThunks';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { AccountErrorNotice } from '../account/AccountErrorNotice';
import { AccountField } from '../account/accountFields';
import { createDeleteAccountSchema } from '../account/accountSchemas';
import { FormIntroduction } from '../account/FormIntroduction';
import { useAccountRequest } from '../account/useAccountRequest';

const DELETED_DATA = [
  { key: 'diaries', icon: 'notebook-outline' },
  { key: 'coach', icon: 'message-text-outline' },
  { key: 'account', icon: 'account-outline' },
] as const;

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const isOnline = useAppSelector(state => selectSyncState(state).isOnline);
  const { clearError, errorCode, scrollRef, sendRequest } = useAccountRequest();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDeleteAccountSchema(t)),
    defaultValues: { password: '' },
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <ActionButton
          variant="danger"
          label={t('deletion.submit')}
          disabled={!isOnline}
          loading={formState.isSubmitting}
          onPress={handleSubmit(({ password }) =>
            sendRequest(deleteAccount(password)),
          )}
        />
      }
    >
      {!isOnline && (
        <Notice
          kind="warning"
          icon="cloud-off-outline"
          message={t('deletion.offline')}
        />
      )}
      <FormIntroduction
        headline={t('deletion.headline')}
        message={t('deletion.intro')}
      />
      <RowGroup>
        {DELETED_DATA.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`deletion.data.${key}`)} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          tone="accent"
          title={t('deletion.export')}
          subtitle={t('deletion.exportHint')}
          onPress={() => navigation.navigate('DataExport')}
        />
      </RowGroup>
      {errorCode && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      {/* The return key only closes the keyboard: deletion needs the button. */}
      <AccountField
        secureTextEntry
        control={control}
        name="password"
        label={t('deletion.password')}
        autoComplete="current-password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={clearError}
      />
      <Typography variant="caption" color="textMuted">
        {t('deletion.note')}
      </Typography>
    </Screen>
  );
}
