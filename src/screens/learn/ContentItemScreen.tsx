import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from '../../assets/illustrations/ErrorIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ContentItem } from '../../domain/learnItems';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectContentItem } from '../../redux/learn/learnSelectors';
import { LessonFlow } from './LessonFlow';
import { QuizFlow } from './QuizFlow';
import { SelfTestFlow } from './SelfTestFlow';
import { TipView } from './TipView';

export function ContentItemScreen({
  route,
  navigation,
}: ScreenProps<'ContentItem'>) {
  const { t } = useTranslation('learn');
  const item = useAppSelector(state =>
    selectContentItem(state, route.params.itemId),
  );
  return item ? (
    <ItemFlow key={item.id} initialItem={item} />
  ) : (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('missing.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }),
        }}
      />
    </Screen>
  );
}

/** Ignores later versions of the item: a sync must not change the questions during an attempt. */
function ItemFlow({ initialItem }: { initialItem: ContentItem }) {
  const [item] = useState(initialItem);
  switch (item.type) {
    case 'lesson':
      return <LessonFlow lesson={item} />;
    case 'quiz':
      return <QuizFlow quiz={item} />;
    case 'selftest':
      return <SelfTestFlow selfTest={item} />;
    case 'tip':
      return <TipView tip={item} />;
  }
}
