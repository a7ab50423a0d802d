import type { ContentItem, Lesson, Quiz } from './learnItems';
import { createNaturalId } from './recordIds';
import type { ContentProgress } from './records';

export type ProgressByItemId = ReadonlyMap<string, ContentProgress>;

/** The items that count towards progress. */
export type CourseItem = Lesson | Quiz;

export interface ProgressSummary {
  completedCount: number;
  totalCount: number;
}

export function createProgressId(itemId: string): string {
  return createNaturalId('contentProgress', itemId);
}

export function isCourseItem(item: ContentItem): item is CourseItem {
  return item.type === 'lesson' || item.type === 'quiz';
}

export function summarizeProgress(
  items: readonly ContentItem[],
  progressByItemId: ProgressByItemId,
): ProgressSummary {
  const courseItems = items.filter(isCourseItem);
  return {
    completedCount: courseItems.filter(
      item => progressByItemId.get(item.id)?.completedAt,
    ).length,
    totalCount: courseItems.length,
  };
}

/** Clamps the stored index, since an editor may have removed pages. */
export function getResumePageIndex(
  lesson: Lesson,
  progress: ContentProgress | undefined,
): number {
  return Math.min(progress?.pageIndex ?? 0, lesson.pages.length - 1);
}

export function isInProgress(progress: ContentProgress | undefined): boolean {
  return (
    progress !== undefined && !progress.completedAt && progress.pageIndex > 0
  );
}

/**
 * Returns the lesson that was left last, else the first open item of the topic
 * that was used last, else the first open item. Lessons precede quizzes.
 */
export function suggestNextItem(
  items: readonly ContentItem[],
  progressByItemId: ProgressByItemId,
): CourseItem | undefined {
  const courseItems = items.filter(isCourseItem);
  const recentItems = courseItems
    .flatMap(item => {
      const progress = progressByItemId.get(item.id);
      return progress ? [{ item, progress }] : [];
    })
    .sort(
      (a, b) =>
        Date.parse(b.progress.updatedAt) - Date.parse(a.progress.updatedAt),
    );
  const openItems = courseItems
    .filter(item => !progressByItemId.get(item.id)?.completedAt)
    .sort((a, b) => Number(a.type === 'quiz') - Number(b.type === 'quiz'));
  return (
    recentItems.find(({ progress }) => isInProgress(progress))?.item ??
    openItems.find(item => item.topic === recentItems[0]?.item.topic) ??
    openItems[0]
  );
}
