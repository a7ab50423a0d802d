import type { PreviewServices } from './standIns/createPreviewServices';

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** Set by the phone page, for the control panel and for Playwright. */
    preview: PreviewControls;
  }
}

export function createPreviewControls({
  appLifecycle,
  clock,
  network,
}: PreviewServices) {
  /** A phone's clock is changed in its settings, with the app in the background. */
  function runInBackground(changeClock: () => void) {
    const wasForeground = appLifecycle.isForeground();
    appLifecycle.setForeground(false);
    changeClock();
    appLifecycle.setForeground(wasForeground);
  }

  function setNow(now: Date | string | number) {
    runInBackground(() => clock.setNow(new Date(now)));
  }

  return {
    getNow: () => clock.getNow(),
    setNow,
    advanceClock: (durationMs: number) =>
      setNow(clock.getNow().getTime() + durationMs),
    resetClock: () => runInBackground(() => clock.reset()),
    getTimeZone: () => clock.getTimeZone(),
    setTimeZone: (timeZone: string) =>
      runInBackground(() => clock.setTimeZone(timeZone)),
    isOnline: () => network.isOnline(),
    setOnline: (isOnline: boolean) => network.setOnline(isOnline),
    isForeground: () => appLifecycle.isForeground(),
    setForeground: (isForeground: boolean) =>
      appLifecycle.setForeground(isForeground),
    restartApp: () => location.reload(),
  };
}
