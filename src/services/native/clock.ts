import { getTimeZone } from 'react-native-localize';
import { addMinutesToTime, getUtcOffsetMinutes } from '../../domain/localTime';
import type { Clock } from '../types';

/** Returns a name such as `GMT+05:30`, which `tzOffset` parses without `Intl`. */
function formatFixedOffsetZone(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `GMT${sign}${addMinutesToTime('00:00', Math.abs(utcOffsetMinutes))}`;
}

export const clock: Clock = {
  getNow: () => new Date(),

  // Hermes can keep a stale zone after travel, so every call asks the system.
  getTimeZone() {
    const timeZone = getTimeZone();
    const now = clock.getNow();
    // A zone that `Intl` cannot resolve has a NaN offset, which would abort start-up.
    return Number.isNaN(getUtcOffsetMinutes(now, timeZone))
      ? formatFixedOffsetZone(-now.getTimezoneOffset())
      : timeZone;
  },
};
