import type { LocalDate } from '../../domain/localTime';
import type { SharedFile } from '../../services/files';
import {
  listAdherenceReviewRows,
  listGoalProgressRows,
  listGoalRows,
  listLessonRows,
  listMessageRows,
  listProfileRows,
  listProtocolWeekRows,
  listSleepTherapyRows,
} from './coachingRows';
import {
  getTranslator,
  type ColumnName,
  type CsvRow,
  type ExportSource,
  type TableName,
} from './csvTable';
import {
  listDoseRows,
  listGlucoseRows,
  listMedicationRows,
  listReadingRows,
  listSleepRows,
} from './diaryRows';
import { encodeCsv } from './encodeCsv';

const TABLES: Record<TableName, (source: ExportSource) => CsvRow[]> = {
  bloodPressure: listReadingRows,
  glucose: listGlucoseRows,
  sleep: listSleepRows,
  medications: listMedicationRows,
  doses: listDoseRows,
  protocolWeeks: listProtocolWeekRows,
  sleepTherapies: listSleepTherapyRows,
  adherenceReviews: listAdherenceReviewRows,
  goals: listGoalRows,
  goalProgress: listGoalProgressRows,
  lessons: listLessonRows,
  conversation: listMessageRows,
  profile: listProfileRows,
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** Returns null for a table without rows. */
export function buildCsvFile(
  tableName: TableName,
  source: ExportSource,
  today: LocalDate,
): SharedFile | null {
  const rows = TABLES[tableName](source);
  if (!rows[0]) {
    return null;
  }
  const t = getTranslator(source);
  const columnNames = Object.keys(rows[0]) as ColumnName[];
  return {
    fileName: `Ebbwell-${t(`files.${tableName}`)}-${today}.csv`,
    mimeType: 'text/csv',
    bytes: encodeCsv(
      [
        columnNames.map(name => t(`columns.${name}`)),
        ...rows.map(row => columnNames.map(name => row[name] ?? null)),
      ],
      source.language,
    ),
  };
}
