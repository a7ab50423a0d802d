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
import { radius, spacing } from '../../theme/metrics';
import { diaryStyles } from './diaryStyles';
import { groupByDay } from './groupByDay';

const SKELETON_HEIGHT = 136;

interface DayGroupedListProps<Entry> {
  /** Oldest first, as the record selectors return them. */
  entries: readonly Entry[];
  renderEntry(entry: Entry): ReactElement;
  onEndReached(): void;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function DayGroupedList<Entry extends { id: string; date: LocalDate }>({
  entries,
  renderEntry,
  onEndReached,
  emptyState,
  header,
}: DayGroupedListProps<Entry>) {
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const days = useMemo(() => groupByDay(entries), [entries]);

  return (
    <FlatList
      data={days}
      keyExtractor={day => day.date}
      renderItem={({ item: day }) => (
        <View style={styles.day}>
          <Typography role="heading" variant="captionStrong" color="textMuted">
            {formatRelativeDate(day.date, today)}
          </Typography>
          <RowGroup>
            {day.entries.map(entry => (
              <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
            ))}
          </RowGroup>
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={isHistoryLoaded ? emptyState : undefined}
      ListFooterComponent={
        isHistoryLoaded ? undefined : (
          <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />
        )
      }
      onEndReached={onEndReached}
      windowSize={7}
      contentContainerStyle={diaryStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingTop: spacing.xs },
});
