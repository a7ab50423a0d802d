import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import type { Lesson } from '../../domain/learnItems';
import { getResumePageIndex } from '../../domain/learnProgress';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectItemProgress } from '../../redux/learn/learnSelectors';
import { completeItem, saveLessonPage } from '../../redux/learn/learnThunks';
import { LessonPageView } from './LessonPageView';
import { SourceList } from './SourceList';
import { StepScreen } from './StepScreen';
import { useContentText } from './useContentText';

interface LessonReaderProps {
  lesson: Lesson;
  /** The label of the last page's button. */
  finishLabel?: string;
  /** Called after the lesson was saved as completed. */
  onFinish(): void;
}

/** A whole screen that pages through `lesson` and stores the position. */
export function LessonReader({
  lesson,
  finishLabel,
  onFinish,
}: LessonReaderProps) {
  const { t } = useTranslation(['learn', 'common']);
  const getText = useContentText();
  const dispatch = useAppDispatch();
  const progress = useAppSelector(state =>
    selectItemProgress(state, lesson.id),
  );
  const [requestedIndex, setRequestedIndex] = useState(() =>
    getResumePageIndex(lesson, progress),
  );
  const lastIndex = lesson.pages.length - 1;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  const page = lesson.pages[pageIndex];

  // The page turns before the write, so a storage failure never blocks reading.
  const { save: openPage } = useSaveAction((index: number) => {
    setRequestedIndex(index);
    return dispatch(saveLessonPage(lesson.id, index));
  });
  const { save: finishLesson, isSaving } = useSaveAction(async () => {
    await dispatch(completeItem(lesson.id));
    onFinish();
  });

  return (
    <StepScreen
      title={getText(lesson.title)}
      stepIndex={pageIndex}
      stepCount={lesson.pages.length}
      previousAction={{
        label: t('lesson.previousPage'),
        onPress: () => openPage(pageIndex - 1),
      }}
      nextAction={
        pageIndex < lastIndex
          ? { label: t('common:next'), onPress: () => openPage(pageIndex + 1) }
          : {
              label: finishLabel ?? t('lesson.finish'),
              loading: isSaving,
              onPress: () => finishLesson(),
            }
      }
    >
      {page && <LessonPageView page={page} topic={lesson.topic} />}
      {pageIndex === lastIndex && <SourceList sources={lesson.sources} />}
    </StepScreen>
  );
}
