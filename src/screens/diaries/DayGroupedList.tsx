import { Fragment, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import type { LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { radius, size, spacing } from '../../theme/metrics';
import { diaryStyles } from './diaryStyles';
import { groupByDay, type DayGroup } from './groupByDay';

const SKELETON_HEIGHT = 136;

export interface DiaryProps {
  /** The screen's header, if it scrolls with the list. It has its own padding. */
  screenHeader?: ReactElement;
}

interface DayGroupedListProps<Entry> extends DiaryProps {
  /** Oldest first, as the record selectors return them. */
  entries: readonly Entry[];
  renderEntry(entry: Entry): ReactElement;
  onEndReached(): void;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Replaces the relative date above a group; null omits the heading. */
  formatHeading?(date: LocalDate): string | null;
  initialGroupCount?: number;
}

export function DayGroupedList<Entry extends { id: string; date: LocalDate }>({
  entries,
  renderEntry,
  onEndReached,
  emptyState,
  screenHeader,
  header,
  formatHeading,
  initialGroupCount,
}: DayGroupedListProps<Entry>) {
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const days = useMemo(() => groupByDay(entries), [entries]);

  function renderGroup(group: DayGroup<Entry>) {
    const heading = formatHeading
      ? formatHeading(group.date)
      : formatRelativeDate(group.date, today);
    return (
      <View style={styles.group}>
        {heading !== null && (
          <Typography
            role="heading"
            variant="captionStrong"
            color="textMuted"
            style={styles.heading}
          >
            {heading}
          </Typography>
        )}
        <RowGroup>
          {group.entries.map(entry => (
            <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <FlatList
      data={days}
      keyExtractor={day => day.date}
      renderItem={({ item }) => renderGroup(item)}
      ListHeaderComponent={
        (screenHeader ?? header) && (
          <>
            {screenHeader && (
              <View style={styles.screenHeader}>{screenHeader}</View>
            )}
            {header}
          </>
        )
      }
      ListEmptyComponent={isHistoryLoaded ? emptyState : undefined}
      ListFooterComponent={
        isHistoryLoaded ? undefined : (
          <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />
        )
      }
      onEndReached={onEndReached}
      initialNumToRender={initialGroupCount}
      windowSize={7}
      contentContainerStyle={diaryStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  screenHeader: { marginHorizontal: -size.screenPadding },
  group: { gap: spacing.sm },
  heading: { paddingTop: spacing.xs },
});
