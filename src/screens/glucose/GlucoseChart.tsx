import { useTranslation } from 'react-i18next';
import { ChartFrame } from '../../components/charts/ChartFrame';
import type { LegendItem } from '../../components/charts/ChartLegend';
import { DotPlot } from '../../components/charts/DotPlot';
import { calculateValueScale } from '../../domain/chartScale';
import {
  convertToDisplayValue,
  convertToMmol,
  getGlucoseWallClock,
  GLUCOSE_BAND_MGDL,
  GLUCOSE_FRACTION_DIGITS,
} from '../../domain/glucose';
import type { GlucoseStatistics } from '../../domain/glucoseStatistics';
import {
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type DateRange,
} from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { CONTEXT_APPEARANCES } from './glucoseAppearance';
import { useGlucoseText } from './useGlucoseText';

const BAND_MIN_MMOL = convertToMmol(GLUCOSE_BAND_MGDL.min, 'mgdl');
const BAND_MAX_MMOL = convertToMmol(GLUCOSE_BAND_MGDL.max, 'mgdl');
const TICK_STEPS = { mmol: 1, mgdl: 20 };
const VALUE_AXIS_WIDTH = 38;

interface GlucoseChartProps {
  range: DateRange;
  statistics: GlucoseStatistics;
}

export function GlucoseChart({ range, statistics }: GlucoseChartProps) {
  const { t } = useTranslation('glucose');
  const { formatDate, formatNumber } = useFormatter();
  const { unit, formatQuantity } = useGlucoseText();
  const { days, overall, contexts, belowBandCount, aboveBandCount } =
    statistics;
  const band = {
    minValue: convertToDisplayValue(BAND_MIN_MMOL, unit),
    maxValue: convertToDisplayValue(BAND_MAX_MMOL, unit),
  };
  const bandTicks = [band.minValue, band.maxValue];
  const dots = days.flatMap(({ entries }, columnIndex) =>
    entries.map(entry => ({
      id: entry.id,
      columnIndex,
      columnFraction:
        toMinuteOfDay(getGlucoseWallClock(entry).time) / MINUTES_PER_DAY,
      value: convertToDisplayValue(entry.valueMmol, unit),
      tone: CONTEXT_APPEARANCES[entry.context].tone,
    })),
  );
  const scale = calculateValueScale(
    dots.map(dot => dot.value),
    bandTicks,
    TICK_STEPS[unit],
  );
  const outerTicks = scale.ticks.filter(
    tick => tick < band.minValue || tick > band.maxValue,
  );
  const formatValue = (value: number) =>
    formatNumber(value, GLUCOSE_FRACTION_DIGITS[unit]);
  const legend: LegendItem[] = [
    ...contexts.map(({ context }) => ({
      label: t(`context.${context}`),
      tone: CONTEXT_APPEARANCES[context].tone,
    })),
    {
      label: t('chart.band', {
        min: formatValue(band.minValue),
        max: formatQuantity(BAND_MAX_MMOL),
      }),
      tone: 'blue',
      isArea: true,
    },
  ];
  const emptyMessage = t('chart.empty', { dayCount: days.length });
  const columnLabels = days.map(({ date, entries }) =>
    [
      formatDate(date, 'weekdayDayMonth'),
      ...entries.map(
        entry =>
          `${getGlucoseWallClock(entry).time} · ${formatQuantity(entry.valueMmol)} · ${t(`inlineContext.${entry.context}`)}`,
      ),
    ].join('\n'),
  );

  return (
    <ChartFrame
      {...scale}
      ticks={[...bandTicks, ...outerTicks]}
      limits={[]}
      hasGridLines={false}
      description={
        overall
          ? t('chart.description', {
              dayCount: days.length,
              average: formatQuantity(overall.averageMmol),
              min: formatQuantity(BAND_MIN_MMOL),
              max: formatQuantity(BAND_MAX_MMOL),
              belowBandCount,
              aboveBandCount,
            })
          : emptyMessage
      }
      emptyMessage={overall ? undefined : emptyMessage}
      legend={legend}
      range={range}
      valueAxisWidth={VALUE_AXIS_WIDTH}
      formatValue={formatValue}
      columnLabels={columnLabels}
      snapTargets={days.map(day => day.entries[0] ?? null)}
      renderPlot={(plotSize, selectedIndex) => (
        <DotPlot
          {...plotSize}
          dots={dots}
          columnCount={days.length}
          domain={scale}
          band={band}
          selectedIndex={selectedIndex}
        />
      )}
    />
  );
}
