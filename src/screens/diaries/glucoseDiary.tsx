import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { getGlucoseWallClock } from '../../domain/glucose';
import type { GlucoseEntry } from '../../domain/records';
import { GlucoseOverview } from '../glucose/GlucoseOverview';
import { GlucoseRow } from '../glucose/GlucoseRow';
import { selectRecordPage, type Diary } from './diary';

function GlucoseEmptyState() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<EmptyDiaryIllustration emblem="drop" />}
      title={t('glucose.empty')}
      message={t('glucose.emptyHint')}
      action={{
        label: t('glucose.addFirst'),
        onPress: () => navigation.navigate('GlucoseEntry'),
      }}
    />
  );
}

export const glucoseDiary: Diary<GlucoseEntry> = {
  icon: 'water-outline',
  groupPeriod: 'day',
  selectPage: (state, entryLimit) =>
    selectRecordPage(state, 'glucoseEntries', entryLimit),
  getDate: entry => getGlucoseWallClock(entry).date,
  renderOverview: entries => (entries.length > 0 ? <GlucoseOverview /> : null),
  renderEntry: entry => <GlucoseRow entry={entry} />,
  emptyState: <GlucoseEmptyState />,
};
