import type { Clock } from '../../src/services/types';

const OFFSET_KEY = 'preview.clockOffsetMs';
const TIME_ZONE_KEY = 'preview.timeZone';

/** The browser's running clock, with an offset and a zone that survive a reload. */
export class PreviewClock implements Clock {
  private readonly browserTimeZone =
    Intl.DateTimeFormat().resolvedOptions().timeZone;

  getNow(): Date {
    return new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY)));
  }

  setNow(now: Date): void {
    if (Number.isNaN(now.getTime())) {
      throw new RangeError('now must be a valid date');
    }
    localStorage.setItem(OFFSET_KEY, String(now.getTime() - Date.now()));
  }

  getTimeZone(): string {
    return localStorage.getItem(TIME_ZONE_KEY) ?? this.browserTimeZone;
  }

  setTimeZone(timeZone: string): void {
    localStorage.setItem(TIME_ZONE_KEY, timeZone);
  }

  reset(): void {
    localStorage.removeItem(OFFSET_KEY);
    localStorage.removeItem(TIME_ZONE_KEY);
  }
}
