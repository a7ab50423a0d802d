import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { getCalendarWeek } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { DayGroupedList, type DiaryProps } from './DayGroupedList';
import { SleepOverview } from './SleepOverview';
import { SleepRow } from './SleepRow';
import { usePagedRecords } from './usePagedRecords';

export function SleepDiary({ screenHeader }: DiaryProps) {
  const { t } = useTranslation(['diaries', 'sleep']);
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const currentWeek = getCalendarWeek(useAppSelector(selectToday));
  const { records, loadNextPage } = usePagedRecords('sleepEntries');
  // A date has one entry at most, so a group holds a week, keyed by its Monday.
  const entries = useMemo(
    () =>
      records.map(record => ({
        id: record.id,
        date: getCalendarWeek(record.date).from,
        record,
      })),
    [records],
  );

  return (
    <DayGroupedList
      screenHeader={screenHeader}
      header={entries.length > 0 ? <SleepOverview /> : undefined}
      entries={entries}
      renderEntry={({ record }) => <SleepRow entry={record} />}
      formatHeading={monday =>
        monday === currentWeek.from
          ? null
          : formatDateRange(getCalendarWeek(monday))
      }
      initialGroupCount={2}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="moon" />}
          title={t('sleep.empty')}
          message={t('sleep.emptyHint')}
          action={{
            label: t('sleep:addLastNight'),
            onPress: () => navigation.navigate('SleepEntry'),
          }}
        />
      }
    />
  );
}
