import {
  calculateSleepEfficiency,
  calculateSleepMinutes,
  getSleepClockTimes,
} from '../../domain/sleep';
import { calculateSleepStatistics } from '../../domain/sleepStatistics';
import type { ReportContext } from './reportContext';
import type { DetailSection } from './types';

const MIN_AXIS_HOURS = 8;

export function buildSleepSection(
  context: ReportContext,
): DetailSection | null {
  const { t, data, range, formatDuration, formatPercent } = context;
  const statistics = calculateSleepStatistics(data.sleepEntries, range);
  if (statistics.averageSleepMinutes === null) {
    return null;
  }
  const entries = statistics.nights.flatMap(({ entry }) => entry ?? []);
  const points = statistics.nights.map(
    ({ date, entry }) =>
      entry && {
        position: context.getPosition(date),
        value: calculateSleepMinutes(entry) / 60,
      },
  );
  const maxHours = Math.max(
    MIN_AXIS_HOURS,
    ...points.map(point => point?.value ?? 0),
  );
  const maxValue = 2 * Math.ceil(maxHours / 2);

  return {
    title: t('sleep.title'),
    summary: t('sleep.summary', {
      duration: formatDuration(statistics.averageSleepMinutes),
      efficiency: formatPercent(statistics.averageEfficiency),
      count: statistics.entryCount,
    }),
    chart: {
      title: t('sleep.chart'),
      kind: 'bars',
      series: [
        {
          label: t('column.asleep'),
          color: 'violet',
          marker: 'square',
          points,
        },
      ],
      scale: { minValue: 0, maxValue, ticks: [0, maxValue / 2, maxValue] },
      formatValue: String,
      dateLabels: context.dateLabels,
      events: [],
    },
    tables: [
      context.createTable(
        t('sleep.nights'),
        {
          date: 7.7,
          inBed: 7.3,
          latency: 6.6,
          wakeups: 7.4,
          awake: 5.3,
          asleep: 8,
          efficiency: 5.7,
          rating: 4.9,
        },
        entries.map(entry => {
          const { bedtime, riseTime } = getSleepClockTimes(entry);
          return [
            context.formatRowDate(entry.date),
            `${bedtime}–${riseTime}`,
            context.formatMinutes(entry.latencyMin),
            String(entry.wakeups),
            context.formatMinutes(entry.awakeMin),
            formatDuration(calculateSleepMinutes(entry)),
            formatPercent(calculateSleepEfficiency(entry)),
            t('sleep.rating', { rating: entry.rating }),
          ];
        }),
      ),
    ],
  };
}
