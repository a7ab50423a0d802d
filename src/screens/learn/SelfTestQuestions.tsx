import { scoreSelfTest, type SelfTest } from '../../domain/learnItems';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AnswerOption } from './AnswerOption';
import { QuestionView } from './QuestionView';
import { StepScreen } from './StepScreen';
import { useContentText } from './useContentText';
import { useQuestionnaire } from './useQuestionnaire';

interface SelfTestQuestionsProps {
  selfTest: SelfTest;
  onFinish(score: number): void;
}

export function SelfTestQuestions({
  selfTest,
  onFinish,
}: SelfTestQuestionsProps) {
  const getText = useContentText();
  const {
    questionIndex,
    answerIndex,
    hasAnswers,
    selectAnswer,
    previousAction,
    nextAction,
  } = useQuestionnaire(
    selfTest,
    answerIndexes => scoreSelfTest(selfTest, answerIndexes),
    onFinish,
  );
  const { discardSheet } = useDiscardGuard(hasAnswers);
  const question = selfTest.questions[questionIndex];
  return (
    <StepScreen
      title={getText(selfTest.title)}
      stepIndex={questionIndex}
      stepCount={selfTest.questions.length}
      previousAction={previousAction}
      nextAction={nextAction}
    >
      {question && (
        <QuestionView topic={selfTest.topic} text={getText(question.text)}>
          {question.options.map((option, index) => (
            <AnswerOption
              key={index}
              label={getText(option.label)}
              mark={index === answerIndex ? 'selected' : undefined}
              checked={index === answerIndex}
              onPress={() => selectAnswer(index)}
            />
          ))}
        </QuestionView>
      )}
      {discardSheet}
    </StepScreen>
  );
}
