import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { DayGroupedList } from './DayGroupedList';
import { SessionRow } from './SessionRow';
import { usePagedRecords } from './usePagedRecords';

export function BloodPressureDiary() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const { records, loadNextPage } = usePagedRecords('measurementSessions');

  return (
    <DayGroupedList
      entries={records}
      renderEntry={session => <SessionRow session={session} />}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          illustration={<EmptyDiaryIllustration />}
          title={t('bloodPressure.empty')}
          action={{
            label: t('bloodPressure.start'),
            onPress: () => navigation.navigate('Measurement'),
          }}
        />
      }
    />
  );
}
