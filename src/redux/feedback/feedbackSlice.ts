import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedPicture } from '../../services/files';
import type { RefusalCode } from './feedbackRules';

export interface Feedback {
  id: string;
  text: string;
  createdAt: string;
  appVersion: string;
  picture: PickedPicture | null;
  /** Once set, the feedback is not sent until the user submits it again. */
  refusalCode: RefusalCode | null;
}

const initialState: { queue: Feedback[] } = { queue: [] };

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    feedbackStored(state, { payload }: PayloadAction<Feedback>) {
      state.queue = [
        ...state.queue.filter(({ id }) => id !== payload.id),
        payload,
      ];
    },
    feedbackRemoved(state, { payload }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    selectFeedbackQueue: state => state.queue,
    selectFeedbackById: (state, feedbackId: string) =>
      state.queue.find(({ id }) => id === feedbackId),
    selectRefusedFeedback: state =>
      state.queue.find(({ refusalCode }) => refusalCode !== null),
    selectPendingFeedbackCount: state =>
      state.queue.filter(({ refusalCode }) => refusalCode === null).length,
  },
});

export const { feedbackRemoved, feedbackStored } = feedbackSlice.actions;
export const {
  selectFeedbackById,
  selectFeedbackQueue,
  selectRefusedFeedback,
  selectPendingFeedbackCount,
} = feedbackSlice.selectors;
