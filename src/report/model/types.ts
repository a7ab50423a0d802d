import type { ValueScale } from '../../domain/chartScale';
import type { Dose } from '../../domain/doses';
import type { LocalDate, LocalDateTime } from '../../domain/localTime';
import type {
  GlucoseEntry,
  MeasurementSession,
  Medication,
  Profile,
  ProtocolWeek,
  SleepEntry,
} from '../../domain/records';
import type { ColorName } from '../../theme/colors';

/** The lists are oldest first. All but `doses` may extend beyond the range. */
export interface ReportData {
  now: LocalDateTime;
  profile: Profile;
  dateOfBirth: LocalDate;
  sessions: readonly MeasurementSession[];
  protocolWeeks: readonly ProtocolWeek[];
  medications: readonly Medication[];
  doses: readonly Dose[];
  glucoseEntries: readonly GlucoseEntry[];
  sleepEntries: readonly SleepEntry[];
}

export interface Table {
  title: string;
  /** `weight` is the column's share of the width, relative to the others. */
  columns: { label: string; weight: number }[];
  rows: string[][];
  emptyText: string;
}

export interface SummaryTable extends Table {
  /** The end of `rows` that stays on page 1 if not all rows fit. */
  retainedEnd: 'first' | 'last';
  /** The table's share of a full page 1, relative to the others. Default 1. */
  spaceWeight?: number;
}

/** `position` is 0 at the start of the range and 1 at its end. */
export interface AxisLabel {
  position: number;
  label: string;
}

export interface ChartPoint {
  position: number;
  value: number;
}

export type MarkerShape = 'circle' | 'square' | 'triangle' | 'diamond';

export interface ChartSeries {
  label: string;
  color: ColorName;
  marker: MarkerShape;
  /** Null interrupts a line. */
  points: (ChartPoint | null)[];
}

export interface Chart {
  title: string;
  kind: 'lines' | 'dots' | 'bars';
  series: ChartSeries[];
  scale: ValueScale;
  formatValue(value: number): string;
  limits?: { label: string; values: number[] };
  dateLabels: AxisLabel[];
  events: AxisLabel[];
}

export interface DetailSection {
  title: string;
  summary: string;
  chart: Chart;
  tables: Table[];
}

export interface Tile {
  label: string;
  value: string;
}

/** Every text and figure of the report, without layout. */
export interface ReportModel {
  title: string;
  period: string;
  patientLines: string[];
  tiles: Tile[];
  chart: Chart | null;
  summaryTables: SummaryTable[];
  diarySummary: { title: string; lines: string[] } | null;
  /** A section without entries is only named on page 1. */
  sections: DetailSection[];
  noEntriesText: string;
  footer: string;
  formatOmittedRows(rowCount: number): string;
  formatContinuedTitle(title: string): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}
