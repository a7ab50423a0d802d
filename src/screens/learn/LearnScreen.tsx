import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function LearnScreen() {
  const { t } = useTranslation('learn');
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <EmptyState
        illustration={<EmptyDiaryIllustration />}
        title={t('empty')}
      />
    </Screen>
  );
}
