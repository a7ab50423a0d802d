import { useTranslation } from 'react-i18next';
import { scoreQuiz, type Quiz } from '../../domain/learnItems';
import { AnswerOption } from './AnswerOption';
import { ExplanationCard } from './ExplanationCard';
import { QuestionView } from './QuestionView';
import { StepScreen } from './StepScreen';
import { useContentText } from './useContentText';
import { useQuestionnaire } from './useQuestionnaire';

interface QuizQuestionsProps {
  quiz: Quiz;
  onFinish(score: number): void;
}

export function QuizQuestions({ quiz, onFinish }: QuizQuestionsProps) {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const { questionIndex, answerIndex, selectAnswer, nextAction } =
    useQuestionnaire(
      quiz,
      answerIndexes => scoreQuiz(quiz, answerIndexes),
      onFinish,
    );
  const question = quiz.questions[questionIndex];
  if (!question) {
    return null;
  }
  const { correctIndex } = question;
  const isAnswered = answerIndex !== undefined;

  function getMark(optionIndex: number) {
    if (isAnswered && optionIndex === correctIndex) {
      return 'correct';
    }
    return optionIndex === answerIndex ? 'incorrect' : undefined;
  }

  return (
    <StepScreen
      title={getText(quiz.title)}
      stepIndex={questionIndex}
      stepCount={quiz.questions.length}
      nextAction={nextAction}
      feedback={
        isAnswered && (
          <ExplanationCard
            isCorrect={answerIndex === correctIndex}
            text={getText(question.explanation)}
          />
        )
      }
    >
      <QuestionView topic={quiz.topic} text={getText(question.text)}>
        {question.options.map((option, index) => {
          const label = getText(option);
          const mark = getMark(index);
          return (
            <AnswerOption
              key={index}
              label={label}
              aria-label={mark ? t(`quiz.options.${mark}`, { label }) : label}
              mark={mark}
              checked={index === answerIndex}
              disabled={isAnswered}
              onPress={() => selectAnswer(index)}
            />
          );
        })}
      </QuestionView>
    </StepScreen>
  );
}
