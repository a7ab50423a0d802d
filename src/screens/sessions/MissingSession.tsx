import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MissingSession() {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('missing.header')} />}>
      <EmptyState
        illustration={<EmptyDiaryIllustration />}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('common:close'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}
