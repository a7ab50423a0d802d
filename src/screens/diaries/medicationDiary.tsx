import { useNavigation } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { DoseRow } from '../../components/doses/DoseRow';
import { useDoseNavigation } from '../../components/doses/useDoseNavigation';
import { EmptyState } from '../../components/EmptyState';
import { isDosePending, type Dose } from '../../domain/doses';
import { selectToday } from '../../redux/clock/clockSlice';
import {
  selectDoses,
  selectHistoryStart,
} from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import type { RootState } from '../../redux/types';
import type { Diary } from './diary';
import { MedicationOverview } from './MedicationOverview';

const omitPendingDoses = weakMapMemoize((doses: Dose[]) =>
  doses.filter(dose => !isDosePending(dose)),
);

function selectHasMedications(state: RootState): boolean {
  return selectAllRecords(state, 'medications').length > 0;
}

function OptionalOverview({ hasHistory }: { hasHistory: boolean }) {
  const hasMedications = useAppSelector(selectHasMedications);
  return hasMedications ? <MedicationOverview hasHistory={hasHistory} /> : null;
}

function DoseHistoryRow({ dose }: { dose: Dose }) {
  const openDetails = useDoseNavigation();
  return <DoseRow showsTime dose={dose} onPress={() => openDetails([dose])} />;
}

function MedicationEmptyState() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const hasMedications = useAppSelector(selectHasMedications);
  const addAction = {
    label: t('medication.add'),
    onPress: () => navigation.navigate('MedicationForm'),
  };
  return (
    <EmptyState
      illustration={<EmptyDiaryIllustration emblem="pill" />}
      title={t('medication.empty')}
      message={t('medication.emptyHint')}
      action={hasMedications ? undefined : addAction}
    />
  );
}

export const medicationDiary: Diary<Dose> = {
  icon: 'pill',
  groupPeriod: 'day',
  selectPage(state, entryLimit) {
    const { from, hasOlderDoses } = selectHistoryStart(state, entryLimit);
    return {
      entries: omitPendingDoses(selectDoses(state, from, selectToday(state))),
      hasOlderEntries: hasOlderDoses,
    };
  },
  getDate: dose => dose.date,
  renderOverview: doses => <OptionalOverview hasHistory={doses.length > 0} />,
  renderEntry: dose => <DoseHistoryRow dose={dose} />,
  emptyState: <MedicationEmptyState />,
};
