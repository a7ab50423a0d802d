import type { Countdown } from '../../domain/measurementStep';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppDispatch } from '../../redux/hooks';
import { refreshMeasurement } from '../../redux/measurement/measurementThunks';

/** Runs `countdown` and advances the flow at zero. `time` is the remainder as `m:ss`. */
export function useFlowCountdown(countdown: Countdown) {
  const dispatch = useAppDispatch();
  const remainingSeconds = useCountdown(countdown, () =>
    dispatch(refreshMeasurement()),
  );
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return {
    remainingSeconds,
    time: `${minutes}:${seconds}`,
    progress: (remainingSeconds * 1000) / countdown.durationMs,
  };
}
