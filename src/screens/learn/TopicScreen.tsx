import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectContentItems } from '../../redux/learn/learnSelectors';
import { ItemSection } from './ItemSection';
import { NoContentState } from './NoContentState';
import { TopicProgressCard } from './TopicProgressCard';

const SECTION_TYPES = ['lesson', 'quiz', 'selftest', 'tip'] as const;

export function TopicScreen({ route }: ScreenProps<'LearnTopic'>) {
  const { t } = useTranslation('learn');
  const { topic } = route.params;
  const items = useAppSelector(selectContentItems).filter(
    item => item.topic === topic,
  );
  return (
    <Screen header={<ScreenHeader title={t(`topics.${topic}`)} />}>
      {items.length > 0 ? (
        <TopicProgressCard topic={topic} hasName={false} />
      ) : (
        <NoContentState />
      )}
      {SECTION_TYPES.map(type => (
        <ItemSection
          key={type}
          title={t(`sections.${type}`)}
          items={items.filter(item => item.type === type)}
        />
      ))}
    </Screen>
  );
}
