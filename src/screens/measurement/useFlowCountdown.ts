import type { Countdown } from '../../domain/measurementStep';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppDispatch } from '../../redux/hooks';
import { refreshMeasurement } from '../../redux/measurement/measurementThunks';

/** Runs `countdown` and advances the flow at zero. */
export function useFlowCountdown(countdown: Countdown) {
  const dispatch = useAppDispatch();
  return useCountdown(countdown, () => dispatch(refreshMeasurement()));
}
