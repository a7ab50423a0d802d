import { useTranslation } from 'react-i18next';
import {
  estimateMinutes,
  findSelfTestResult,
  type ContentItem,
} from '../../domain/learnItems';
import { getResumePageIndex, isInProgress } from '../../domain/learnProgress';
import { useAppSelector } from '../../redux/hooks';
import { selectItemProgress } from '../../redux/learn/learnSelectors';
import { useContentText } from './useContentText';

/** Returns the item's length, or the user's position or result in it. */
export function useItemSummary(item: ContentItem): string | undefined {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const progress = useAppSelector(state => selectItemProgress(state, item.id));
  if (item.type === 'tip') {
    return undefined;
  }
  const minutes = estimateMinutes(item);
  if (item.type === 'lesson') {
    if (isInProgress(progress)) {
      return t('lesson.position', {
        page: getResumePageIndex(item, progress) + 1,
        total: item.pages.length,
      });
    }
    return progress?.completedAt
      ? t('lesson.read')
      : t('lesson.length', { count: item.pages.length, minutes });
  }
  const score = progress?.score ?? null;
  const total = item.questions.length;
  if (score === null) {
    return t('questions.length', { count: total, minutes });
  }
  if (item.type === 'quiz') {
    return t('quiz.score', { score: Math.min(score, total), total });
  }
  const result = findSelfTestResult(item, score);
  return result && t('selfTest.lastResult', { title: getText(result.title) });
}
