import type { Dose } from '../../domain/doses';
import { toLocalDateTime } from '../../domain/localTime';
import type { CollectionName, RecordOf } from '../../domain/records';
import type { en } from '../../localization/en';
import { i18n } from '../../localization/i18n';
import type { Language } from '../../localization/language';
import type { CsvCell } from './encodeCsv';

type ExportTexts = (typeof en)['dataExport'];

export type TableName = keyof ExportTexts['files'];

export type ColumnName = keyof ExportTexts['columns'];

/** The key order is the column order. All rows of a table have the same keys. */
export type CsvRow = Partial<Record<ColumnName, CsvCell>>;

export interface ExportSource {
  language: Language;
  /** Applies to instants whose record has no zone or offset. */
  timeZone: string;
  listRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[];
  listDoses(): Dose[];
  findItemTitle(itemId: string): string | undefined;
}

export function getTranslator({ language }: ExportSource) {
  return i18n.getFixedT(language, [
    'dataExport',
    'bloodPressure',
    'diaries',
    'doses',
    'glucose',
    'plan',
  ]);
}

export function formatBoolean(
  value: boolean | null,
  source: ExportSource,
): CsvCell {
  return value === null ? null : getTranslator(source)(`boolean.${value}`);
}

/** Returns `YYYY-MM-DD HH:mm`. */
export function formatInstant(
  instant: string | null,
  { timeZone }: ExportSource,
): CsvCell {
  if (instant === null) {
    return null;
  }
  const { date, time } = toLocalDateTime(new Date(instant), timeZone);
  return `${date} ${time}`;
}
