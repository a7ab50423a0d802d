import type { TFunction } from 'i18next';
import type { ActiveStrategies } from '../domain/adherenceReview';
import type { Dose } from '../domain/doses';
import type { Snoozes } from '../domain/doseSnooze';
import type { DateRange, LocalDate } from '../domain/localTime';
import type { CountdownStep } from '../domain/measurementStep';
import type {
  CollectionName,
  Medication,
  Profile,
  RecordOf,
  SleepTherapy,
} from '../domain/records';
import type { TherapyWeek } from '../domain/sleepTherapy';
import type { Formatter } from '../localization/formatter';
import type { ReminderPayload } from '../services/reminderScheduler';

/** Everything that the schedule depends on. */
export interface ReminderInput {
  /** If false, only the end of a countdown is planned. */
  isEnabled: boolean;
  countdownStep: CountdownStep | null;
  nowMs: number;
  today: LocalDate;
  timeZone: string;
  /** The dates to plan: yesterday to the end of the planning horizon. */
  range: DateRange;
  profile: Profile;
  medications: readonly Medication[];
  /** The doses dated in `range`, by time. */
  doses: readonly Dose[];
  strategies: ActiveStrategies;
  weekStartDate: LocalDate | undefined;
  sleepTherapy: SleepTherapy | undefined;
  /** All weeks of `sleepTherapy`, including future ones. */
  therapyWeeks: readonly TherapyWeek[];
  snoozes: Snoozes;
  /** The last scheduled instant of each reminder with `isTriggerStored`, by id. */
  storedTriggers: Record<string, number>;
  showsMedicationNames: boolean;
  t: TFunction<'notifications'>;
  formatter: Formatter;
  getRefillDate(medicationId: string): LocalDate | null;
  /** Returns the records dated in `range`. */
  listRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[];
}

export interface PlannedReminder extends Pick<
  ReminderPayload,
  'channel' | 'target'
> {
  /** Deterministic, so that scheduling it again replaces its trigger. */
  id: string;
  triggerAtMs: number;
  expiresAtMs: number | null;
  isFollowUp?: boolean;
  /** Saves `triggerAtMs` in `storedTriggers`, for kinds that must not repeat. */
  isTriggerStored?: boolean;
  /** Deferred, since most planned reminders exceed the trigger limit. */
  getText(): Pick<ReminderPayload, 'title' | 'body'>;
}

/**
 * Lists one kind's reminders. It includes past ones that still apply: the
 * reconciler removes every notification that no kind lists.
 */
export type ReminderKind = (input: ReminderInput) => PlannedReminder[];
