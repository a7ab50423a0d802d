import type {
  CollectionName,
  RecordDraft,
  RecordOf,
} from '../../domain/records';
import { buildSavedEntry, buildTombstone } from '../../storage/recordEdits';
import type { EntryReader } from '../../storage/RecordStore';
import type { RecordEntry } from '../../storage/storedFormat';
import { refreshClock } from '../clock/clockThunks';
import type { AppThunk } from '../types';

export function writeEdits(
  buildEntries: (readEntry: EntryReader, now: Date) => RecordEntry[],
): AppThunk<Promise<RecordEntry[]>> {
  return async (dispatch, _getState, context) => {
    const entries = await context.recordStore.writeEntries(readEntry =>
      buildEntries(readEntry, context.services.clock.getNow()),
    );
    // Selectors must never see a record as newer than the clock slice.
    dispatch(refreshClock());
    context.syncScheduler.runAfterEdit();
    return entries;
  };
}

/**
 * Saves the drafts that `buildDrafts` returns in one transaction. It runs
 * inside the write queue, so what it reads cannot change before the write.
 */
export function writeRecords<Name extends CollectionName>(
  collection: Name,
  buildDrafts: (
    readRecord: (id: string) => RecordOf<Name> | undefined,
  ) => RecordDraft<Name>[],
): AppThunk<Promise<RecordOf<Name>[]>> {
  return async dispatch => {
    const entries = await dispatch(
      writeEdits((readEntry, now) =>
        buildDrafts(
          id =>
            (readEntry(collection, id)?.record ?? undefined) as
              RecordOf<Name> | undefined,
        ).map((draft, index) =>
          buildSavedEntry(
            collection,
            draft,
            readEntry(collection, draft.id),
            // Distinct creation times keep a batch in order.
            new Date(now.getTime() + index),
          ),
        ),
      ),
    );
    return entries.map(entry => entry.record as RecordOf<Name>);
  };
}

export function saveRecords<Name extends CollectionName>(
  collection: Name,
  drafts: RecordDraft<Name>[],
): AppThunk<Promise<RecordOf<Name>[]>> {
  return writeRecords(collection, () => drafts);
}

export function saveRecord<Name extends CollectionName>(
  collection: Name,
  draft: RecordDraft<Name>,
): AppThunk<Promise<RecordOf<Name>>> {
  return async dispatch =>
    (await dispatch(saveRecords(collection, [draft])))[0] as RecordOf<Name>;
}

/** Rejects if the record does not exist. */
export function updateRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
  buildDraft: (current: RecordOf<Name>) => RecordDraft<Name>,
): AppThunk<Promise<RecordOf<Name>>> {
  return async dispatch => {
    const [record] = await dispatch(
      writeRecords(collection, readRecord => {
        const current = readRecord(id);
        return current ? [buildDraft(current)] : [];
      }),
    );
    if (!record) {
      throw new Error(`Collection ${collection} has no record ${id}.`);
    }
    return record;
  };
}

export function deleteRecords(
  collection: CollectionName,
  ids: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      writeEdits((readEntry, now) =>
        ids.flatMap(id => {
          const previous = readEntry(collection, id);
          return previous?.record ? [buildTombstone(previous, now)] : [];
        }),
      ),
    );
  };
}

export function deleteRecord(
  collection: CollectionName,
  id: string,
): AppThunk<Promise<void>> {
  return deleteRecords(collection, [id]);
}
