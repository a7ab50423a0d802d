import type { DateRange } from '../domain/localTime';

export const REPORT_SECTIONS = [
  'bloodPressure',
  'glucose',
  'sleep',
  'medication',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** The longest range, counting both ends. It admits any three years. */
export const MAX_REPORT_DAY_COUNT = 1096;

export interface ReportOptions {
  range: DateRange;
  sections: ReportSection[];
  includesNotes: boolean;
}
