import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Database } from '../storage/Database';
import {
  createSliceStorage,
  type SliceStorageListener,
} from '../storage/sliceStorage';
import { FORMAT_VERSION } from '../storage/storedFormat';
import type { SlicePersister } from './rootReducer';

export function createSlicePersister(
  database: Database,
  listener: SliceStorageListener & { onWriteError(error: Error): void },
): SlicePersister {
  return <State extends object>(
    slice: { name: string; reducer: Reducer<State> },
    fields?: string[],
  ) =>
    // The cast hides redux-persist's own `_persist` field from the state type.
    persistReducer(
      {
        key: slice.name,
        keyPrefix: 'slices/',
        version: FORMAT_VERSION,
        storage: createSliceStorage(database, listener),
        whitelist: fields,
        // After the default timeout, a slow read would rehydrate empty state.
        timeout: 0,
        writeFailHandler: listener.onWriteError,
      },
      slice.reducer,
    ) as unknown as Reducer<State>;
}
