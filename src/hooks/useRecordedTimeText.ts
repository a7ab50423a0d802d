import { toWallClock, type RecordedTime } from '../domain/recordedTime';
import { selectToday } from '../redux/clock/clockSlice';
import { useAppSelector } from '../redux/hooks';
import { useFormatter } from './useFormatter';

/** Returns text such as "Today, 07:45". */
export function useRecordedTimeText(value: RecordedTime): string {
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const { date, time } = toWallClock(value);
  return `${formatRelativeDate(date, today)}, ${time}`;
}
