import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CONTENT_TOPICS } from '../../domain/learnItems';
import { useAppSelector } from '../../redux/hooks';
import { selectContentItems } from '../../redux/learn/learnSelectors';
import { ItemSection } from './ItemSection';
import { NoContentState } from './NoContentState';

export function TipsScreen() {
  const { t } = useTranslation('learn');
  const tips = useAppSelector(selectContentItems).filter(
    item => item.type === 'tip',
  );
  return (
    <Screen header={<ScreenHeader title={t('tips.all')} />}>
      {tips.length === 0 && <NoContentState />}
      {CONTENT_TOPICS.map(topic => (
        <ItemSection
          key={topic}
          title={t(`topics.${topic}`)}
          items={tips.filter(tip => tip.topic === topic)}
        />
      ))}
    </Screen>
  );
}
