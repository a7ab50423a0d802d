import { StackActions, useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import type { ContentItem } from '../../domain/learnItems';
import { isCourseItem } from '../../domain/learnProgress';
import { useAppSelector } from '../../redux/hooks';
import { selectItemProgress } from '../../redux/learn/learnSelectors';
import { ITEM_APPEARANCES, TOPIC_APPEARANCES } from './appearances';
import { useContentText } from './useContentText';
import { useItemSummary } from './useItemSummary';

interface ItemRowProps {
  item: ContentItem;
  /** Opens the item in place of the current screen. */
  replacesScreen?: boolean;
}

export function ItemRow({ item, replacesScreen = false }: ItemRowProps) {
  const getText = useContentText();
  const navigation = useNavigation();
  const summary = useItemSummary(item);
  const progress = useAppSelector(state => selectItemProgress(state, item.id));
  const isCompleted = isCourseItem(item) && Boolean(progress?.completedAt);
  const { icon, tone = TOPIC_APPEARANCES[item.topic].tone } =
    ITEM_APPEARANCES[item.type];
  const params = { itemId: item.id };
  return (
    <ListRow
      icon={isCompleted ? 'check-circle' : icon}
      tone={isCompleted ? 'normal' : tone}
      title={getText(item.title)}
      subtitle={summary}
      onPress={() =>
        replacesScreen
          ? navigation.dispatch(StackActions.replace('ContentItem', params))
          : navigation.navigate('ContentItem', params)
      }
    />
  );
}
