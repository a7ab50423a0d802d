import type { CoachIcon } from '../../coach/script';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

export const REPLY_APPEARANCES: Record<
  CoachIcon,
  { icon: IconName; tone: Tone }
> = {
  alarm: { icon: 'alarm', tone: 'rose' },
  goal: { icon: 'flag-outline', tone: 'accent' },
  learn: { icon: 'school-outline', tone: 'accent' },
  measurement: { icon: 'heart-pulse', tone: 'rose' },
  medication: { icon: 'pill', tone: 'indigo' },
  pillBox: { icon: 'pill-multiple', tone: 'indigo' },
  progress: { icon: 'chart-line', tone: 'accent' },
  protocolWeek: { icon: 'calendar-week-outline', tone: 'accent' },
  report: { icon: 'file-document-outline', tone: 'blue' },
  routine: { icon: 'toothbrush-paste', tone: 'accent' },
  sleep: { icon: 'weather-night', tone: 'violet' },
};
