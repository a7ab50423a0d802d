import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from '../../assets/illustrations/ErrorIllustration';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSaveAction } from '../../hooks/useSaveAction';
import { signOut } from '../../redux/account/accountThunks';
import { useAppDispatch } from '../../redux/hooks';
import { requestSync } from '../../redux/sync/syncThunks';
import { CoachHeader } from './CoachHeader';
import { MessageList } from './MessageList';
import { ScriptControls } from './ScriptControls';
import { useScriptChat } from './useScriptChat';

export function OnboardingScreen() {
  const { t } = useTranslation(['coach', 'common']);
  const dispatch = useAppDispatch();
  const { items, run, subtitle } = useScriptChat('onboarding');
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const { save: confirmSignOut, isSaving: isSigningOut } = useSaveAction(() =>
    dispatch(signOut()),
  );

  return (
    <Screen
      scrollable={!run}
      header={
        <CoachHeader
          subtitle={subtitle}
          navigationIcon="none"
          trailing={
            <IconButton
              icon="logout"
              label={t('signOut.action')}
              onPress={() => setIsSignOutVisible(true)}
            />
          }
        />
      }
    >
      {run ? (
        <MessageList
          items={items}
          controls={<ScriptControls scriptId="onboarding" run={run} />}
        />
      ) : (
        <EmptyState
          illustration={<ErrorIllustration />}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{
            label: t('common:retry'),
            onPress: () => dispatch(requestSync()),
          }}
        />
      )}
      <ConfirmSheet
        visible={isSignOutVisible}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        loading={isSigningOut}
        onConfirm={confirmSignOut}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
