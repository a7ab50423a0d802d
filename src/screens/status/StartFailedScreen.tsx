import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from '../../assets/illustrations/ErrorIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { findBestLanguage } from '../../localization/language';
import { useServices } from '../../services/ServicesContext';

export function StartFailedScreen({ onRetry }: { onRetry(): void }) {
  const services = useServices();
  // The store, which sets the language otherwise, could not be opened.
  const { t } = useTranslation('status', {
    lng: findBestLanguage(services.getLanguageTags()),
  });
  return (
    <Screen>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('startFailed.title')}
        message={t('startFailed.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
