import type { Lesson } from '../../domain/learnItems';
import { useAppSelector } from '../../redux/hooks';
import {
  selectContentItem,
  selectItemProgress,
} from '../../redux/learn/learnSelectors';

const INTRO_LESSON_ID = 'sleepRestrictionIntro';

/** `lesson` is undefined if the cached content lacks it. */
export function useIntroLesson(): { lesson?: Lesson; isUnread: boolean } {
  const item = useAppSelector(state =>
    selectContentItem(state, INTRO_LESSON_ID),
  );
  const progress = useAppSelector(state =>
    selectItemProgress(state, INTRO_LESSON_ID),
  );
  return item?.type === 'lesson'
    ? { lesson: item, isUnread: !progress?.completedAt }
    : { isUnread: false };
}
