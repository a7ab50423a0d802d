import type { CollectionName, RecordOf } from '../domain/records';
import { useAppDispatch } from '../redux/hooks';
import { deleteRecord, writeRecords } from '../redux/records/recordThunks';
import { useSaveAction } from './useSaveAction';
import { useUndoToast } from './useUndoToast';

/** `deleteWithUndo(record, message)` resolves to whether the deletion succeeded. Undo outlives the screen. */
export function useDeleteWithUndo<Name extends CollectionName>(
  collection: Name,
) {
  const dispatch = useAppDispatch();
  const displayUndoToast = useUndoToast();
  const { save, isSaving } = useSaveAction(
    async (record: RecordOf<Name>, message: string) => {
      await dispatch(deleteRecord(collection, record.id));
      displayUndoToast(message, () =>
        // A record with a natural id may have been entered again in the meantime.
        dispatch(
          writeRecords(collection, readRecord =>
            readRecord(record.id) ? [] : [record],
          ),
        ),
      );
    },
  );
  return { deleteWithUndo: save, isDeleting: isSaving };
}
