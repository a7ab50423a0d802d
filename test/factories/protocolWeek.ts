import { listDates, type LocalDate } from '../../src/domain/localTime';
import {
  getProtocolWeekRange,
  SLOT_NAMES,
} from '../../src/domain/protocolWeek';
import { createNaturalId } from '../../src/domain/recordIds';
import type { ProtocolWeek } from '../../src/domain/records';
import { buildSession } from './measurementSession';

const CREATED_AT = '2026-11-01T09:00:00.000Z';

export function buildProtocolWeek(startDate: LocalDate): ProtocolWeek {
  return {
    id: createNaturalId('protocolWeek', startDate),
    startDate,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** Returns one session for each of the 14 slots, in time order. */
export function buildWeekSessions(
  startDate: LocalDate,
  avgSys = 128,
  avgDia = 80,
) {
  return listDates(getProtocolWeekRange(startDate)).flatMap(date =>
    SLOT_NAMES.map(slot => buildSession({ date, slot, avgSys, avgDia })),
  );
}
