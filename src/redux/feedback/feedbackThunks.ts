import { version as appVersion } from '../../../package.json';
import { ApiError } from '../../api/apiError';
import type { PickedPicture } from '../../services/files';
import type { SyncResult } from '../../sync/SyncScheduler';
import { selectIsSignedIn } from '../account/accountSlice';
import type { AppThunk } from '../types';
import { findRefusalCode } from './feedbackRules';
import {
  feedbackRemoved,
  feedbackStored,
  selectFeedbackById,
  selectFeedbackQueue,
  type Feedback,
} from './feedbackSlice';

/** A slower upload continues in the background and counts as queued. */
const DELIVERY_TIMEOUT_MS = 8000;

export type FeedbackDraft = Pick<Feedback, 'id' | 'text' | 'picture'>;
export type FeedbackOutcome = 'sent' | 'queued' | 'refused';

/**
 * Replaces any queued feedback with `draft.id`, and takes ownership of
 * `draft.picture`. Rejects, leaving the queue unchanged, if the write fails.
 */
export function queueFeedback(draft: FeedbackDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { commitSlices, services }) => {
    const previous = selectFeedbackById(getState(), draft.id);
    const createdAt = services.clock.getNow().toISOString();
    dispatch(
      feedbackStored({ ...draft, createdAt, appVersion, refusalCode: null }),
    );
    try {
      await commitSlices();
    } catch (error) {
      dispatch(previous ? feedbackStored(previous) : feedbackRemoved(draft.id));
      throw error;
    }
    if (previous && previous.picture?.uri !== draft.picture?.uri) {
      await dispatch(deletePicture(previous.picture));
    }
  };
}

/** Starts an upload run, and resolves to the state of the feedback `id` after it. */
export function deliverFeedback(
  id: string,
): AppThunk<Promise<FeedbackOutcome>> {
  return async (_dispatch, getState, { feedbackScheduler }) => {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, DELIVERY_TIMEOUT_MS);
      feedbackScheduler.runNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const feedback = selectFeedbackById(getState(), id);
    if (!feedback) {
      return 'sent';
    }
    return feedback.refusalCode ? 'refused' : 'queued';
  };
}

export function removeFeedback(feedback: Feedback): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushSlices }) => {
    dispatch(feedbackRemoved(feedback.id));
    await flushSlices();
    await dispatch(deletePicture(feedback.picture));
  };
}

/** Never rejects: a leftover file is deleted with the account's data. */
export function deletePicture(
  picture: PickedPicture | null,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    if (picture) {
      await services.files
        .deletePicture(picture)
        .catch(services.crashReporter.reportError);
    }
  };
}

/** One run for the feedback scheduler. */
export function uploadFeedbackQueue(): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState, { flushSlices, services }) => {
    let shouldRetry = false;
    let retryAfterMs = 0;
    for (const feedback of selectFeedbackQueue(getState())) {
      if (feedback.refusalCode) {
        continue;
      }
      try {
        await dispatch(uploadFeedback(feedback));
        await dispatch(removeFeedback(feedback));
      } catch (error) {
        const refusalCode = findRefusalCode(error);
        if (refusalCode) {
          dispatch(feedbackStored({ ...feedback, refusalCode }));
          await flushSlices();
        } else {
          shouldRetry = true;
        }
        if (error instanceof ApiError) {
          retryAfterMs = Math.max(retryAfterMs, error.retryAfterMs);
        } else {
          services.crashReporter.reportError(error);
        }
      }
    }
    return {
      shouldRetry: shouldRetry && selectIsSignedIn(getState()),
      retryAfterMs,
    };
  };
}

function uploadFeedback(feedback: Feedback): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, services }) => {
    const formData = new FormData();
    for (const name of ['id', 'text', 'createdAt', 'appVersion'] as const) {
      formData.append(name, feedback[name]);
    }
    if (feedback.picture) {
      await services.files
        .appendPicture(formData, 'picture', feedback.picture)
        .catch(() => {
          // An unreadable file needs the same correction as an unsupported one.
          throw new ApiError('unsupported_picture');
        });
    }
    await api.sendFeedback(formData);
  };
}
