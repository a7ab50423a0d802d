import {
  addDays,
  resolveLocalTime,
  type DateRange,
} from '../../../domain/localTime';

/** Returns the local midnights before and after `range`. */
export function getRangeInstants(range: DateRange, timeZone: string) {
  return {
    startDate: resolveLocalTime(range.from, '00:00', timeZone),
    endDate: resolveLocalTime(addDays(range.to, 1), '00:00', timeZone),
  };
}
