import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../components/charts/ChartCard';
import type { RangeDayCount } from '../../components/charts/RangeSelector';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getTrailingRange } from '../../domain/localTime';
import { calculateSleepStatistics } from '../../domain/sleepStatistics';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';
import { selectHasLastNightEntry } from '../../redux/sleep/sleepSelectors';
import { spacing } from '../../theme/metrics';
import { TherapyCard } from '../sleepTherapy/TherapyCard';
import { SleepChart } from './SleepChart';

export const SleepOverview = memo(function OverviewContent() {
  const { t } = useTranslation('sleep');
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<RangeDayCount>(7);
  const today = useAppSelector(selectToday);
  const range = useMemo(
    () => getTrailingRange(today, dayCount),
    [today, dayCount],
  );
  const entries = useAppSelector(state =>
    selectRecordsInRange(state, 'sleepEntries', range.from, range.to),
  );
  const statistics = useMemo(
    () => calculateSleepStatistics(entries, range),
    [entries, range],
  );
  const hasLastNightEntry = useAppSelector(selectHasLastNightEntry);
  const percent = statistics.averageEfficiency;

  return (
    <View style={styles.overview}>
      <TherapyCard />
      <ChartCard
        title={t('efficiency.title')}
        value={percent === null ? '–' : t('percent', { percent })}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      >
        {/* The key clears the selected column when the range changes. */}
        <SleepChart key={range.from} range={range} statistics={statistics} />
      </ChartCard>
      {!hasLastNightEntry && (
        <RowGroup>
          <ListRow
            icon="plus"
            tone="violet"
            title={t('addLastNight')}
            subtitle={t('addLastNightHint')}
            onPress={() => navigation.navigate('SleepEntry')}
          />
        </RowGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
