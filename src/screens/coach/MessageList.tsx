import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { TranscriptMessage } from '../../coach/transcript';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { size, spacing } from '../../theme/metrics';
import { MessageContent } from './MessageContent';
import { TypingIndicator } from './TypingIndicator';

export interface MessageListItem {
  key: string;
  message: TranscriptMessage;
  /** True for a coach message that is being said now, not read back. */
  isNew: boolean;
  /** Set on the first message of a day. */
  dayLabel?: string;
  /** Shown between `dayLabel` and the message. */
  leading?: ReactNode;
}

interface MessageListProps {
  /** Oldest first. */
  items: MessageListItem[];
  /**
   * Scrolls with the messages, so that large text never squeezes them out.
   * Laid out as a wrapping row, in which links share a line.
   */
  controls: ReactNode;
  onOldestReached?(): void;
}

const INITIAL_ITEM_COUNT = 30;

export function MessageList({
  items,
  controls,
  onOldestReached,
}: MessageListProps) {
  const newestFirst = [...items].reverse();
  useAnnouncement(
    items.flatMap(item => (item.isNew ? item.message.text : [])).join(' '),
  );

  return (
    <FlatList
      inverted
      data={newestFirst}
      initialNumToRender={INITIAL_ITEM_COUNT}
      keyboardShouldPersistTaps="handled"
      // Clipping takes the focus from a text input on Android.
      removeClippedSubviews={false}
      onEndReached={onOldestReached}
      ListHeaderComponent={<View style={styles.controls}>{controls}</View>}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {item.dayLabel ? (
            <Typography
              role="heading"
              variant="captionMedium"
              color="textMuted"
              align="center"
              style={styles.dayLabel}
            >
              {item.dayLabel}
            </Typography>
          ) : null}
          {item.leading}
          <TypingIndicator
            isAnimated={item.isNew}
            hasDots={!newestFirst[index + 1]?.isNew}
          >
            <MessageContent message={item.message} />
          </TypingIndicator>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: size.screenPadding,
    paddingVertical: spacing.md,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  item: { paddingBottom: spacing.md },
  dayLabel: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
