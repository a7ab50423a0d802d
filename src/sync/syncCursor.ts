import { COLLECTION_NAMES } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';
import { FORMAT_VERSION } from '../storage/storedFormat';

/** Raise this when a record gains a field, so that phones pull their records again. */
const RECORD_FIELDS_VERSION = 1;

const CURSOR_KEY = 'syncCursor';

/**
 * A cursor is valid only for the user and the data it was issued for. A new
 * user id, collection or field, or a newly unreadable partition, changes the
 * prefix and so restarts the exchange.
 */
function getCursorPrefix(
  { unreadableKeys }: RecordStore,
  userId: string,
): string {
  const parts = [
    userId,
    FORMAT_VERSION,
    RECORD_FIELDS_VERSION,
    [...COLLECTION_NAMES].sort(),
    [...unreadableKeys].sort(),
  ];
  return `${parts.join(';')}|`;
}

export async function readCursor(
  store: RecordStore,
  userId: string,
): Promise<string | null> {
  const prefix = getCursorPrefix(store, userId);
  const text = await store.database.enqueueTask(storage =>
    storage.getItem(CURSOR_KEY),
  );
  return text?.startsWith(prefix) ? text.slice(prefix.length) : null;
}

export function writeCursor(
  store: RecordStore,
  userId: string,
  cursor: string,
): Promise<void> {
  return store.database.enqueueTask(storage =>
    storage.setItem(CURSOR_KEY, getCursorPrefix(store, userId) + cursor),
  );
}

export function deleteCursor(store: RecordStore): Promise<void> {
  return store.database.enqueueTask(storage => storage.removeItem(CURSOR_KEY));
}
