import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BASELINE_ENTRY_COUNT } from '../../domain/sleepTherapy';
import {
  SCREENING_QUESTIONS,
  type SafetyAnswers,
} from '../../domain/sleepTherapySafety';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectBaselineEntries } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { LessonReader } from '../learn/LessonReader';
import { CautionStep } from './CautionStep';
import { SafetyQuestions, SubmitAnswersButton } from './SafetyQuestions';
import { DEFAULT_START_CHOICES, StartStep } from './StartStep';
import { TherapyHeading } from './TherapyHeading';
import { useIntroLesson } from './useIntroLesson';

type SetupStep = 'lesson' | 'questions' | 'caution' | 'start';

export function TherapySetupScreen({
  navigation,
}: ScreenProps<'SleepTherapySetup'>) {
  const { t } = useTranslation(['sleepTherapy', 'common']);
  const { lesson, isUnread } = useIntroLesson();
  const [step, setStep] = useState<SetupStep>(
    isUnread ? 'lesson' : 'questions',
  );
  const [answers, setAnswers] = useState<SafetyAnswers>({});
  const [hasDoctorApproval, setHasDoctorApproval] = useState(false);
  const [startChoices, setStartChoices] = useState(DEFAULT_START_CHOICES);
  const entryCount = useAppSelector(selectBaselineEntries).length;
  const { discardSheet, allowRemoval } = useDiscardGuard(
    entryCount >= BASELINE_ENTRY_COUNT && Object.keys(answers).length > 0,
  );

  function closeScreen() {
    // The user may have left while the write was pending.
    if (navigation.isFocused()) {
      allowRemoval();
      navigation.goBack();
    }
  }

  function renderStep() {
    if (step === 'lesson' && lesson) {
      return (
        <LessonReader
          lesson={lesson}
          finishLabel={t('safety.open')}
          onFinish={() => setStep('questions')}
        />
      );
    }
    if (step === 'caution') {
      return (
        <CautionStep
          answers={answers}
          entryCount={entryCount}
          hasDoctorApproval={hasDoctorApproval}
          onApprovalChange={setHasDoctorApproval}
          onBack={() => setStep('questions')}
          onContinue={() => setStep('start')}
        />
      );
    }
    if (step === 'start') {
      return (
        <StartStep
          choices={startChoices}
          onChoicesChange={setStartChoices}
          hasDoctorApproval={hasDoctorApproval}
          onBack={() => setStep('caution')}
          onStarted={closeScreen}
        />
      );
    }
    return (
      <Screen
        header={
          <ScreenHeader title={t('safety.title')} navigationIcon="close" />
        }
        footer={
          <SubmitAnswersButton
            questions={SCREENING_QUESTIONS}
            answers={answers}
            label={t('common:continue')}
            onPress={() => setStep('caution')}
          />
        }
      >
        <TherapyHeading
          title={t('safety.heading')}
          message={t('safety.message')}
        />
        <SafetyQuestions
          questions={SCREENING_QUESTIONS}
          answers={answers}
          onChange={setAnswers}
        />
      </Screen>
    );
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  );
}
