import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { getGlucoseWallClock } from '../../domain/glucose';
import { GlucoseOverview } from '../glucose/GlucoseOverview';
import { GlucoseRow } from '../glucose/GlucoseRow';
import { DayGroupedList, type DiaryProps } from './DayGroupedList';
import { usePagedRecords } from './usePagedRecords';

export function GlucoseDiary({ screenHeader }: DiaryProps) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const { records, loadNextPage } = usePagedRecords('glucoseEntries');
  const entries = useMemo(
    () =>
      records.map(record => ({
        id: record.id,
        date: getGlucoseWallClock(record).date,
        record,
      })),
    [records],
  );

  return (
    <DayGroupedList
      screenHeader={screenHeader}
      header={entries.length > 0 ? <GlucoseOverview /> : undefined}
      entries={entries}
      renderEntry={({ record }) => <GlucoseRow entry={record} />}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="drop" />}
          title={t('glucose.empty')}
          message={t('glucose.emptyHint')}
          action={{
            label: t('glucose.addFirst'),
            onPress: () => navigation.navigate('GlucoseEntry'),
          }}
        />
      }
    />
  );
}
