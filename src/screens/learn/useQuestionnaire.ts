import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz, SelfTest } from '../../domain/learnItems';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { completeItem } from '../../redux/learn/learnThunks';

/** Holds the answers of one attempt, and saves its score after the last question. */
export function useQuestionnaire(
  item: Quiz | SelfTest,
  calculateScore: (answerIndexes: number[]) => number,
  onFinish: (score: number) => void,
) {
  const { t } = useTranslation('learn');
  const dispatch = useAppDispatch();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
  const answerIndex: number | undefined = answerIndexes[questionIndex];
  const isLastQuestion = questionIndex === item.questions.length - 1;

  const { save: finishAttempt, isSaving } = useSaveAction(async () => {
    const score = calculateScore(answerIndexes);
    await dispatch(completeItem(item.id, score));
    onFinish(score);
  });

  function selectAnswer(optionIndex: number) {
    const nextIndexes = [...answerIndexes];
    nextIndexes[questionIndex] = optionIndex;
    setAnswerIndexes(nextIndexes);
  }

  return {
    questionIndex,
    answerIndex,
    hasAnswers: answerIndexes.length > 0,
    selectAnswer,
    previousAction: {
      label: t('questions.previous'),
      onPress: () => setQuestionIndex(questionIndex - 1),
    },
    nextAction: {
      label: t(isLastQuestion ? 'questions.showResult' : 'questions.next'),
      disabled: answerIndex === undefined,
      loading: isSaving,
      onPress: () =>
        isLastQuestion ? finishAttempt() : setQuestionIndex(questionIndex + 1),
    },
  };
}
