import type { IconName } from '../../components/Icon';
import type { GlucoseAlertLevel } from '../../domain/glucoseAdvice';
import type { GlucoseContext } from '../../domain/records';
import type { Tone } from '../../theme/colors';

interface Appearance {
  icon: IconName;
  tone: Exclude<Tone, 'neutral'>;
}

export const CONTEXT_APPEARANCES: Record<GlucoseContext, Appearance> = {
  fasting: { icon: 'water-outline', tone: 'blue' },
  beforeMeal: { icon: 'food-apple-outline', tone: 'accent' },
  afterMeal: { icon: 'silverware-fork-knife', tone: 'violet' },
  bedtime: { icon: 'weather-night', tone: 'rose' },
};

export const LEVEL_APPEARANCES: Record<GlucoseAlertLevel, Appearance> = {
  veryLow: { icon: 'chevron-double-down', tone: 'veryHigh' },
  low: { icon: 'arrow-down', tone: 'elevated' },
  high: { icon: 'arrow-up', tone: 'elevated' },
  veryHigh: { icon: 'chevron-double-up', tone: 'veryHigh' },
};
