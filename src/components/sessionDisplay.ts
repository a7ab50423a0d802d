import { applyUtcOffset, type LocalTime } from '../domain/localTime';
import type { MeasurementSession, MeasurementSlot } from '../domain/records';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

export const SLOT_APPEARANCES: Record<
  MeasurementSlot,
  { icon: IconName; tone: Tone }
> = {
  morning: { icon: 'weather-sunset-up', tone: 'elevated' },
  evening: { icon: 'weather-night', tone: 'violet' },
  other: { icon: 'weather-sunny', tone: 'blue' },
};

/** Returns the wall-clock time in the UTC offset that the session was taken in. */
export function getSessionTime({
  startedAt,
  utcOffsetMinutes,
}: MeasurementSession): LocalTime {
  return applyUtcOffset(new Date(startedAt), utcOffsetMinutes).time;
}
