import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { Quiz } from '../../domain/learnItems';
import { NextItemSection } from './NextItemSection';
import { QuizQuestions } from './QuizQuestions';
import { ResultScreen } from './ResultScreen';
import { ScoreRing } from './ScoreRing';
import { SourceList } from './SourceList';

export function QuizFlow({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('learn');
  const [score, setScore] = useState<number | null>(null);
  if (score === null) {
    return <QuizQuestions quiz={quiz} onFinish={setScore} />;
  }
  const total = quiz.questions.length;
  const heading = t('quiz.score', { score, total });
  return (
    <ResultScreen
      item={quiz}
      graphic={<ScoreRing score={score} maximumScore={total} label={heading} />}
      heading={heading}
      message={t(score === total ? 'quiz.allCorrect' : 'quiz.someIncorrect')}
    >
      <ActionButton
        variant="secondary"
        icon="refresh"
        label={t('quiz.repeat')}
        onPress={() => setScore(null)}
      />
      <NextItemSection />
      <SourceList sources={quiz.sources} />
    </ResultScreen>
  );
}
