import { listOngoingSchedules } from '../../domain/measurementTimes';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';

export function useOngoingSchedules() {
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  return listOngoingSchedules(medications, useAppSelector(selectToday));
}
