import { BloodPressureNotice } from './BloodPressureNotice';
import { ReminderAccessNotice } from './ReminderAccessNotice';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export function StatusNotices() {
  return (
    <>
      <BloodPressureNotice />
      <UnreadableDataNotice />
      <ReminderAccessNotice />
    </>
  );
}
