import { useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import { getRemainingSeconds, type Countdown } from '../domain/measurementStep';
import { useServices } from '../services/ServicesContext';

// Shorter than a second, so timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 250;

/**
 * Returns the remainder of `countdown` in seconds, as `m:ss` (`time`) and as a
 * ratio (`progress`), read from the clock because timers stop in the background.
 * Keeps the screen awake while mounted, and vibrates and calls `onFinish` at zero.
 */
export function useCountdown(
  { endsAtMs, durationMs }: Countdown,
  onFinish: () => void,
) {
  const services = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(
      { endsAtMs, durationMs },
      services.clock.getNow().getTime(),
    ),
  );
  const notifyFinish = useEffectEvent(onFinish);

  useEffect(() => {
    services.setKeepAwake(true);
    return () => services.setKeepAwake(false);
  }, [services]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const nowMs = services.clock.getNow().getTime();
      const seconds = getRemainingSeconds({ endsAtMs, durationMs }, nowMs);
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(intervalId);
        Vibration.vibrate();
        notifyFinish();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [services, endsAtMs, durationMs]);

  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return {
    remainingSeconds,
    time: `${minutes}:${seconds}`,
    progress: (remainingSeconds * 1000) / durationMs,
  };
}
