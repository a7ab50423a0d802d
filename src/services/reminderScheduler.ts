import type { LocalDate } from '../domain/localTime';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A phone setting that can block or delay reminders although they are permitted. */
export type ReminderObstacle =
  'channelBlocked' | 'exactAlarmDenied' | 'batteryRestricted';

export type ReminderChannel = 'doses' | 'measurements' | 'general';

export type DoseAction = 'taken' | 'skipped' | 'later';

/** What a press on the notification opens. */
export type ReminderTarget =
  | { kind: 'doses'; doseIds: string[]; date: LocalDate }
  | { kind: 'measurement' }
  | { kind: 'medication'; medicationId: string }
  | { kind: 'sleepEntry'; date: LocalDate }
  | { kind: 'sleepTherapy' }
  | { kind: 'home' };

export interface ReminderPayload {
  userId: string;
  channel: ReminderChannel;
  title: string;
  body: string;
  /** A `doses` target gets the buttons Taken, Skipped and Later. */
  target: ReminderTarget;
  /** Android removes the notification at this instant. */
  expiresAt: string | null;
}

export interface Reminder {
  id: string;
  payload: ReminderPayload;
}

export interface ReminderEvent extends Reminder {
  type: 'delivered' | 'pressed' | DoseAction;
}

/** The phone shows these in its settings and on the buttons. */
export interface ReminderLabels {
  channels: Record<ReminderChannel, string>;
  actions: Record<DoseAction, string>;
}

export interface ReminderScheduler {
  /** Creates or renames the channels and buttons. Precedes any scheduling. */
  registerLabels(labels: ReminderLabels): Promise<void>;
  /** Replaces a trigger with the same `id`. Rejects if `triggerAt` has passed. */
  scheduleReminder(
    id: string,
    triggerAt: Date,
    payload: ReminderPayload,
  ): Promise<void>;
  /** Removes the pending trigger and the displayed notification. */
  cancelReminder(id: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** May name triggers that Android has dropped, and overdue ones. */
  listScheduledReminders(): Promise<Reminder[]>;
  listDisplayedReminders(): Promise<Reminder[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listObstacles(): Promise<ReminderObstacle[]>;
  openSettings(topic: ReminderObstacle | 'permission'): Promise<void>;
  /**
   * Sets the one handler of all events, including the press that launched the
   * app. A headless task stays alive until the handler's promise settles.
   */
  setEventHandler(handler: (event: ReminderEvent) => Promise<void>): void;
}
