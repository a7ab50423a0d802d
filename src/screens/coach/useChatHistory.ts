import { useMemo, useState } from 'react';
import { toLocalDateTime } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTimeZone, selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestRecords } from '../../redux/records/recordSelectors';
import type { MessageListItem } from './MessageList';

const PAGE_SIZE = 50;

/** Returns the latest stored messages, oldest first, with a label for each day. */
export function useChatHistory() {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const [messageCount, setMessageCount] = useState(PAGE_SIZE);
  const messages = useAppSelector(state =>
    selectLatestRecords(state, 'chatMessages', messageCount),
  );
  const [lastCreatedAtOnMount] = useState(messages.at(-1)?.createdAt ?? '');

  const { items, lastDate } = useMemo(() => {
    const dates = messages.map(
      ({ createdAt }) => toLocalDateTime(new Date(createdAt), timeZone).date,
    );
    const answerIndex = messages
      .map(({ sender }) => sender)
      .lastIndexOf('user');
    return {
      lastDate: dates.at(-1),
      items: messages.map((message, index): MessageListItem => {
        const date = dates[index];
        return {
          key: message.id,
          message,
          isNew:
            index > answerIndex && message.createdAt > lastCreatedAtOnMount,
          dayLabel:
            date && date !== dates[index - 1]
              ? formatter.formatRelativeDate(date, today)
              : undefined,
        };
      }),
    };
  }, [formatter, lastCreatedAtOnMount, messages, timeZone, today]);

  return {
    items,
    /** The label for a message that follows `items` now, if it opens the day. */
    nextDayLabel:
      lastDate === today
        ? undefined
        : formatter.formatRelativeDate(today, today),
    loadOlderMessages: () => setMessageCount(messages.length + PAGE_SIZE),
  };
}
