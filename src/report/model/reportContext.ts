import { lruMemoize } from '@reduxjs/toolkit';
import {
  addDays,
  countDaysBetween,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '../../domain/localTime';
import { createFormatter } from '../../localization/formatter';
import type { en } from '../../localization/en';
import { i18n } from '../../localization/i18n';
import type { Language } from '../../localization/language';
import type { ReportOptions } from '../reportOptions';
import type { AxisLabel, ReportData, Table } from './types';

export const MISSING_VALUE = '–';

const DATE_LABEL_COUNT = 5;

type ColumnName = keyof typeof en.reportDocument.column;

export type ReportContext = ReturnType<typeof createReportContext>;

export function createReportContext(
  data: ReportData,
  options: ReportOptions,
  language: Language,
) {
  const t = i18n.getFixedT(language, 'reportDocument');
  const formatter = createFormatter(language);
  const { range } = options;
  const dayCount = countDaysBetween(range.from, range.to) + 1;

  function getPosition(date: LocalDate, time: LocalTime = '12:00'): number {
    const dayFraction = toMinuteOfDay(time) / MINUTES_PER_DAY;
    return Math.min(
      1,
      (countDaysBetween(range.from, date) + dayFraction) / dayCount,
    );
  }

  function listDateLabels(): AxisLabel[] {
    const labelCount = dayCount <= 7 ? dayCount : DATE_LABEL_COUNT;
    const intervalDays = (dayCount - 1) / Math.max(1, labelCount - 1);
    return Array.from({ length: labelCount }, (_, index) => {
      const date = addDays(range.from, Math.round(index * intervalDays));
      return {
        position: getPosition(date),
        label: formatter.formatDate(
          date,
          dayCount > 180 ? 'medium' : 'dayMonthShort',
        ),
      };
    });
  }

  /** The key order of `columnWeights` is the column order. */
  function createTable(
    title: string,
    columnWeights: Partial<Record<ColumnName, number>>,
    rows: string[][],
  ): Table {
    return {
      title,
      columns: Object.entries(columnWeights).map(([name, weight]) => ({
        label: t(`column.${name as ColumnName}`),
        weight,
      })),
      rows,
      emptyText: t('noEntries'),
    };
  }

  return {
    ...formatter,
    data,
    options,
    language,
    range,
    dayCount,
    t,
    getPosition,
    createTable,
    dateLabels: listDateLabels(),
    // Formatting a date is slow, and consecutive rows share theirs.
    formatRowDate: lruMemoize((date: LocalDate) =>
      formatter.formatDate(date, 'medium'),
    ),
    formatPercent: (percent: number | null) =>
      percent === null ? MISSING_VALUE : t('percent', { percent }),
  };
}
