import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DoseTime } from '../../domain/records';

export type SaveQuestion =
  { kind: 'duplicate' } | { kind: 'passedDose'; doseTime: DoseTime };

interface SaveQuestionSheetProps {
  name: string;
  questions: readonly SaveQuestion[];
  onComplete(takenTimeIds: string[]): void;
  onCancel(): void;
}

/** Asks all `questions` in one sheet: iOS cannot present a modal while another is closing. */
export function SaveQuestionSheet({
  name,
  questions,
  onComplete,
  onCancel,
}: SaveQuestionSheetProps) {
  const { t } = useTranslation('medication');
  const [questionIndex, setQuestionIndex] = useState(0);
  const [takenTimeIds, setTakenTimeIds] = useState<string[]>([]);
  const question = questions[questionIndex];
  const passedTime = question?.kind === 'passedDose' ? question.doseTime : null;
  const title = passedTime
    ? t('passedDose.title', { time: passedTime.time })
    : t('duplicate.title', { name });
  useAnnouncement(title);

  function advanceQuestion(nextTakenTimeIds: string[]) {
    if (questionIndex + 1 < questions.length) {
      setTakenTimeIds(nextTakenTimeIds);
      setQuestionIndex(questionIndex + 1);
    } else {
      onComplete(nextTakenTimeIds);
    }
  }

  const footer = passedTime ? (
    <>
      <ActionButton
        label={t('passedDose.taken')}
        onPress={() => advanceQuestion([...takenTimeIds, passedTime.id])}
      />
      <ActionButton
        variant="secondary"
        label={t('passedDose.notYet')}
        onPress={() => advanceQuestion(takenTimeIds)}
      />
    </>
  ) : (
    <>
      <ActionButton
        label={t('duplicate.confirm')}
        onPress={() => advanceQuestion(takenTimeIds)}
      />
      <ActionButton
        variant="secondary"
        label={t('duplicate.cancel')}
        onPress={onCancel}
      />
    </>
  );

  return (
    <BottomSheet visible title={title} footer={footer} onClose={onCancel}>
      <Typography color="textMuted">
        {passedTime
          ? t('passedDose.message', { name })
          : t('duplicate.message')}
      </Typography>
    </BottomSheet>
  );
}
