import { DAY_MS } from '../../src/domain/localTime';
import type {
  DoseAction,
  NotificationPermission,
  Reminder,
  ReminderEvent,
  ReminderLabels,
  ReminderObstacle,
  ReminderPayload,
  ReminderScheduler,
} from '../../src/services/reminderScheduler';
import type { Clock } from '../../src/services/types';

const IOS_TRIGGER_LIMIT = 64;

export type FakePlatform = 'android' | 'ios';

export interface FakeTrigger extends Reminder {
  /** An ISO instant in UTC. */
  triggerAt: string;
  /** Still listed, but never fires. */
  isDropped: boolean;
}

/** What the operating system keeps, as JSON. */
export interface FakeReminderState {
  permission: NotificationPermission;
  permissionAnswer: 'granted' | 'denied';
  obstacles: ReminderObstacle[];
  labels: ReminderLabels | null;
  /** Sorted by `triggerAt`. */
  triggers: FakeTrigger[];
  displayed: Reminder[];
}

export interface FakeReminderSchedulerOptions {
  clock: Clock;
  appLifecycle: { isForeground(): boolean };
  platform?: FakePlatform;
  initialState?: Partial<FakeReminderState>;
  onStateChange?: (state: FakeReminderState) => void;
}

/** A phone's notification system. Also runs in the preview, so it has no Jest. */
export class FakeReminderScheduler implements ReminderScheduler {
  readonly platform: FakePlatform;
  readonly openedSettings: (ReminderObstacle | 'permission')[] = [];
  private state: FakeReminderState;
  private handler?: (event: ReminderEvent) => Promise<void>;
  private readonly queuedEvents: ReminderEvent[] = [];
  private timeoutId?: ReturnType<typeof setTimeout>;
  private lastDeliveryMs?: number;

  constructor(private readonly options: FakeReminderSchedulerOptions) {
    this.platform = options.platform ?? 'android';
    this.state = {
      permission: 'granted',
      permissionAnswer: 'granted',
      obstacles: [],
      labels: null,
      triggers: [],
      displayed: [],
      ...options.initialState,
    };
    this.resetTimer();
  }

  async registerLabels(labels: ReminderLabels): Promise<void> {
    this.updateState({ labels });
  }

  async scheduleReminder(
    id: string,
    triggerAt: Date,
    payload: ReminderPayload,
  ): Promise<void> {
    if (triggerAt <= this.options.clock.getNow()) {
      throw new RangeError(
        `triggerAt ${triggerAt.toISOString()} of reminder '${id}' has passed`,
      );
    }
    const trigger = {
      id,
      payload,
      triggerAt: triggerAt.toISOString(),
      isDropped: false,
    };
    const triggers = excludeId(this.getState().triggers, id);
    const index = triggers.findIndex(
      other => other.triggerAt > trigger.triggerAt,
    );
    triggers.splice(index < 0 ? triggers.length : index, 0, trigger);
    // iOS keeps the earliest triggers and discards the others without an error.
    const limit = this.platform === 'ios' ? IOS_TRIGGER_LIMIT : Infinity;
    this.updateState({ triggers: triggers.slice(0, limit) });
  }

  async cancelReminder(id: string): Promise<void> {
    this.updateState({
      triggers: excludeId(this.state.triggers, id),
      displayed: excludeId(this.state.displayed, id),
    });
  }

  async cancelAllReminders(): Promise<void> {
    this.wipeReminders();
  }

  async listScheduledReminders(): Promise<Reminder[]> {
    return this.getTriggers().map(({ id, payload }) => ({ id, payload }));
  }

  async listDisplayedReminders(): Promise<Reminder[]> {
    return this.getDisplayed();
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.state.permission;
  }

