import { useTranslation } from 'react-i18next';
import type { LocalDateTime } from '../domain/localTime';
import {
  setWallClock,
  toWallClock,
  type RecordedTime,
} from '../domain/recordedTime';
import {
  selectNowMs,
  selectTimeZone,
  selectToday,
} from '../redux/clock/clockSlice';
import { refreshClock } from '../redux/clock/clockThunks';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { PickerField } from './PickerField';

interface DateTimeFieldsProps {
  value: RecordedTime;
  /** Also called with a future value, which the caller must not save (`useIsInFuture`). */
  onChange(value: RecordedTime): void;
}

export function useIsInFuture({ epochMs }: RecordedTime): boolean {
  return useAppSelector(state => epochMs > selectNowMs(state));
}

export function DateTimeFields({ value, onChange }: DateTimeFieldsProps) {
  const { t } = useTranslation('sessions');
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const isInFuture = useIsInFuture(value);
  const { date, time } = toWallClock(value);

  function handleChange(wallClock: LocalDateTime) {
    // The clock slice can lag, which would make the current minute a future one.
    dispatch(refreshClock());
    onChange(setWallClock(value, wallClock, timeZone));
  }

  return (
    <>
      <PickerField
        mode="date"
        label={t('dateTime.date')}
        value={date}
        // An entry recorded further east can be dated tomorrow.
        maximumDate={date > today ? date : today}
        onChange={nextDate => handleChange({ date: nextDate, time })}
      />
      <PickerField
        mode="time"
        label={t('dateTime.time')}
        value={time}
        error={isInFuture ? t('dateTime.future') : undefined}
        onChange={nextTime => handleChange({ date, time: nextTime })}
      />
    </>
  );
}
