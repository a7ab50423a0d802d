import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import type { SleepEntry } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestTherapy } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { SleepOverview } from '../sleep/SleepOverview';
import { SleepRow } from '../sleep/SleepRow';
import { TherapyCard } from '../sleepTherapy/TherapyCard';
import { selectRecordPage, type Diary } from './diary';

function SleepEmptyState() {
  const { t } = useTranslation(['diaries', 'sleep']);
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<EmptyDiaryIllustration emblem="moon" />}
      title={t('sleep.empty')}
      message={t('sleep.emptyHint')}
      action={{
        label: t('sleep:addLastNight'),
        onPress: () => navigation.navigate('SleepEntry'),
      }}
    />
  );
}

/** A therapy outlives its deleted nights, and must stay reachable to be stopped. */
function StartedTherapyCard() {
  return useAppSelector(selectLatestTherapy) ? <TherapyCard /> : null;
}

export const sleepDiary: Diary<SleepEntry> = {
  icon: 'sleep',
  // A date has one entry at most.
  groupPeriod: 'week',
  selectPage: (state, entryLimit) =>
    selectRecordPage(state, 'sleepEntries', entryLimit),
  getDate: entry => entry.date,
  renderOverview: entries =>
    entries.length > 0 ? <SleepOverview /> : <StartedTherapyCard />,
  renderEntry: entry => <SleepRow entry={entry} />,
  emptyState: <SleepEmptyState />,
};
