import { ReminderAccessNotice } from './ReminderAccessNotice';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export function StatusNotices() {
  return (
    <>
      <UnreadableDataNotice />
      <ReminderAccessNotice />
    </>
  );
}
