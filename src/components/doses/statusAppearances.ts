import type { DoseStatus } from '../../domain/doses';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCES = {
  pending: { icon: 'circle-small', tone: 'neutral' },
  taken: { icon: 'check', tone: 'normal' },
  skipped: { icon: 'minus', tone: 'neutral' },
  missed: { icon: 'close', tone: 'elevated' },
} as const satisfies Record<DoseStatus, { icon: IconName; tone: Tone }>;
