import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/action';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Typography } from '../../components/Typography';
import type { ShortDoseInterval } from '../../domain/doseInterval';
import type { LocalTime } from '../../domain/localTime';
import type { MedicationInput } from '../../domain/medicationInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../redux/hooks';
import { nameVisibilityChosen } from '../../redux/reminders/remindersSlice';
import { NameVisibilityQuestion } from './NameVisibilityQuestion';
import { useShortIntervalText } from './useShortIntervalText';

export type SaveQuestion =
  | { kind: 'duplicate' }
  | { kind: 'shortInterval'; interval: ShortDoseInterval }
  | { kind: 'passedDose'; time: LocalTime }
  | { kind: 'nameVisibility' };

interface QuestionContent {
  title: string;
  body: ReactNode;
  primaryAction: Action;
  secondaryAction: Action;
  onClose(): void;
}

interface SaveQuestionSheetProps {
  input: MedicationInput;
  questions: readonly SaveQuestion[];
  onComplete(takenTimes: LocalTime[]): void;
  onCancel(): void;
}

/** Asks all `questions` in one sheet: iOS cannot present a modal while another is closing. */
export function SaveQuestionSheet({
  input,
  questions,
  onComplete,
  onCancel,
}: SaveQuestionSheetProps) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const describeInterval = useShortIntervalText();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [takenTimes, setTakenTimes] = useState<LocalTime[]>([]);
  const { name } = input;

  function advanceQuestion(nextTakenTimes = takenTimes) {
    if (questionIndex + 1 < questions.length) {
      setTakenTimes(nextTakenTimes);
      setQuestionIndex(questionIndex + 1);
    } else {
      onComplete(nextTakenTimes);
    }
  }

  function chooseNameVisibility(showsMedicationNames: boolean) {
    dispatch(nameVisibilityChosen(showsMedicationNames));
    advanceQuestion();
  }

  function getWarningContent({
    title,
    message,
  }: {
    title: string;
    message: string;
  }): QuestionContent {
    return {
      title,
      body: <Typography color="textMuted">{message}</Typography>,
      primaryAction: {
        label: t('warning.confirm'),
        onPress: () => advanceQuestion(),
      },
      secondaryAction: { label: t('warning.cancel'), onPress: onCancel },
      onClose: onCancel,
    };
  }

  function getContent(question: SaveQuestion): QuestionContent {
    switch (question.kind) {
      case 'duplicate':
        return getWarningContent({
          title: t('duplicate.title', { name }),
          message: t('duplicate.message'),
        });
      case 'shortInterval':
        return getWarningContent(describeInterval(question.interval));
      case 'passedDose':
        return {
          title: t('passedDose.title', { time: question.time }),
          body: (
            <Typography color="textMuted">
              {t('passedDose.message', { name })}
            </Typography>
          ),
          primaryAction: {
            label: t('passedDose.taken'),
            onPress: () => advanceQuestion([...takenTimes, question.time]),
          },
          secondaryAction: {
            label: t('passedDose.notYet'),
            onPress: () => advanceQuestion(),
          },
          onClose: onCancel,
        };
      case 'nameVisibility':
        return {
          title: t('nameVisibility.title'),
          body: <NameVisibilityQuestion input={input} />,
          primaryAction: {
            label: t('nameVisibility.show'),
            onPress: () => chooseNameVisibility(true),
          },
          secondaryAction: {
            label: t('nameVisibility.hide'),
            onPress: () => chooseNameVisibility(false),
          },
          // The medication does not depend on this answer, so closing still saves it.
          onClose: () => advanceQuestion(),
        };
    }
  }

  const question = questions[questionIndex];
  const content = question && getContent(question);
  useAnnouncement(content?.title ?? '');
  if (!content) {
    return null;
  }
  return (
    <BottomSheet
      visible
      title={content.title}
      onClose={content.onClose}
      footer={
        <>
          <ActionButton {...content.primaryAction} />
          <ActionButton variant="secondary" {...content.secondaryAction} />
        </>
      }
    >
      {content.body}
    </BottomSheet>
  );
}
