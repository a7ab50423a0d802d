import { calculateSessionAverage } from '../../src/domain/bloodPressure';
import {
  getUtcOffsetMinutes,
  resolveLocalTime,
  type LocalTime,
} from '../../src/domain/localTime';
import { createRandomId } from '../../src/domain/recordIds';
import type { BpReading, MeasurementSession } from '../../src/domain/records';
import { DEFAULT_TIME_ZONE } from '../fakes/FakeClock';

const DEFAULT_TIMES = { morning: '07:30', evening: '19:30', other: '13:00' };

interface SessionOptions extends Partial<Omit<MeasurementSession, 'readings'>> {
  readings?: Partial<BpReading>[];
  /** Wall-clock time in `DEFAULT_TIME_ZONE`; by default the slot's usual time. */
  time?: LocalTime;
}

/** Derives timestamps from `date` and `time`, and averages from `readings`. */
export function buildSession({
  date = '2027-01-11',
  slot = 'morning',
  time = DEFAULT_TIMES[slot],
  readings: readingOverrides = [{}, {}],
  ...overrides
}: SessionOptions = {}): MeasurementSession {
  const instant = resolveLocalTime(date, time, DEFAULT_TIME_ZONE);
  const startedAt = overrides.startedAt ?? instant.toISOString();
  const readings = readingOverrides.map<BpReading>(reading => ({
    id: createRandomId(),
    sys: overrides.avgSys ?? 128,
    dia: overrides.avgDia ?? 80,
    pulse: overrides.avgPulse ?? 68,
    arm: 'left',
    takenAt: startedAt,
    note: null,
    ...reading,
  }));
  return {
    id: createRandomId(),
    createdAt: startedAt,
    updatedAt: startedAt,
    startedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(instant, DEFAULT_TIME_ZONE),
    date,
    slot,
    readings,
    ...calculateSessionAverage(readings),
    ...overrides,
  };
}
