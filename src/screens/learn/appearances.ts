import type { IconName } from '../../components/Icon';
import type { ContentItem, ContentTopic } from '../../domain/learnItems';
import type { Tone } from '../../theme/colors';

export const TOPIC_APPEARANCES = {
  bp: { icon: 'heart-pulse', tone: 'rose', picture: 'heart' },
  measuring: { icon: 'gauge', tone: 'accent', picture: 'monitor' },
  sugar: { icon: 'water-outline', tone: 'blue', picture: 'glucoseMeter' },
  sleep: { icon: 'sleep', tone: 'violet', picture: 'night' },
} as const satisfies Record<
  ContentTopic,
  { icon: IconName; tone: Tone; picture: string }
>;

export const ITEM_APPEARANCES: Record<
  ContentItem['type'],
  { icon: IconName; tone?: Tone }
> = {
  lesson: { icon: 'book-open-page-variant-outline' },
  quiz: { icon: 'head-question-outline' },
  selftest: { icon: 'clipboard-check-outline', tone: 'indigo' },
  tip: { icon: 'lightbulb-on-outline', tone: 'elevated' },
};
