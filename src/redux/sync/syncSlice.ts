import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CollectionName } from '../../domain/records';
import { recordsUpdated } from '../records/recordsSlice';

type PendingCounts = Partial<Record<CollectionName, number>>;

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  hasLastSyncFailed: boolean;
  /** The next run also fetches the content. */
  isContentStale: boolean;
  /** Null until the content is cached and the first pull has ended. */
  lastSyncedAt: string | null;
  /** Records that the current run has pulled. */
  receivedCount: number;
  pendingCount: number;
  pendingCounts: PendingCounts;
  /** `<collection>/<id>` of each record that the server refused. */
  rejectedKeys: string[];
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  hasLastSyncFailed: false,
  isContentStale: true,
  lastSyncedAt: null,
  receivedCount: 0,
  pendingCount: 0,
  pendingCounts: {},
  rejectedKeys: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    contentInvalidated(state) {
      state.isContentStale = true;
    },
    contentFetchStarted(state) {
      state.isContentStale = false;
    },
    pendingEntriesCounted(state, action: PayloadAction<PendingCounts>) {
      state.pendingCounts = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
      state.receivedCount = 0;
    },
    syncPageReceived(state, action: PayloadAction<number>) {
      state.receivedCount += action.payload;
    },
    syncSucceeded(state, action: PayloadAction<string>) {
      state.isSyncing = false;
      state.hasLastSyncFailed = false;
      state.lastSyncedAt = action.payload;
    },
    syncFailed(state) {
      state.isSyncing = false;
      state.hasLastSyncFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsUpdated, (state, { payload }) => {
      state.pendingCount = payload.pendingCount;
      state.rejectedKeys = payload.rejectedKeys;
    });
  },
  selectors: {
    selectSyncState: state => state,
    selectHasFirstSyncEnded: state => state.lastSyncedAt !== null,
  },
});

export const {
  connectivityChanged,
  contentFetchStarted,
  contentInvalidated,
  pendingEntriesCounted,
  syncFailed,
  syncPageReceived,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;
export const { selectSyncState, selectHasFirstSyncEnded } = syncSlice.selectors;
