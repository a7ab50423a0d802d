import { useState } from 'react';
import type { CollectionName } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestRecords } from '../../redux/records/recordSelectors';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';

const PAGE_SIZE = 60;

/** Returns the latest records, oldest first. `loadNextPage` adds older ones. */
export function usePagedRecords<Name extends CollectionName>(collection: Name) {
  const [recordLimit, setRecordLimit] = useState(PAGE_SIZE);
  const records = useAppSelector(state =>
    selectLatestRecords(state, collection, recordLimit),
  );
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);

  function loadNextPage() {
    // A short page is the last one only after the history has loaded.
    if (records.length === recordLimit || !isHistoryLoaded) {
      setRecordLimit(recordLimit + PAGE_SIZE);
    }
  }

  return { records, loadNextPage };
}
