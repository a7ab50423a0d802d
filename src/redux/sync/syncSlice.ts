import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CollectionName } from '../../domain/records';
import { getEntryKey, type RecordEntry } from '../../storage/storedFormat';
import { countDiaryEntries } from '../../sync/diaryEntries';
import { recordsUpdated } from '../records/recordsSlice';

type CollectionCounts = Partial<Record<CollectionName, number>>;

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  hasLastSyncFailed: boolean;
  /** The next run also fetches the content. */
  isContentStale: boolean;
  /** Null until the content is cached and the first pull has ended. */
  lastSyncedAt: string | null;
  /** Counts the current run only. */
  receivedDiaryEntryCount: number;
  /** Pending records and tombstones of every collection. */
  pendingCount: number;
  pendingCounts: CollectionCounts;
  pendingDiaryEntryCount: number;
  rejectedDiaryEntryCount: number;
  /** `<collection>/<id>` of each record that the server refused. */
  rejectedKeys: string[];
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  hasLastSyncFailed: false,
  isContentStale: true,
  lastSyncedAt: null,
  receivedDiaryEntryCount: 0,
  pendingCount: 0,
  pendingCounts: {},
  pendingDiaryEntryCount: 0,
  rejectedDiaryEntryCount: 0,
  rejectedKeys: [],
};

function countByCollection(entries: RecordEntry[]): CollectionCounts {
  const counts: CollectionCounts = {};
  for (const { collection } of entries) {
    counts[collection] = (counts[collection] ?? 0) + 1;
  }
  return counts;
}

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
    syncStarted(state) {
      state.isSyncing = true;
      state.receivedDiaryEntryCount = 0;
    },
    syncPageReceived(state, action: PayloadAction<number>) {
      state.receivedDiaryEntryCount += action.payload;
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
      const { pendingEntries, rejectedEntries } = payload;
      state.pendingCount = pendingEntries.length;
      state.pendingCounts = countByCollection(pendingEntries);
      state.pendingDiaryEntryCount = countDiaryEntries(pendingEntries);
      state.rejectedDiaryEntryCount = countDiaryEntries(rejectedEntries);
      state.rejectedKeys = rejectedEntries.map(getEntryKey);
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
  syncFailed,
  syncPageReceived,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;
export const { selectSyncState, selectHasFirstSyncEnded } = syncSlice.selectors;
