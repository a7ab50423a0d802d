import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from '../../assets/illustrations/ErrorIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function StartFailedScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation('status');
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
