import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdherenceChart } from '../../components/doses/AdherenceChart';
import { AdherenceWeekCard } from '../../components/doses/AdherenceWeekCard';
import { DoseGroupCard } from '../../components/doses/DoseGroupCard';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import { groupDosesByTime } from '../../domain/doses';
import { getCalendarWeek } from '../../domain/localTime';
import { selectToday } from '../../redux/clock/clockSlice';
import {
  selectCurrentDoses,
  selectDoses,
} from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';

export function MedicationOverview({ hasHistory }: { hasHistory: boolean }) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const week = getCalendarWeek(useAppSelector(selectToday));
  const weekDoses = useAppSelector(state =>
    selectDoses(state, week.from, week.to),
  );
  const groups = groupDosesByTime(useAppSelector(selectCurrentDoses));

  return (
    <View style={styles.overview}>
      <AdherenceWeekCard
        title={t('medication.thisWeek')}
        week={week}
        doses={weekDoses}
      />
      <SectionHeading
        title={t('medication.today')}
        action={{
          label: t('medication.list'),
          onPress: () => navigation.navigate('MedicationList'),
        }}
      />
      {groups.map(({ scheduledAt, doses }) => (
        <DoseGroupCard key={scheduledAt} doses={doses} />
      ))}
      {groups.length === 0 && (
        <Typography color="textMuted">
          {t('medication.noDosesToday')}
        </Typography>
      )}
      <SectionHeading title={t('medication.history')} />
      {hasHistory && <AdherenceChart />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
