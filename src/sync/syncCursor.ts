import { COLLECTION_NAMES } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';
import { FORMAT_VERSION } from '../storage/storedFormat';

/** Raise this when a record gains a field, so that phones pull their records again. */
const RECORD_FIELDS_VERSION = 1;

const CURSOR_KEY = 'syncCursor';

/**
 * A cursor is valid only for the data it was earned with. A new collection or
 * field, or a newly unreadable partition, changes the prefix and so restarts
 * the pull.
 */
function getCursorPrefix({ unreadableKeys }: RecordStore): string {
  const parts = [
    FORMAT_VERSION,
    RECORD_FIELDS_VERSION,
    [...COLLECTION_NAMES].sort(),
    [...unreadableKeys].sort(),
  ];
  return `${parts.join(';')}|`;
}

export async function readCursor(store: RecordStore): Promise<string | null> {
  const prefix = getCursorPrefix(store);
  const text = await store.database.enqueueTask(storage =>
    storage.getItem(CURSOR_KEY),
  );
  return text?.startsWith(prefix) ? text.slice(prefix.length) : null;
}

export function writeCursor(store: RecordStore, cursor: string): Promise<void> {
  return store.database.enqueueTask(storage =>
    storage.setItem(CURSOR_KEY, getCursorPrefix(store) + cursor),
  );
}
