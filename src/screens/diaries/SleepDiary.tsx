import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { getCalendarWeek } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { radius, spacing } from '../../theme/metrics';
import { diaryStyles } from './diaryStyles';
import { groupByDay } from './groupByDay';
import { SleepOverview } from './SleepOverview';
import { SleepRow } from './SleepRow';
import { usePagedRecords } from './usePagedRecords';

const SKELETON_HEIGHT = 136;

export function SleepDiary() {
  const { t } = useTranslation(['diaries', 'sleep']);
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const currentWeek = getCalendarWeek(useAppSelector(selectToday));
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const { records, loadNextPage } = usePagedRecords('sleepEntries');
  // A date has one entry at most, so a card holds a week, keyed by its Monday.
  const weeks = useMemo(
    () =>
      groupByDay(
        records.map(entry => ({
          date: getCalendarWeek(entry.date).from,
          entry,
        })),
      ),
    [records],
  );

  return (
    <FlatList
      data={weeks}
      keyExtractor={week => week.date}
      renderItem={({ item: week }) => (
        <View style={styles.week}>
          {week.date !== currentWeek.from && (
            <Typography
              role="heading"
              variant="captionStrong"
              color="textMuted"
              style={styles.heading}
            >
              {formatDateRange(getCalendarWeek(week.date))}
            </Typography>
          )}
          <RowGroup>
            {week.entries.map(({ entry }) => (
              <SleepRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </View>
      )}
      ListHeaderComponent={records.length > 0 ? <SleepOverview /> : undefined}
      ListEmptyComponent={
        isHistoryLoaded ? (
          <EmptyState
            illustration={<EmptyDiaryIllustration emblem="moon" />}
            title={t('sleep.empty')}
            message={t('sleep.emptyHint')}
            action={{
              label: t('sleep:addLastNight'),
              onPress: () => navigation.navigate('SleepEntry'),
            }}
          />
        ) : undefined
      }
      ListFooterComponent={
        isHistoryLoaded ? undefined : (
          <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />
        )
      }
      onEndReached={loadNextPage}
      initialNumToRender={2}
      windowSize={7}
      contentContainerStyle={diaryStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm },
  heading: { paddingTop: spacing.xs },
});
