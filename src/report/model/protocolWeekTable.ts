import {
  formatBloodPressure,
  type SessionAverage,
} from '../../domain/bloodPressure';
import type { ProtocolWeekSummary } from '../../domain/protocolWeek';
import { summarizeProtocolWeeks } from '../../domain/protocolWeekReview';
import { formatCategory } from './bloodPressureContent';
import { MISSING_VALUE, type ReportContext } from './reportContext';
import type { SummaryTable } from './types';

function formatAverage(average: SessionAverage | null): string {
  return average
    ? formatBloodPressure({ sys: average.avgSys, dia: average.avgDia })
    : MISSING_VALUE;
}

/** Only a completed week has a category: any other average is provisional. */
function formatOutcome(
  context: ReportContext,
  { status, average }: ProtocolWeekSummary,
): string {
  return status === 'completed' && average
    ? formatCategory(context, { sys: average.avgSys, dia: average.avgDia })
    : context.t(status === 'active' ? 'weeks.active' : 'weeks.incomplete');
}

export function buildProtocolWeekTable(context: ReportContext): SummaryTable {
  const { t, data, range, createTable, formatDateRange } = context;
  const weeks = summarizeProtocolWeeks(
    range,
    data.protocolWeeks,
    data.sessions,
    data.now,
    data.profile,
  );
  return {
    ...createTable(
      t('weeks.title'),
      {
        week: 1.5,
        sessions: 1,
        average: 1,
        morning: 1,
        evening: 1,
        category: 1.1,
      },
      weeks.map(week => [
        formatDateRange(week.range),
        t('weeks.sessionCount', {
          validCount: week.validSessionCount,
          slotCount: week.slots.length,
        }),
        formatAverage(week.average),
        formatAverage(week.slotAverages.morning),
        formatAverage(week.slotAverages.evening),
        formatOutcome(context, week),
      ]),
    ),
    retainedEnd: 'last',
  };
}
