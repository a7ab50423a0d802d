import type { ContentTopic } from '../../domain/learnItems';
import { Stack } from '../../navigation/Stack';
import { ContentItemScreen } from './ContentItemScreen';
import { TipsScreen } from './TipsScreen';
import { TopicScreen } from './TopicScreen';

export type LearnRouteParams = {
  ContentItem: { itemId: string };
  LearnTopic: { topic: ContentTopic };
  LearnTips: undefined;
};

export const learnScreens = (
  <Stack.Group>
    <Stack.Screen name="ContentItem" component={ContentItemScreen} />
    <Stack.Screen name="LearnTopic" component={TopicScreen} />
    <Stack.Screen name="LearnTips" component={TipsScreen} />
  </Stack.Group>
);
