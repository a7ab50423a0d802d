import {
  resolveLocalTime,
  toLocalDateTime,
  type LocalDate,
} from '../../domain/localTime';
import type { DateTimePickerProps } from '../types';

// No clock change falls on this date or at this time, so every value exists exactly once.
const REFERENCE_DATE = '2021-01-15';
const REFERENCE_TIME = '12:00';

type PickerMode = DateTimePickerProps['mode'];

// The iOS spinner displays a clamped date but reports no change for it.
function clampDate(
  date: LocalDate,
  minimumDate = date,
  maximumDate = date,
): LocalDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

/** Returns the options that both native pickers share. Never reads Hermes's own UTC offset. */
export function createPickerOptions(
  { mode, value, minimumDate, maximumDate }: DateTimePickerProps,
  timeZone: string,
) {
  if (mode === 'time') {
    return {
      mode,
      timeZoneName: timeZone,
      value: resolveLocalTime(REFERENCE_DATE, value, timeZone),
    };
  }
  const resolveDate = (date: LocalDate) =>
    resolveLocalTime(date, REFERENCE_TIME, timeZone);
  return {
    mode,
    timeZoneName: timeZone,
    value: resolveDate(clampDate(value, minimumDate, maximumDate)),
    minimumDate: minimumDate ? resolveDate(minimumDate) : undefined,
    maximumDate: maximumDate ? resolveDate(maximumDate) : undefined,
  };
}

export function formatPickerValue(
  instant: Date,
  mode: PickerMode,
  timeZone: string,
): string {
  return toLocalDateTime(instant, timeZone)[mode];
}
