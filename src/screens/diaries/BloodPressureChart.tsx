import { useTranslation } from 'react-i18next';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { LinePairPlot } from '../../components/charts/LinePairPlot';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import type { BloodPressureStatistics } from '../../domain/bloodPressureStatistics';
import { calculateValueScale } from '../../domain/chartScale';
import type { DateRange } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';

const HOME_LIMIT = CATEGORY_THRESHOLDS.elevated;
const LIMITS = [HOME_LIMIT.sys, HOME_LIMIT.dia];
const SERIES_TONES = { upper: 'rose', lower: 'blue' } as const;
const TICK_STEP = 10;
const VALUE_AXIS_WIDTH = 38;

interface BloodPressureChartProps {
  range: DateRange;
  statistics: BloodPressureStatistics;
}

export function BloodPressureChart({
  range,
  statistics,
}: BloodPressureChartProps) {
  const { t } = useTranslation('diaries');
  const { formatDate, formatNumber } = useFormatter();
  const { days, average, belowLimitPercent } = statistics;
  const pairs = days.map(
    day => day.average && { upper: day.average.sys, lower: day.average.dia },
  );
  const scale = calculateValueScale(
    pairs.flatMap(pair => (pair ? [pair.upper, pair.lower] : [])),
    LIMITS,
    TICK_STEP,
  );
  const emptyMessage = t('bloodPressure.chart.empty', {
    dayCount: days.length,
  });
  const columnLabels = days.map(day => {
    const date = formatDate(day.date, 'dayMonth');
    return day.average
      ? t('bloodPressure.chart.day', {
          date,
          pressure: formatBloodPressure(day.average),
          pulse: day.average.pulse,
        })
      : t('bloodPressure.chart.emptyDay', { date });
  });

  return (
    <ChartFrame
      {...scale}
      description={
        average
          ? t('bloodPressure.chart.description', {
              dayCount: days.length,
              sys: average.sys,
              dia: average.dia,
              percent: belowLimitPercent,
              limitSys: HOME_LIMIT.sys,
              limitDia: HOME_LIMIT.dia,
            })
          : emptyMessage
      }
      emptyMessage={average ? undefined : emptyMessage}
      legend={[
        { label: t('bloodPressure.chart.systolic'), tone: SERIES_TONES.upper },
        { label: t('bloodPressure.chart.diastolic'), tone: SERIES_TONES.lower },
        { label: t('bloodPressure.chart.limit'), tone: 'normal' },
      ]}
      range={range}
      limits={LIMITS}
      limitTone="normal"
      hasLimitsBehindPlot
      valueAxisWidth={VALUE_AXIS_WIDTH}
      formatValue={formatNumber}
      columnLabels={columnLabels}
      snapTargets={pairs}
      renderPlot={(plotSize, selectedIndex) => (
        <LinePairPlot
          {...plotSize}
          pairs={pairs}
          domain={scale}
          seriesTones={SERIES_TONES}
          highlightedIndex={selectedIndex}
        />
      )}
    />
  );
}
