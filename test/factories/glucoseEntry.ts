import { createRandomId } from '../../src/domain/recordIds';
import type { GlucoseEntry } from '../../src/domain/records';

export function buildGlucoseEntry(
  overrides: Partial<GlucoseEntry> = {},
): GlucoseEntry {
  const takenAt = overrides.takenAt ?? '2027-01-11T06:45:00.000Z';
  return {
    id: createRandomId(),
    valueMmol: 6.4,
    context: 'fasting',
    takenAt,
    utcOffsetMinutes: 60,
    createdAt: takenAt,
    updatedAt: takenAt,
    ...overrides,
  };
}
