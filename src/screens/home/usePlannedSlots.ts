import { listPlannedSlots } from '../../domain/measurementPlan';
import { getLocalSlot } from '../../domain/measurementSlot';
import {
  summarizeProtocolWeek,
  type ProtocolSlot,
} from '../../domain/protocolWeek';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import {
  selectProfile,
  selectRecordsInRange,
} from '../../redux/records/recordSelectors';

/** Returns today's planned measurements, in a protocol week or between weeks. */
export function usePlannedSlots(): ProtocolSlot[] {
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const week = useAppSelector(selectLatestProtocolWeek);
  // After midnight the evening slot of the day before is still open.
  const { date } = getLocalSlot(now, profile);
  const sessions = useAppSelector(state =>
    selectRecordsInRange(state, 'measurementSessions', date, date),
  );

  if (!profile) {
    return [];
  }
  const slotNames = listPlannedSlots(
    date,
    week?.range.from,
    profile.measurementFrequency,
  );
  // A day between weeks follows the slot rules of a week's first day.
  return summarizeProtocolWeek(date, sessions, now, profile).slots.filter(
    position => position.date === date && slotNames.includes(position.slot),
  );
}
