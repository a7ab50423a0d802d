import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../components/charts/ChartCard';
import type { RangeDayCount } from '../../components/charts/RangeSelector';
import { Divider } from '../../components/Divider';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import { calculateGlucoseStatistics } from '../../domain/glucoseStatistics';
import { getTrailingRange } from '../../domain/localTime';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';
import { GlucoseChart } from './GlucoseChart';
import { useGlucoseText } from './useGlucoseText';

export const GlucoseOverview = memo(function OverviewContent() {
  const { t } = useTranslation('glucose');
  const { unit, formatValue } = useGlucoseText();
  const [dayCount, setDayCount] = useState<RangeDayCount>(7);
  const { from, to } = getTrailingRange(useAppSelector(selectToday), dayCount);
  const entries = useAppSelector(state =>
    selectRecordsInRange(state, 'glucoseEntries', from, to),
  );
  const statistics = useMemo(
    () => calculateGlucoseStatistics(entries, { from, to }),
    [entries, from, to],
  );
  const { contexts, overall } = statistics;
  const fasting = contexts.find(({ context }) => context === 'fasting');
  const headline = fasting ?? overall;

  return (
    <ChartCard
      title={t(fasting ? 'overview.fastingAverage' : 'overview.average')}
      value={headline ? formatValue(headline.averageMmol) : '–'}
      unit={t(`unit.${unit}`)}
      dayCount={dayCount}
      onDayCountChange={setDayCount}
    >
      {/* The key clears the selected column when the range changes. */}
      <GlucoseChart key={from} range={{ from, to }} statistics={statistics} />
      {contexts.length > 1 && (
        <>
          <Divider />
          <Typography variant="captionStrong" color="textMuted">
            {t('overview.contextAverages')}
          </Typography>
          <StatRow
            stats={contexts.map(({ context, averageMmol }) => ({
              label: t(`context.${context}`),
              value: formatValue(averageMmol),
            }))}
          />
        </>
      )}
    </ChartCard>
  );
});
