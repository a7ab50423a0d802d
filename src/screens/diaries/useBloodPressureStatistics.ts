import { useMemo } from 'react';
import { calculateBloodPressureStatistics } from '../../domain/bloodPressureStatistics';
import { addDays, type DateRange } from '../../domain/localTime';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';

export function useBloodPressureStatistics({ from, to }: DateRange) {
  // Sessions are indexed by protocol day, up to one day off the calendar date.
  const sessions = useAppSelector(state =>
    selectRecordsInRange(
      state,
      'measurementSessions',
      addDays(from, -1),
      addDays(to, 1),
    ),
  );
  return useMemo(
    () => calculateBloodPressureStatistics(sessions, { from, to }),
    [sessions, from, to],
  );
}
