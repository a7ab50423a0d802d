import type { Storage } from 'redux-persist';
import type { Database } from './Database';
import { FORMAT_VERSION, getOverflowKey } from './storedFormat';

export interface SliceStorageListener {
  onUnreadableValue(key: string): void;
  onReadError(error: unknown): void;
}

/**
 * Returns the redux-persist storage of one slice. redux-persist answers a
 * failed read with empty state and then overwrites the value; this storage
 * never writes to a key that it could not read.
 */
export function createSliceStorage(
  database: Database,
  listener: SliceStorageListener,
): Storage {
  let writableKey: string | null = null;

  async function readValue(key: string): Promise<string | null> {
    const value = await database.enqueueTask(storage => storage.getItem(key));
    if (value === null || isReadableSlice(value)) {
      writableKey = key;
      return value;
    }
    listener.onUnreadableValue(key);
    return readValue(getOverflowKey(key));
  }

  function getWritableKey(): string {
    if (writableKey === null) {
      throw new Error('The slice was not read, so it must not be written.');
    }
    return writableKey;
  }

  return {
    getItem: (key: string) =>
      readValue(key).catch(error => {
        listener.onReadError(error);
        throw error;
      }),
    setItem: (_key: string, value: string) =>
      database.enqueueTask(storage => storage.setItem(getWritableKey(), value)),
    removeItem: () =>
      database.enqueueTask(storage => storage.removeItem(getWritableKey())),
  };
}

/** redux-persist stores a JSON object whose values are JSON texts. */
function isReadableSlice(text: string): boolean {
  try {
    const fields: Record<string, string> = JSON.parse(text);
    const state = Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [name, JSON.parse(value)]),
    );
    return state._persist.version === FORMAT_VERSION;
  } catch {
    return false;
  }
}
