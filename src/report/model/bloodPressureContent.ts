import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
  getDisplayCategory,
  isVeryHigh,
  type BloodPressure,
} from '../../domain/bloodPressure';
import {
  calculateBloodPressureStatistics,
  getCalendarDate,
  type BloodPressureStatistics,
} from '../../domain/bloodPressureStatistics';
import { calculateValueScale } from '../../domain/chartScale';
import { applyUtcOffset, isDateInRange } from '../../domain/localTime';
import { MAX_REPEAT_DELAY_MS } from '../../domain/measurementAdvice';
import { i18n } from '../../localization/i18n';
import { MISSING_VALUE, type ReportContext } from './reportContext';
import type {
  AxisLabel,
  Chart,
  DetailSection,
  SummaryTable,
  Table,
  Tile,
} from './types';

const HOME_LIMIT = CATEGORY_THRESHOLDS.elevated;

type DatedReading = ReturnType<typeof listReadings>[number];

function listReadings({ data, range }: ReportContext) {
  return data.sessions
    .filter(session => isDateInRange(getCalendarDate(session), range))
    .flatMap(({ readings, slot, utcOffsetMinutes }) =>
      readings.map(reading => ({
        ...reading,
        ...applyUtcOffset(new Date(reading.takenAt), utcOffsetMinutes),
        slot,
        takenAtMs: Date.parse(reading.takenAt),
      })),
    )
    .sort((first, second) => first.takenAtMs - second.takenAtMs);
}

function formatOptionalPressure(pressure: BloodPressure | null | undefined) {
  return pressure ? formatBloodPressure(pressure) : MISSING_VALUE;
}

export function formatCategory(
  { language }: ReportContext,
  { sys, dia }: BloodPressure,
): string {
  return i18n.t(`category.${getDisplayCategory(sys, dia)}`, {
    lng: language,
    ns: 'bloodPressure',
  });
}

function buildTiles(
  { t, formatPercent }: ReportContext,
  statistics: BloodPressureStatistics,
): Tile[] {
  const { average, morningAverage, eveningAverage } = statistics;
  return [
    { label: t('column.average'), value: formatOptionalPressure(average) },
    { label: t('slot.morning'), value: formatOptionalPressure(morningAverage) },
    { label: t('slot.evening'), value: formatOptionalPressure(eveningAverage) },
    {
      label: t('pressure.belowLimit', {
        limit: formatBloodPressure(HOME_LIMIT),
      }),
      value: formatPercent(statistics.belowLimitPercent),
    },
    { label: t('column.pulse'), value: `${average?.pulse ?? MISSING_VALUE}` },
  ];
}

function buildChart(
  { t, dateLabels }: ReportContext,
  title: string,
  kind: Chart['kind'],
  values: { position: number; pressure: BloodPressure | null }[],
  events: AxisLabel[],
): Chart {
  const listPoints = (field: keyof BloodPressure) =>
    values.map(
      ({ position, pressure }) =>
        pressure && { position, value: pressure[field] },
    );
  const limits = [HOME_LIMIT.dia, HOME_LIMIT.sys];
  return {
    title,
    kind,
    series: [
      {
        label: t('pressure.systolic'),
        color: 'rose',
        marker: 'circle',
        points: listPoints('sys'),
      },
      {
        label: t('pressure.diastolic'),
        color: 'blue',
        marker: 'square',
        points: listPoints('dia'),
      },
    ],
    scale: calculateValueScale(
      values.flatMap(({ pressure }) =>
        pressure ? [pressure.sys, pressure.dia] : [],
      ),
      limits,
      10,
    ),
    formatValue: String,
    limits: { label: t('pressure.homeLimit'), values: limits },
    dateLabels,
    events,
  };
}

/** A reading that is listed as a repeat gets no row of its own. */
function buildExtremesTable(
  { t, createTable, formatRowDate }: ReportContext,
  readings: DatedReading[],
): SummaryTable {
  const rows: string[][] = [];
  let repeat: DatedReading | undefined;
  for (const [index, reading] of readings.entries()) {
    const isExtreme =
      isVeryHigh(reading) ||
      getDisplayCategory(reading.sys, reading.dia) === 'low';
    if (isExtreme && reading !== repeat) {
      const next = readings[index + 1];
      repeat =
        next && next.takenAtMs - reading.takenAtMs <= MAX_REPEAT_DELAY_MS
          ? next
          : undefined;
      rows.push([
        `${formatRowDate(reading.date)}, ${reading.time}`,
        formatBloodPressure(reading),
        formatOptionalPressure(repeat),
        String(reading.pulse),
      ]);
    }
  }
  return {
    ...createTable(
      t('pressure.extremes'),
      { date: 1, reading: 1, repeat: 1, pulse: 1 },
      rows,
    ),
    emptyText: t(readings.length > 0 ? 'pressure.noExtremes' : 'noEntries'),
    retainedEnd: 'last',
  };
}

function buildReadingsTable(
  context: ReportContext,
  readings: DatedReading[],
): Table {
  const { t, options, createTable, formatRowDate } = context;
  const hasNotes = options.includesNotes && readings.some(({ note }) => note);
  return createTable(
    t('pressure.readings'),
    {
      date: 8,
      time: 5,
      slot: 6.5,
      reading: 6,
      pulse: 4,
      arm: 4.5,
      category: 6.5,
      ...(hasNotes && { note: 14 }),
    },
    readings.map(reading => [
      formatRowDate(reading.date),
      reading.time,
      t(`slot.${reading.slot}`),
      formatBloodPressure(reading),
      String(reading.pulse),
      t(`arm.${reading.arm}`),
      formatCategory(context, reading),
      ...(hasNotes ? [reading.note ?? ''] : []),
    ]),
  );
}

function formatMonitor({ t, data }: ReportContext, readings: DatedReading[]) {
  const arms = [...new Set(readings.map(({ arm }) => arm))];
  const armTexts =
    arms.length > 1
      ? [t('armUsed.both')]
      : arms.map(arm => t(`armUsed.${arm}`));
  return [data.profile.monitorModel, ...armTexts].filter(Boolean).join(', ');
}

export function buildBloodPressureContent(
  context: ReportContext,
  events: AxisLabel[],
) {
  const { t, data, range, getPosition } = context;
  const statistics = calculateBloodPressureStatistics(data.sessions, range);
  const readings = listReadings(context);
  const section: DetailSection | null = statistics.average && {
    title: t('pressure.title'),
    summary: t('pressure.summary', {
      average: formatBloodPressure(statistics.average),
      readings: t('pressure.readingCount', { count: readings.length }),
      sessions: t('pressure.sessionCount', { count: statistics.sessionCount }),
    }),
    chart: buildChart(
      context,
      t('pressure.readingChart'),
      'dots',
      readings.map(reading => ({
        position: getPosition(reading.date, reading.time),
        pressure: reading,
      })),
      [],
    ),
    tables: [buildReadingsTable(context, readings)],
  };
  return {
    monitor: formatMonitor(context, readings),
    tiles: buildTiles(context, statistics),
    chart: buildChart(
      context,
      t('pressure.dailyChart'),
      'lines',
      statistics.days.map(({ date, average }) => ({
        position: getPosition(date),
        pressure: average,
      })),
      events,
    ),
    extremesTable: buildExtremesTable(context, readings),
    section,
  };
}