  /** Prompts only while the permission is undetermined. */
  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.permission === 'undetermined') {
      this.setPermission(this.state.permissionAnswer);
    }
    return this.state.permission;
  }

  async listObstacles(): Promise<ReminderObstacle[]> {
    return this.state.obstacles;
  }

  async openSettings(topic: ReminderObstacle | 'permission'): Promise<void> {
    this.openedSettings.push(topic);
  }

  setEventHandler(handler: (event: ReminderEvent) => Promise<void>): void {
    this.handler = handler;
    this.queuedEvents.splice(0).forEach(event => handler(event));
  }

  /** Like a terminated app: events are queued until a handler is set again. */
  clearEventHandler(): void {
    this.handler = undefined;
  }

  /** The state at the clock's current time. */
  getState(): FakeReminderState {
    // `scheduleReminder` accepts only future triggers, so nothing falls due while the clock stands still.
    if (this.options.clock.getNow().getTime() !== this.lastDeliveryMs) {
      // Not awaited: the handler may be queued behind this method's caller.
      this.deliverDueReminders();
    }
    return this.state;
  }

  getTriggers(): FakeTrigger[] {
    return this.getState().triggers;
  }

  getDisplayed(): Reminder[] {
    return this.getState().displayed;
  }

  setPermission(permission: NotificationPermission): void {
    this.updateState({ permission });
  }

  setPermissionAnswer(permissionAnswer: 'granted' | 'denied'): void {
    this.updateState({ permissionAnswer });
  }

  /** `channelBlocked` suppresses every notification; the others are only listed. */
  setObstacles(obstacles: ReminderObstacle[]): void {
    this.updateState({ obstacles });
  }

  /** Like a force stop on Android: triggers stay listed but never fire. */
  dropAlarms(): void {
    this.updateState({
      triggers: this.getTriggers().map(trigger => ({
        ...trigger,
        isDropped: true,
      })),
    });
  }

  wipeReminders(): void {
    this.updateState({ triggers: [], displayed: [] });
  }

  /** Presses a notification or one of its buttons, and awaits the handler. */
  async pressNotification(id: string, action?: DoseAction): Promise<void> {
    const displayed = this.getDisplayed();
    const reminder = displayed.find(candidate => candidate.id === id);
    if (!reminder) {
      throw new Error(`No displayed notification has the id '${id}'`);
    }
    if (action && reminder.payload.target.kind !== 'doses') {
      throw new Error(`Notification '${id}' has no action '${action}'`);
    }
    this.updateState({ displayed: excludeId(displayed, id) });
    await this.emitEvent({ ...reminder, type: action ?? 'pressed' });
  }

  /** Applies the clock's time at once, and awaits the `delivered` handlers. */
  async deliverDueReminders(): Promise<void> {
    const nowMs = this.options.clock.getNow().getTime();
    this.lastDeliveryMs = nowMs;
    const { triggers, displayed, permission, obstacles } = this.state;
    const dueTriggers = triggers.filter(
      ({ isDropped, triggerAt }) =>
        !isDropped && Date.parse(triggerAt) <= nowMs,
    );
    const hasExpired = ({ payload: { expiresAt } }: Reminder) =>
      this.platform === 'android' &&
      expiresAt !== null &&
      Date.parse(expiresAt) <= nowMs;
    this.resetTimer();
    if (dueTriggers.length === 0 && !displayed.some(hasExpired)) {
      return;
    }

    const delivered = dueTriggers.map(({ id, payload }) => ({ id, payload }));
    const canDisplay =
      permission === 'granted' && !obstacles.includes('channelBlocked');
    const added = canDisplay ? delivered : [];
    this.updateState({
      triggers: triggers.filter(trigger => !dueTriggers.includes(trigger)),
      displayed: [
        ...displayed.filter(({ id }) => !added.some(next => next.id === id)),
        ...added,
      ].filter(reminder => !hasExpired(reminder)),
    });
    if (
      this.platform === 'android' ||
      (canDisplay && this.options.appLifecycle.isForeground())
    ) {
      for (const reminder of delivered) {
        await this.emitEvent({ ...reminder, type: 'delivered' });
      }
    }
  }

  private async emitEvent(event: ReminderEvent): Promise<void> {
    if (this.handler) {
      await this.handler(event);
    } else if (this.platform === 'android' || event.type !== 'delivered') {
      this.queuedEvents.push(event);
    }
  }

  private updateState(changes: Partial<FakeReminderState>): void {
    const previousTriggerAt = this.getNextTriggerAt();
    this.state = { ...this.state, ...changes };
    this.options.onStateChange?.(this.state);
    if (this.getNextTriggerAt() !== previousTriggerAt) {
      this.resetTimer();
    }
  }

  private getNextTriggerAt(): string | undefined {
    return this.state.triggers.find(({ isDropped }) => !isDropped)?.triggerAt;
  }

  private resetTimer(): void {
    clearTimeout(this.timeoutId);
    const triggerAt = this.getNextTriggerAt();
    if (triggerAt) {
      const delayMs =
        Date.parse(triggerAt) - this.options.clock.getNow().getTime();
      // The upper bound keeps the delay inside setTimeout's 32 bits.
      this.timeoutId = setTimeout(
        () => this.deliverDueReminders(),
        Math.min(Math.max(delayMs, 0), DAY_MS),
      );
    }
  }
}

function excludeId<Item extends Reminder>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}
