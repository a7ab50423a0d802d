import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { getCalendarDate } from '../../domain/bloodPressureStatistics';
import { countDaysBetween } from '../../domain/localTime';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { BloodPressureOverview } from './BloodPressureOverview';
import { DayGroupedList, type DiaryProps } from './DayGroupedList';
import { SessionRow } from './SessionRow';
import { usePagedRecords } from './usePagedRecords';

export function BloodPressureDiary({ screenHeader }: DiaryProps) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { records, loadNextPage } = usePagedRecords('measurementSessions');
  const entries = useMemo(
    () =>
      records.map(session => ({
        id: session.id,
        date: getCalendarDate(session),
        session,
      })),
    [records],
  );
  const [oldestEntry] = entries;

  return (
    <DayGroupedList
      screenHeader={screenHeader}
      header={
        oldestEntry && (
          <BloodPressureOverview
            defaultDayCount={
              countDaysBetween(oldestEntry.date, today) < 7 ? 7 : 30
            }
          />
        )
      }
      entries={entries}
      renderEntry={({ session }) => <SessionRow session={session} />}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          illustration={<EmptyDiaryIllustration />}
          title={t('bloodPressure.empty')}
          action={{
            label: t('bloodPressure.start'),
            onPress: () => navigation.navigate('Measurement'),
          }}
          secondaryAction={{
            label: t('bloodPressure.addEarlier'),
            onPress: () => navigation.navigate('EarlierReading'),
          }}
        />
      }
    />
  );
}
