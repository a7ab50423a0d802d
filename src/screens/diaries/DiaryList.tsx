import {
  Fragment,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { RowGroup } from '../../components/RowGroup';
import { SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import {
  getCalendarWeek,
  isDateInRange,
  type LocalDate,
} from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { size, spacing } from '../../theme/metrics';
import type { Diary, DiaryEntry } from './diary';
import { groupByDate, type DateGroup } from './groupByDate';

// The list keeps its render window of ten groups or more when `diary` changes,
// so a page of week groups renders whole.
const PAGE_SIZES = { day: 60, week: 14 };

/** A week's group has the date of its Monday. */
function getGroupDate(diary: Diary, entry: DiaryEntry): LocalDate {
  const date = diary.getDate(entry);
  return diary.groupPeriod === 'week' ? getCalendarWeek(date).from : date;
}

interface DiaryListProps {
  diary: Diary;
  /** The screen's header, if it scrolls with the list. It has its own padding. */
  screenHeader?: ReactElement;
}

export function DiaryList({ diary, screenHeader }: DiaryListProps) {
  const { formatDateRange, formatRelativeDate } = useFormatter();
  const listRef = useRef<FlatList<DateGroup<DiaryEntry>>>(null);
  const pageSize = PAGE_SIZES[diary.groupPeriod];
  const [paging, setPaging] = useState({ diary, entryLimit: pageSize });
  const entryLimit = paging.diary === diary ? paging.entryLimit : pageSize;
  const today = useAppSelector(selectToday);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const { entries, hasOlderEntries } = useAppSelector(
    state => diary.selectPage(state, entryLimit),
    shallowEqual,
  );
  const groups = useMemo(
    () => groupByDate(entries, entry => getGroupDate(diary, entry)),
    [entries, diary],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [diary]);

  function loadNextPage() {
    if (hasOlderEntries) {
      setPaging({ diary, entryLimit: entryLimit + pageSize });
    }
  }

  /** The current week has no heading. */
  function formatHeading(groupDate: LocalDate): string | null {
    if (diary.groupPeriod === 'day') {
      return formatRelativeDate(groupDate, today);
    }
    const week = getCalendarWeek(groupDate);
    return isDateInRange(today, week) ? null : formatDateRange(week);
  }

  function renderGroup(group: DateGroup<DiaryEntry>) {
    const heading = formatHeading(group.date);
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
            <Fragment key={entry.id}>{diary.renderEntry(entry)}</Fragment>
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={groups}
      keyExtractor={group => group.date}
      renderItem={({ item }) => renderGroup(item)}
      ListHeaderComponent={
        <>
          {screenHeader && (
            <View style={styles.screenHeader}>{screenHeader}</View>
          )}
          {diary.renderOverview(entries, today)}
        </>
      }
      ListEmptyComponent={isHistoryLoaded ? diary.emptyState : undefined}
      ListFooterComponent={isHistoryLoaded ? undefined : <Skeleton />}
      onEndReached={loadNextPage}
      windowSize={7}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  screenHeader: { marginHorizontal: -size.screenPadding },
  group: { gap: spacing.sm },
  heading: { paddingTop: spacing.xs },
});
