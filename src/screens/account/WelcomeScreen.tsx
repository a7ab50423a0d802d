import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { displayName } from '../../../app.json';
import { Logo } from '../../assets/illustrations/Logo';
import { PostureIllustration } from '../../assets/illustrations/PostureIllustration';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectWasAccountDeleted } from '../../redux/account/accountSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { MonitorListLinks } from './MonitorListLinks';

// Below this window height the illustration would push both notices out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('account');
  const [isMonitorSheetVisible, setIsMonitorSheetVisible] = useState(false);
  const wasAccountDeleted = useAppSelector(selectWasAccountDeleted);
  const isTallWindow =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <ActionButton
            label={t('welcome.register')}
            onPress={() => navigation.navigate('Register')}
          />
          <ActionButton
            variant="secondary"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <Typography variant="title">{displayName}</Typography>
      </View>
      {wasAccountDeleted && (
        <Notice
          kind="success"
          title={t('deletion.doneTitle')}
          message={t('deletion.doneMessage')}
        />
      )}
      <View style={styles.introduction}>
        {isTallWindow && !wasAccountDeleted && (
          <PostureIllustration height={210} />
        )}
        <Typography
          role="heading"
          variant={isTallWindow ? 'display' : 'title'}
          align="center"
        >
          {t('welcome.headline')}
        </Typography>
        <Typography color="textMuted" align="center">
          {t('welcome.intro')}
        </Typography>
      </View>
      <RowGroup>
        <ListRow
          icon="gauge"
          tone="accent"
          title={t('welcome.monitorTitle')}
          subtitle={t('welcome.monitorSubtitle')}
          onPress={() => setIsMonitorSheetVisible(true)}
        />
        <ListRow
          icon="shield-check-outline"
          tone="blue"
          title={t('welcome.deviceTitle')}
          subtitle={t('welcome.deviceSubtitle')}
          onPress={() =>
            navigation.navigate('LegalText', { document: 'deviceNotice' })
          }
        />
      </RowGroup>
      <BottomSheet
        visible={isMonitorSheetVisible}
        title={t('monitorLists.title')}
        onClose={() => setIsMonitorSheetVisible(false)}
      >
        <Typography color="textMuted">{t('monitorLists.intro')}</Typography>
        <MonitorListLinks />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
