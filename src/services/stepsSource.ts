import type { DateRange, LocalDate } from '../domain/localTime';

/** HealthKit hides a denied read: it reports `granted` and returns no steps. */
export type StepsPermission = 'granted' | 'denied' | 'unknown' | 'unavailable';

export interface StepsSource {
  getPermission(): Promise<StepsPermission>;
  requestPermission(): Promise<StepsPermission>;
  /**
   * Returns the health store's own total for each date in `range` that has steps.
   * Call it after `getPermission` returned `granted`, with today as `range.to`.
   */
  readDailySteps(
    range: DateRange,
    timeZone: string,
  ): Promise<Record<LocalDate, number>>;
  /** Opens the phone's settings for the step permission. */
  openSettings(): Promise<void>;
}
