import { createProgressId } from '../../domain/learnProgress';
import type { ContentProgress } from '../../domain/records';
import { writeRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';

function updateProgress(
  itemId: string,
  changes: Partial<
    Pick<ContentProgress, 'pageIndex' | 'completedAt' | 'score'>
  >,
): AppThunk<Promise<unknown>> {
  const id = createProgressId(itemId);
  return writeRecords('contentProgress', readRecord => [
    {
      id,
      itemId,
      pageIndex: 0,
      completedAt: null,
      score: null,
      ...readRecord(id),
      ...changes,
    },
  ]);
}

/** A completed lesson stays completed while it is read again. */
export function saveLessonPage(
  itemId: string,
  pageIndex: number,
): AppThunk<Promise<unknown>> {
  return updateProgress(itemId, { pageIndex });
}

/** `score` replaces the score of an earlier attempt. */
export function completeItem(
  itemId: string,
  score: number | null = null,
): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      updateProgress(itemId, {
        pageIndex: 0,
        completedAt: services.clock.getNow().toISOString(),
        score,
      }),
    );
}
