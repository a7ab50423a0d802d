import { ApiError } from '../../api/apiError';
import type { CollectionName } from '../../domain/records';
import type { Unsubscribe } from '../../services/types';
import { DatabaseClosedError } from '../../storage/Database';
import { countDiaryEntries } from '../../sync/diaryEntries';
import { exchangeRecords } from '../../sync/exchangeRecords';
import { LiveUpdates } from '../../sync/LiveUpdates';
import type { SyncResult } from '../../sync/SyncScheduler';
import { selectIsSignedIn, selectUser } from '../account/accountSlice';
import { contentFetched, selectContentEtag } from '../content/contentSlice';
import { historyLoaded } from '../records/recordsSlice';
import type { AppThunk } from '../types';
import {
  connectivityChanged,
  contentFetchStarted,
  contentInvalidated,
  selectSyncState,
  syncFailed,
  syncPageReceived,
  syncStarted,
  syncSucceeded,
} from './syncSlice';

/** Syncs records and content. The sync slice holds the outcome once this resolves. */
export function requestSync(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncScheduler }) => {
    dispatch(contentInvalidated());
    return syncScheduler.runNow();
  };
}

/** One run for the sync scheduler. */
export function runSync(): AppThunk<Promise<SyncResult>> {
  return async (
    dispatch,
    getState,
    { api, feedbackScheduler, recordStore, services },
  ) => {
    const user = selectUser(getState());
    if (!user) {
      return { shouldRetry: false };
    }
    dispatch(syncStarted());
    try {
      // A background task is short; the next foreground run sends what older months hold.
      if (services.appLifecycle.isForeground()) {
        await recordStore.loadHistory();
        dispatch(historyLoaded());
      }
      await exchangeRecords(recordStore, api, user.id, entries =>
        dispatch(syncPageReceived(countDiaryEntries(entries))),
      );
      // Not awaited: a slow or failed upload must not affect this run.
      feedbackScheduler.runNow();
      await dispatch(refreshContent());
      await dispatch(renewTokenDaily());
      dispatch(syncSucceeded(services.clock.getNow().toISOString()));
      return { shouldRetry: false };
    } catch (error) {
      dispatch(syncFailed());
      if (!(
        error instanceof ApiError || error instanceof DatabaseClosedError
      )) {
        services.crashReporter.reportError(error);
      }
      return {
        // Only a new sign-in helps after the token was rejected.
        shouldRetry: selectIsSignedIn(getState()),
        retryAfterMs: error instanceof ApiError ? error.retryAfterMs : 0,
      };
    }
  };
}

/** Marks a rejected record or deletion as pending again, unchanged. */
export function resendRejectedEntry(
  collection: CollectionName,
  id: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { recordStore, syncScheduler }) => {
    await recordStore.writeEntries(readEntry => {
      const entry = readEntry(collection, id);
      return entry?.syncStatus === 'rejected'
        ? [{ ...entry, syncStatus: 'pending' }]
        : [];
    });
    syncScheduler.runAfterEdit();
  };
}

function refreshContent(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (!selectSyncState(getState()).isContentStale) {
      return;
    }
    // Before the request, so that an invalidation during it is not lost.
    dispatch(contentFetchStarted());
    try {
      const result = await api.fetchContent(selectContentEtag(getState()));
      if (result) {
        dispatch(contentFetched(result));
      }
    } catch (error) {
      dispatch(contentInvalidated());
      throw error;
    }
  };
}

function renewTokenDaily(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api, replaceToken, services }) => {
    const { lastSyncedAt } = selectSyncState(getState());
    const utcDate = services.clock.getNow().toISOString().slice(0, 10);
    if (lastSyncedAt !== null && !lastSyncedAt.startsWith(utcDate)) {
      await replaceToken((await api.renewToken()).token);
    }
  };
}

/** Syncs on the server's events while signed in, online and in the foreground. */
export function watchLiveUpdates(
  subscribeToStore: (listener: () => void) => Unsubscribe,
): AppThunk<Unsubscribe> {
  return (dispatch, getState, { api, services, syncScheduler }) => {
    // After `unauthorized`, the sync's reply decides: the socket's token may
    // only have been renewed. `ready` follows a period without events.
    const liveUpdates = new LiveUpdates(api, event =>
      event === 'ready' || event === 'content'
        ? dispatch(requestSync())
        : syncScheduler.runNow(),
    );
    const updateConnection = () =>
      liveUpdates.setEnabled(
        selectIsSignedIn(getState()) &&
          selectSyncState(getState()).isOnline &&
          services.appLifecycle.isForeground(),
      );
    const unsubscribeStore = subscribeToStore(updateConnection);
    const unsubscribeLifecycle =
      services.appLifecycle.subscribe(updateConnection);
    updateConnection();
    return () => {
      unsubscribeStore();
      unsubscribeLifecycle();
      liveUpdates.setEnabled(false);
    };
  };
}

/** Syncs now, on return to the foreground and when the connection returns. */
export function watchSyncTriggers(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, syncScheduler }) => {
    const unsubscribeNetwork = services.network.subscribe(isOnline => {
      const wasOnline = selectSyncState(getState()).isOnline;
      dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        syncScheduler.runNow();
      }
    });
    const unsubscribeLifecycle = services.appLifecycle.subscribe(
      isForeground => {
        if (isForeground) {
          dispatch(requestSync());
        }
      },
    );
    syncScheduler.runNow();
    return () => {
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  };
}
