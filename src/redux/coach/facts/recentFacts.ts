import type { AreaFacts } from '../../../coach/facts';
import { summarizeAdherence } from '../../../domain/adherence';
import { getDisplayCategory } from '../../../domain/bloodPressure';
import { calculateBloodPressureStatistics } from '../../../domain/bloodPressureStatistics';
import { addDays, getTrailingRange } from '../../../domain/localTime';
import { calculateSleepStatistics } from '../../../domain/sleepStatistics';
import { createFormatter } from '../../../localization/formatter';
import { selectToday } from '../../clock/clockSlice';
import { selectDoses } from '../../doses/doseSelectors';
import { selectLanguage } from '../../preferences/preferencesSlice';
import { selectRecordsInRange } from '../../records/recordSelectors';
import type { RootState } from '../../types';

const DAY_COUNT = 7;

export function selectRecentFacts(state: RootState): AreaFacts<'recent'> {
  const range = getTrailingRange(selectToday(state), DAY_COUNT);
  const { from, to } = range;
  const { average, sessionCount } = calculateBloodPressureStatistics(
    selectRecordsInRange(
      state,
      'measurementSessions',
      addDays(from, -1),
      addDays(to, 1),
    ),
    range,
  );
  const sleep = calculateSleepStatistics(
    selectRecordsInRange(state, 'sleepEntries', from, to),
    range,
  );
  const { formatDuration } = createFormatter(selectLanguage(state));
  return {
    recentAdherencePercent: summarizeAdherence(
      selectDoses(state, from, to),
      range,
    ).percent,
    recentCategory: average && getDisplayCategory(average.sys, average.dia),
    recentDia: average?.dia ?? null,
    recentSessionCount: sessionCount,
    recentSleepDuration:
      sleep.averageSleepMinutes === null
        ? null
        : formatDuration(sleep.averageSleepMinutes),
    recentSleepEfficiency: sleep.averageEfficiency,
    recentSleepEntryCount: sleep.entryCount,
    recentSys: average?.sys ?? null,
  };
}
