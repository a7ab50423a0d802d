import { useState } from 'react';
import type { CollectionName } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestRecords } from '../../redux/records/recordSelectors';

const PAGE_SIZE = 60;

/** Returns the latest records, oldest first. `loadNextPage` adds older ones. */
export function usePagedRecords<Name extends CollectionName>(collection: Name) {
  const [recordLimit, setRecordLimit] = useState(PAGE_SIZE);
  const records = useAppSelector(state =>
    selectLatestRecords(state, collection, recordLimit),
  );

  function loadNextPage() {
    if (records.length === recordLimit) {
      setRecordLimit(recordLimit + PAGE_SIZE);
    }
  }

  return { records, loadNextPage };
}
