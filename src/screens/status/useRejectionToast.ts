import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import { useAppSelector } from '../../redux/hooks';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { selectSyncState } from '../../redux/sync/syncSlice';

/** Shows a toast whenever the server refuses another record. */
export function useRejectionToast(): void {
  const { t } = useTranslation('status');
  // Until the history has loaded, the count also rises with earlier rejections.
  const rejectedCount = useAppSelector(state =>
    selectIsHistoryLoaded(state)
      ? selectSyncState(state).rejectedKeys.length
      : null,
  );
  const previousCount = useRef(rejectedCount);

  useEffect(() => {
    if (rejectedCount === null) {
      return;
    }
    if (rejectedCount > (previousCount.current ?? rejectedCount)) {
      displayToast({ kind: 'error', message: t('rejectedToast') });
    }
    previousCount.current = rejectedCount;
  }, [rejectedCount, t]);
}
