import { HttpStatusCode } from 'axios';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { EntryReader, RecordStore } from '../storage/RecordStore';
import {
  getEntryKey,
  type RecordEntry,
  type SyncStatus,
} from '../storage/storedFormat';
import { markAllPending } from './markAllPending';
import { deleteCursor, readCursor, writeCursor } from './syncCursor';
import { buildSyncRequest, readSyncResponse } from './syncMessages';

const MAX_BATCH_SIZE = 500;

/** Pushes every loaded pending record and pulls every change, page by page. */
export async function exchangeRecords(
  store: RecordStore,
  api: Pick<ApiClient, 'exchangeChanges'>,
  userId: string,
  onPageReceived: (entries: RecordEntry[]) => void,
): Promise<void> {
  let cursor = await readCursor(store, userId);
  if (cursor === null) {
    // The cursor may name an unreadable partition that is not loaded yet.
    await store.loadHistory();
    cursor = await readCursor(store, userId);
  }
  if (cursor === null) {
    // Without a cursor the server cannot report a restored backup, so it may
    // lack any record. Repeated after a crash, until a cursor is stored.
    await markAllPending(store);
  }
  let batchSize = MAX_BATCH_SIZE;
  let hasMore = true;

  while (hasMore || store.listPendingEntries().length > 0) {
    const sent = store.listPendingEntries().slice(0, batchSize);
    try {
      const response = await api.exchangeChanges(
        buildSyncRequest(cursor, sent),
      );
      const received = readSyncResponse(response);
      await store.writeEntries(read => mergeResponse(sent, received, read));
      if (response.cursor !== cursor) {
        await writeCursor(store, userId, response.cursor);
      }
      ({ cursor, hasMore } = response);
      onPageReceived(received);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.code === 'cursor_expired' && cursor !== null) {
        await deleteCursor(store);
        return exchangeRecords(store, api, userId, onPageReceived);
      }
      if (error.status === HttpStatusCode.PayloadTooLarge && sent.length > 1) {
        batchSize = Math.ceil(sent.length / 2);
        continue;
      }
      const rejected = findRejectedEntries(error, sent);
      if (rejected.length === 0) {
        throw error;
      }
      await store.writeEntries(read =>
        markUnchanged(rejected, 'rejected', read),
      );
    }
  }
}

function findRejectedEntries(error: ApiError, sent: RecordEntry[]) {
  if (error.status === HttpStatusCode.PayloadTooLarge) {
    return sent;
  }
  const invalidKeys = new Set(error.invalidRecords.map(getEntryKey));
  return sent.filter(entry => invalidKeys.has(getEntryKey(entry)));
}

/** An entry that was edited while its request was under way stays pending. */
function markUnchanged(
  sent: RecordEntry[],
  syncStatus: SyncStatus,
  readEntry: EntryReader,
): RecordEntry[] {
  return sent
    .filter(entry => readEntry(entry.collection, entry.id) === entry)
    .map(entry => ({ ...entry, syncStatus }));
}

function mergeResponse(
  sent: RecordEntry[],
  received: RecordEntry[],
  readEntry: EntryReader,
): RecordEntry[] {
  const merged = new Map(
    markUnchanged(sent, 'synced', readEntry).map(entry => [
      getEntryKey(entry),
      entry,
    ]),
  );
  for (const entry of received) {
    const key = getEntryKey(entry);
    const local = merged.get(key) ?? readEntry(entry.collection, entry.id);
    const hasLaterLocalEdit =
      local &&
      local.syncStatus !== 'synced' &&
      local.updatedAt > entry.updatedAt;
    if (!hasLaterLocalEdit) {
      merged.set(key, entry);
    }
  }
  return [...merged.values()];
}
