import { Appearance } from 'react-native';
import { toLocalDateTime } from '../src/domain/localTime';
import type {
  DoseAction,
  NotificationPermission,
  ReminderObstacle,
} from '../src/services/reminderScheduler';
import type { StepsPermission } from '../src/services/stepsSource';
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
  reminderScheduler,
  stepsSource,
}: PreviewServices) {
  /** A phone's settings are changed with the app in the background. */
  function runInBackground(changeSetting: () => void) {
    const wasForeground = appLifecycle.isForeground();
    appLifecycle.setForeground(false);
    changeSetting();
    reminderScheduler.deliverDueReminders();
    appLifecycle.setForeground(wasForeground);
  }

  function setNow(now: Date | string | number) {
    runInBackground(() => clock.setNow(new Date(now)));
  }

  function getToday() {
    return toLocalDateTime(clock.getNow(), clock.getTimeZone()).date;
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
    getReminderState: () => reminderScheduler.getState(),
    getOpenedSettings: () => reminderScheduler.openedSettings,
    setNotificationPermission: (permission: NotificationPermission) =>
      runInBackground(() => reminderScheduler.setPermission(permission)),
    setPermissionAnswer: (answer: 'granted' | 'denied') =>
      reminderScheduler.setPermissionAnswer(answer),
    setObstacles: (obstacles: ReminderObstacle[]) =>
      runInBackground(() => reminderScheduler.setObstacles(obstacles)),
    pressNotification: (id: string, action?: DoseAction) => {
      // On Android a press opens the app, and a button does not.
      if (!action) {
        appLifecycle.setForeground(true);
      }
      return reminderScheduler.pressNotification(id, action);
    },
    getStepsState: () => stepsSource.getState(),
    getStepsToday: () => stepsSource.getState().dailySteps[getToday()] ?? 0,
    setSteps: (stepCount: number, date = getToday()) =>
      runInBackground(() => stepsSource.setSteps(date, stepCount)),
    setStepsPermission: (permission: StepsPermission) =>
      runInBackground(() => stepsSource.setPermission(permission)),
    setStepsPermissionAnswer: (answer: 'granted' | 'denied') =>
      stepsSource.setPermissionAnswer(answer),
    setColorScheme: (colorScheme: 'light' | 'dark') =>
      Appearance.setColorScheme(colorScheme),
    restartApp: () => location.reload(),
  };
}
