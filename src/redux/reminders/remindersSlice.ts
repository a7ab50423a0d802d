import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Snoozes } from '../../domain/doseSnooze';
import type {
  NotificationPermission,
  ReminderObstacle,
  ReminderTarget,
} from '../../services/reminderScheduler';

interface ReminderAccess {
  /** Null until the phone has been asked. */
  permission: NotificationPermission | null;
  obstacles: ReminderObstacle[];
}

interface RemindersState {
  isEnabled: boolean;
  /** Null until the user has answered; names stay hidden until then. */
  showsMedicationNames: boolean | null;
  snoozes: Snoozes;
  /** The last scheduled instant of each reminder that must not repeat, by id. */
  storedTriggers: Record<string, number>;
  access: ReminderAccess;
  nextReminderAt: string | null;
  /** What a pressed notification asks the navigator to open. */
  pendingTarget: ReminderTarget | null;
}

const initialState: RemindersState = {
  isEnabled: true,
  showsMedicationNames: null,
  snoozes: {},
  storedTriggers: {},
  access: { permission: null, obstacles: [] },
  nextReminderAt: null,
  pendingTarget: null,
};

/** The reminder state of this phone; settings that follow the user are in the profile. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersToggled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
    nameVisibilityChosen(state, action: PayloadAction<boolean>) {
      state.showsMedicationNames = action.payload;
    },
    snoozesChanged(state, action: PayloadAction<Snoozes>) {
      state.snoozes = action.payload;
    },
    storedTriggersChanged(
      state,
      action: PayloadAction<Record<string, number>>,
    ) {
      state.storedTriggers = action.payload;
    },
    reminderAccessRead(state, action: PayloadAction<ReminderAccess>) {
      state.access = action.payload;
    },
    remindersReconciled(state, action: PayloadAction<string | null>) {
      state.nextReminderAt = action.payload;
    },
    pendingTargetChanged(state, action: PayloadAction<ReminderTarget | null>) {
      state.pendingTarget = action.payload;
    },
  },
  selectors: {
    selectReminderState: state => state,
    selectSnoozes: state => state.snoozes,
  },
});

export const {
  nameVisibilityChosen,
  pendingTargetChanged,
  reminderAccessRead,
  remindersReconciled,
  remindersToggled,
  snoozesChanged,
  storedTriggersChanged,
} = remindersSlice.actions;
export const { selectReminderState, selectSnoozes } = remindersSlice.selectors;
