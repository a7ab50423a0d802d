import { useAppSelector } from '../../redux/hooks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { AccessNotice } from './AccessNotice';

/** Obstacles appear only with the permission granted, since they have no effect without it. */
export function ReminderNotices() {
  const { isEnabled, access } = useAppSelector(selectReminderState);

  if (!isEnabled || access.permission === null) {
    return null;
  }
  if (access.permission !== 'granted') {
    return <AccessNotice problem={access.permission} />;
  }
  return access.obstacles.map(obstacle => (
    <AccessNotice key={obstacle} problem={obstacle} />
  ));
}
