import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { DoseRow } from '../../components/doses/DoseRow';
import { useDoseNavigation } from '../../components/doses/useDoseNavigation';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { DayGroupedList, type DiaryProps } from './DayGroupedList';
import { MedicationOverview } from './MedicationOverview';
import { useDoseHistory } from './useDoseHistory';

export function MedicationDiary({ screenHeader }: DiaryProps) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const openDetails = useDoseNavigation();
  const { history, loadNextPage } = useDoseHistory();
  const hasMedications = useAppSelector(
    state => selectAllRecords(state, 'medications').length > 0,
  );
  const addAction = {
    label: t('medication.add'),
    onPress: () => navigation.navigate('MedicationForm'),
  };

  return (
    <DayGroupedList
      screenHeader={screenHeader}
      header={
        hasMedications ? (
          <MedicationOverview hasHistory={history.length > 0} />
        ) : undefined
      }
      entries={history}
      renderEntry={dose => (
        <DoseRow showsTime dose={dose} onPress={() => openDetails([dose])} />
      )}
      onEndReached={loadNextPage}
      emptyState={
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="pill" />}
          title={t('medication.empty')}
          message={t('medication.emptyHint')}
          action={hasMedications ? undefined : addAction}
        />
      }
    />
  );
}
