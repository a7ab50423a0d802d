import { useAppSelector } from '../../redux/hooks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { AccessNotice } from '../reminders/AccessNotice';
import { useOngoingSchedules } from '../reminders/useOngoingSchedules';

export function ReminderAccessNotice() {
  const { isEnabled, access } = useAppSelector(selectReminderState);
  const hasMedications = useOngoingSchedules().length > 0;

  if (!isEnabled || access.permission === null) {
    return null;
  }
  if (access.permission !== 'granted') {
    return <AccessNotice problem={access.permission} />;
  }
  return hasMedications && access.obstacles.includes('exactAlarmDenied') ? (
    <AccessNotice problem="exactAlarmDenied" kind="info" />
  ) : null;
}
