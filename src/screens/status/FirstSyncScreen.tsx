import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/illustrations/Logo';
import { OfflineIllustration } from '../../assets/illustrations/OfflineIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { requestSync } from '../../redux/sync/syncThunks';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { SignOutSheet } from '../profile/SignOutSheet';

/** Shown after a sign-in until the content is cached and the first pull has ended. */
export function FirstSyncScreen() {
  const { t } = useTranslation('status');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { hasLastSyncFailed, receivedDiaryEntryCount } =
    useAppSelector(selectSyncState);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen>
      {hasLastSyncFailed ? (
        <EmptyState
          illustration={<OfflineIllustration />}
          title={t('firstSync.failedTitle')}
          message={t('firstSync.failedMessage')}
          action={{ label: t('retry'), onPress: () => dispatch(requestSync()) }}
          secondaryAction={{
            label: t('firstSync.signOut'),
            onPress: () => setIsSheetVisible(true),
          }}
        />
      ) : (
        <EmptyState
          illustration={
            <View style={styles.progress}>
              <Logo size={96} />
              <ActivityIndicator aria-hidden color={colors.accent} />
            </View>
          }
          title={t('firstSync.title')}
          message={
            receivedDiaryEntryCount > 0
              ? t('firstSync.progress', { count: receivedDiaryEntryCount })
              : t('firstSync.message')
          }
        />
      )}
      <SignOutSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xxl } });
