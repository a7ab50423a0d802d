import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordStoreUpdate } from '../../storage/RecordStore';
import { applyRecordChanges, type CollectionIndexes } from './monthIndex';

interface RecordsState {
  collections: CollectionIndexes;
  isHistoryLoaded: boolean;
  hasUnreadableData: boolean;
}

const initialState: RecordsState = {
  collections: {},
  isHistoryLoaded: false,
  hasUnreadableData: false,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsUpdated(draft, { payload }: PayloadAction<RecordStoreUpdate>) {
      const state: RecordsState = original(draft) ?? draft;
      return {
        ...state,
        collections: applyRecordChanges(state.collections, payload.changes),
        hasUnreadableData:
          state.hasUnreadableData || payload.unreadableKeys.length > 0,
      };
    },
    historyLoaded(state) {
      state.isHistoryLoaded = true;
    },
    unreadableSliceFound(state) {
      state.hasUnreadableData = true;
    },
  },
  selectors: {
    selectIsHistoryLoaded: state => state.isHistoryLoaded,
    selectHasUnreadableData: state => state.hasUnreadableData,
  },
});

export const { recordsUpdated, historyLoaded, unreadableSliceFound } =
  recordsSlice.actions;
export const { selectIsHistoryLoaded, selectHasUnreadableData } =
  recordsSlice.selectors;
