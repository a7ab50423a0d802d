import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { getCalendarDate } from '../../domain/bloodPressureStatistics';
import { countDaysBetween } from '../../domain/localTime';
import type { MeasurementSession } from '../../domain/records';
import { BloodPressureOverview } from './BloodPressureOverview';
import { selectRecordPage, type Diary } from './diary';
import { SessionRow } from './SessionRow';

function BloodPressureEmptyState() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  return (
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
  );
}

export const bloodPressureDiary: Diary<MeasurementSession> = {
  icon: 'heart-pulse',
  groupPeriod: 'day',
  selectPage: (state, entryLimit) =>
    selectRecordPage(state, 'measurementSessions', entryLimit),
  getDate: getCalendarDate,
  renderOverview([oldestSession], today) {
    if (!oldestSession) {
      return null;
    }
    const ageDays = countDaysBetween(getCalendarDate(oldestSession), today);
    return <BloodPressureOverview defaultDayCount={ageDays < 7 ? 7 : 30} />;
  },
  renderEntry: session => <SessionRow session={session} />,
  emptyState: <BloodPressureEmptyState />,
};
