import type { Clock } from '../../src/services/types';

export const DEFAULT_NOW = '2027-01-12T07:30:00+01:00';
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Installs Jest's fake timers, so the time and all timers advance together. */
export class FakeClock implements Clock {
  constructor(
    now: Date | string = DEFAULT_NOW,
    private timeZone = DEFAULT_TIME_ZONE,
  ) {
    jest.useFakeTimers({
      now: new Date(now),
      doNotFake: ['nextTick', 'queueMicrotask'],
    });
  }

  getNow(): Date {
    return new Date();
  }

  /** Sets the time without firing timers, as when the app was suspended. */
  setNow(now: Date | string): void {
    jest.setSystemTime(new Date(now));
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }
}
