import type { DateRange } from '../domain/localTime';

export const REPORT_SECTIONS = [
  'bloodPressure',
  'glucose',
  'sleep',
  'medication',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** The longest range, counting both ends. It admits a leap year. */
export const MAX_REPORT_DAY_COUNT = 366;

export interface ReportOptions {
  range: DateRange;
  sections: ReportSection[];
  includesNotes: boolean;
}
