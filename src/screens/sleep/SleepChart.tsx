import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ChartFrame } from '../../components/charts/ChartFrame';
import {
  FloatingBarPlot,
  type ValueSpan,
} from '../../components/charts/FloatingBarPlot';
import { findNearestIndex } from '../../domain/chartScale';
import {
  addMinutesToTime,
  type DateRange,
  type LocalTime,
} from '../../domain/localTime';
import { getSleepClockTimes } from '../../domain/sleep';
import {
  toNightMinutes,
  type SleepStatistics,
} from '../../domain/sleepStatistics';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectSleepWindow } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { useSleepEntryValues } from './useSleepText';

const MINUTES_PER_HOUR = 60;
const DOMAIN_MARGIN_MINUTES = 15;
const EMPTY_CHART_TIMES = { bedtime: '23:00', riseTime: '07:00' };

// Values are negated minutes, so that the night runs from top to bottom.
function toValueSpan(times: {
  bedtime: LocalTime;
  riseTime: LocalTime;
}): ValueSpan {
  const { start, end } = toNightMinutes(times);
  return { upper: -start, lower: -end };
}

/** Ticks mark the ends of the latest band, else the full hours around the bars. */
function calculateNightScale(bars: ValueSpan[], bands: ValueSpan[]) {
  const spans =
    bars.length > 0 ? [...bars, ...bands] : [toValueSpan(EMPTY_CHART_TIMES)];
  const upper = Math.max(...spans.map(span => span.upper));
  const lower = Math.min(...spans.map(span => span.lower));
  const labelledSpan = bands.at(-1) ?? {
    upper: Math.ceil(upper / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    lower: Math.floor(lower / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
  return {
    maxValue: Math.max(upper, labelledSpan.upper) + DOMAIN_MARGIN_MINUTES,
    minValue: Math.min(lower, labelledSpan.lower) - DOMAIN_MARGIN_MINUTES,
    ticks: [labelledSpan.lower, labelledSpan.upper],
  };
}

interface SleepChartProps {
  range: DateRange;
  statistics: SleepStatistics;
}

export function SleepChart({ range, statistics }: SleepChartProps) {
  const { t } = useTranslation('sleep');
  const { formatDate, formatDuration } = useFormatter();
  const getEntryValues = useSleepEntryValues();
  const { nights, entryCount, averageEfficiency, averageSleepMinutes } =
    statistics;
  const sleepWindows = useAppSelector(
    state => nights.map(({ date }) => selectSleepWindow(state, date)),
    (previous, next) =>
      previous.length === next.length &&
      previous.every((sleepWindow, index) =>
        shallowEqual(sleepWindow, next[index]),
      ),
  );
  const bands = sleepWindows.map(sleepWindow =>
    sleepWindow ? toValueSpan(sleepWindow) : null,
  );
  const bars = nights.map(
    ({ entry }) => entry && toValueSpan(getSleepClockTimes(entry)),
  );
  const scale = calculateNightScale(
    bars.flatMap(bar => bar ?? []),
    bands.flatMap(band => band ?? []),
  );
  const summary = {
    dayCount: nights.length,
    duration: formatDuration(averageSleepMinutes ?? 0),
    percent: averageEfficiency,
  };
  const emptyMessage = entryCount === 0 ? t('chart.empty', summary) : undefined;
  const columnLabels = nights.map(night => {
    const date = formatDate(night.date, 'dayMonthShort');
    return night.entry
      ? t('chart.night', { date, ...getEntryValues(night.entry) })
      : t('chart.emptyNight', { date });
  });

  return (
    <ChartFrame
      {...scale}
      description={emptyMessage ?? t('chart.description', summary)}
      emptyMessage={emptyMessage}
      hint={emptyMessage ? undefined : t('chart.hint', summary)}
      range={range}
      limits={[]}
      formatValue={value => addMinutesToTime('00:00', -value)}
      columnLabels={columnLabels}
      snapTargets={bars}
      renderPlot={(plotSize, selectedIndex) => (
        <FloatingBarPlot
          {...plotSize}
          bars={bars}
          bands={bands}
          domain={scale}
          tone="violet"
          highlightedIndex={
            selectedIndex ?? findNearestIndex(bars, bars.length - 1)
          }
        />
      )}
    />
  );
}
