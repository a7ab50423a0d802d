import type { MeasurementEvent } from '../../domain/measurementFlow';
import { useAppDispatch } from '../../redux/hooks';
import { sendMeasurementEvent } from '../../redux/measurement/measurementThunks';

export function useSendEvent(): (event: MeasurementEvent) => void {
  const dispatch = useAppDispatch();
  return event => dispatch(sendMeasurementEvent(event));
}
