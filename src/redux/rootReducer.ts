import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { clockSlice } from './clock/clockSlice';
import { conversationSlice } from './coach/conversationSlice';
import { contentSlice } from './content/contentSlice';
import { feedbackSlice } from './feedback/feedbackSlice';
import { measurementFlowSlice } from './measurement/measurementFlowSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { recordsSlice } from './records/recordsSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { stepsSlice } from './steps/stepsSlice';
import { syncSlice } from './sync/syncSlice';

/** Wraps a slice so that `fields`, or else all of its state, survive a restart. */
export type SlicePersister = <State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  fields?: (keyof State & string)[],
) => Reducer<State>;

export function createRootReducer(
  persistForDevice: SlicePersister,
  persistForUser: SlicePersister,
) {
  return combineReducers({
    account: accountSlice.reducer,
    clock: clockSlice.reducer,
    records: recordsSlice.reducer,
    preferences: persistForDevice(preferencesSlice, ['languageOverride']),
    content: persistForUser(contentSlice, ['content', 'etag']),
    conversation: persistForUser(conversationSlice),
    feedback: persistForUser(feedbackSlice),
    measurementFlow: persistForUser(measurementFlowSlice),
    reminders: persistForUser(remindersSlice, [
      'isEnabled',
      'showsMedicationNames',
      'snoozes',
      'storedTriggers',
    ]),
    steps: persistForUser(stepsSlice),
    sync: persistForUser(syncSlice, ['lastSyncedAt']),
  });
}
