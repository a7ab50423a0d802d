import { calculateValueScale } from '../../domain/chartScale';
import {
  convertToDisplayValue,
  convertToMmol,
  getGlucoseWallClock,
  GLUCOSE_BAND_MGDL,
  GLUCOSE_CONTEXTS,
  GLUCOSE_FRACTION_DIGITS,
} from '../../domain/glucose';
import { calculateGlucoseStatistics } from '../../domain/glucoseStatistics';
import { i18n } from '../../localization/i18n';
import type { ReportContext } from './reportContext';
import type { DetailSection } from './types';

const SCALE_STEPS = { mmol: 1, mgdl: 20 };

const SERIES_STYLES = {
  fasting: { color: 'blue', marker: 'circle' },
  beforeMeal: { color: 'accent', marker: 'square' },
  afterMeal: { color: 'violet', marker: 'triangle' },
  bedtime: { color: 'elevated', marker: 'diamond' },
} as const;

export function buildGlucoseSection(
  context: ReportContext,
): DetailSection | null {
  const { t, data, range, createTable, formatRowDate, getPosition } = context;
  const statistics = calculateGlucoseStatistics(data.glucoseEntries, range);
  if (!statistics.overall) {
    return null;
  }
  const tGlucose = i18n.getFixedT(context.language, 'glucose');
  const unit = data.profile.glucoseUnit;
  const unitSymbol = tGlucose(`unit.${unit}`);
  const formatValue = (value: number) =>
    context.formatNumber(value, GLUCOSE_FRACTION_DIGITS[unit]);
  const formatMmol = (valueMmol: number) =>
    `${formatValue(convertToDisplayValue(valueMmol, unit))}\u00A0${unitSymbol}`;
  const convertLimit = (valueMgdl: number) =>
    convertToDisplayValue(convertToMmol(valueMgdl, 'mgdl'), unit);
  const lowerLimit = convertLimit(GLUCOSE_BAND_MGDL.min);
  const upperLimit = convertLimit(GLUCOSE_BAND_MGDL.max);

  const entries = statistics.days
    .flatMap(day => day.entries)
    .map(entry => ({
      ...entry,
      ...getGlucoseWallClock(entry),
      value: convertToDisplayValue(entry.valueMmol, unit),
    }));
  const fasting = statistics.contexts.find(item => item.context === 'fasting');
  const { averageMmol, entryCount } = fasting ?? statistics.overall;
  const average = t(fasting ? 'glucose.fastingAverage' : 'glucose.average', {
    average: formatMmol(averageMmol),
    count: entryCount,
  });
  const bandCounts = t('glucose.bandCounts', {
    count: entries.length,
    belowCount: statistics.belowBandCount,
    aboveCount: statistics.aboveBandCount,
    lowerLimit: formatValue(lowerLimit),
    upperLimit: formatValue(upperLimit),
  });

  return {
    title: t('glucose.title'),
    summary: `${average} ${bandCounts}`,
    chart: {
      title: t('glucose.chart', { unit: unitSymbol }),
      kind: 'dots',
      series: GLUCOSE_CONTEXTS.map(name => ({
        ...SERIES_STYLES[name],
        label: tGlucose(`context.${name}`),
        points: entries
          .filter(entry => entry.context === name)
          .map(({ date, time, value }) => ({
            position: getPosition(date, time),
            value,
          })),
      })).filter(({ points }) => points.length > 0),
      scale: calculateValueScale(
        entries.map(({ value }) => value),
        [lowerLimit, upperLimit],
        SCALE_STEPS[unit],
      ),
      formatValue,
      limits: { label: t('glucose.band'), values: [lowerLimit, upperLimit] },
      dateLabels: context.dateLabels,
      events: [],
    },
    tables: [
      createTable(
        t('glucose.averages'),
        { context: 1, average: 1, valueCount: 2 },
        statistics.contexts.map(item => [
          tGlucose(`context.${item.context}`),
          formatMmol(item.averageMmol),
          String(item.entryCount),
        ]),
      ),
      createTable(
        t('glucose.values'),
        { date: 1, time: 1, value: 1, context: 1 },
        entries.map(entry => [
          formatRowDate(entry.date),
          entry.time,
          formatMmol(entry.valueMmol),
          tGlucose(`context.${entry.context}`),
        ]),
      ),
    ],
  };
}
