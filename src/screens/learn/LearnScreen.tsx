import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TabHeader } from '../../components/TabHeader';
import { CONTENT_TOPICS } from '../../domain/learnItems';
import { summarizeProgress } from '../../domain/learnProgress';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../redux/hooks';
import {
  selectContentItems,
  selectDailyTip,
  selectProgressByItemId,
  selectRelevantItems,
  selectSuggestedItem,
} from '../../redux/learn/learnSelectors';
import { spacing } from '../../theme/metrics';
import { ITEM_APPEARANCES } from './appearances';
import { ItemSection } from './ItemSection';
import { NoContentState } from './NoContentState';
import { SuggestionCard } from './SuggestionCard';
import { TopicProgressCard } from './TopicProgressCard';
import { useContentText } from './useContentText';

export function LearnScreen() {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const items = useAppSelector(selectContentItems);
  const relevantItems = useAppSelector(selectRelevantItems);
  const suggestedItem = useAppSelector(selectSuggestedItem);
  const dailyTip = useAppSelector(selectDailyTip);
  const summary = summarizeProgress(
    items,
    useAppSelector(selectProgressByItemId),
  );

  if (items.length === 0) {
    return (
      <Screen header={<TabHeader title={t('title')} />}>
        <NoContentState />
      </Screen>
    );
  }
  const topics = CONTENT_TOPICS.filter(topic =>
    items.some(item => item.topic === topic),
  );
  const progressBadge = summary.totalCount > 0 && (
    <Badge label={t('progress', { ...summary })} />
  );
  return (
    <Screen
      header={
        <TabHeader title={t('title')} actions={!isNarrow && progressBadge} />
      }
    >
      {isNarrow && progressBadge}
      {suggestedItem && <SuggestionCard item={suggestedItem} />}
      {!suggestedItem && summary.completedCount > 0 && (
        <HeroCard
          overline={t('finished.overline')}
          title={t('finished.title')}
        />
      )}
      <SectionHeading title={t('sections.topics')} />
      <View style={isNarrow ? styles.column : styles.grid}>
        {topics.map(topic => (
          <TopicProgressCard
            key={topic}
            topic={topic}
            onPress={() => navigation.navigate('LearnTopic', { topic })}
            style={!isNarrow && styles.tile}
          />
        ))}
      </View>
      {dailyTip && (
        <RowGroup>
          <ListRow
            {...ITEM_APPEARANCES.tip}
            title={t('tips.daily')}
            subtitle={getText(dailyTip.title)}
            onPress={() =>
              navigation.navigate('ContentItem', { itemId: dailyTip.id })
            }
          />
          <ListRow
            icon="format-list-bulleted"
            tone="neutral"
            title={t('tips.all')}
            onPress={() => navigation.navigate('LearnTips')}
          />
        </RowGroup>
      )}
      <ItemSection
        title={t('sections.selftest')}
        items={relevantItems.filter(item => item.type === 'selftest')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1 },
});
