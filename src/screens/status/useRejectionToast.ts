import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';

/** Shows a toast whenever the server refuses another record. */
export function useRejectionToast(): void {
  const { t } = useTranslation('status');
  const rejectedCount = useAppSelector(
    state => selectSyncState(state).rejectedKeys.length,
  );
  const previousCount = useRef(rejectedCount);

  useEffect(() => {
    if (rejectedCount > previousCount.current) {
      displayToast({ kind: 'error', message: t('rejectedToast') });
    }
    previousCount.current = rejectedCount;
  }, [rejectedCount, t]);
}
