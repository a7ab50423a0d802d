import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../components/charts/ChartCard';
import type { RangeDayCount } from '../../components/charts/RangeSelector';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatRow } from '../../components/StatRow';
import {
  formatBloodPressure,
  type BloodPressure,
} from '../../domain/bloodPressure';
import { getTrailingRange } from '../../domain/localTime';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { BloodPressureChart } from './BloodPressureChart';
import { useBloodPressureStatistics } from './useBloodPressureStatistics';

const MISSING_VALUE = '–';

function formatAverage(average: BloodPressure | null) {
  return average ? formatBloodPressure(average) : MISSING_VALUE;
}

interface BloodPressureOverviewProps {
  /** Applies until the user selects a range. */
  defaultDayCount: RangeDayCount;
}

export const BloodPressureOverview = memo(function OverviewContent({
  defaultDayCount,
}: BloodPressureOverviewProps) {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const [selectedDayCount, setSelectedDayCount] = useState<RangeDayCount>();
  const dayCount = selectedDayCount ?? defaultDayCount;
  const range = getTrailingRange(useAppSelector(selectToday), dayCount);
  const statistics = useBloodPressureStatistics(range);

  return (
    <View style={styles.overview}>
      <ChartCard
        title={t('bloodPressure.average')}
        value={formatAverage(statistics.average)}
        dayCount={dayCount}
        onDayCountChange={setSelectedDayCount}
      >
        {/* The key clears the selected column when the range changes. */}
        <BloodPressureChart
          key={range.from}
          range={range}
          statistics={statistics}
        />
        <Divider />
        <StatRow
          stats={[
            {
              label: t('bloodPressure.slot.morning'),
              value: formatAverage(statistics.morningAverage),
            },
            {
              label: t('bloodPressure.slot.evening'),
              value: formatAverage(statistics.eveningAverage),
            },
            {
              label: t('bloodPressure.pulse'),
              value: String(statistics.average?.pulse ?? MISSING_VALUE),
            },
          ]}
        />
      </ChartCard>
      <RowGroup>
        <ListRow
          icon="calendar-check-outline"
          tone="accent"
          title={t('bloodPressure.weeks')}
          onPress={() => navigation.navigate('ProtocolWeekList')}
        />
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
