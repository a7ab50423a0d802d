import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { SelfTest } from '../../domain/learnItems';
import { useAppSelector } from '../../redux/hooks';
import { selectItemProgress } from '../../redux/learn/learnSelectors';
import { LessonPicture } from './LessonPicture';
import { Paragraphs } from './Paragraphs';
import { SelfTestQuestions } from './SelfTestQuestions';
import { SelfTestResultView } from './SelfTestResultView';
import { useContentText } from './useContentText';
import { useItemSummary } from './useItemSummary';

export function SelfTestFlow({ selfTest }: { selfTest: SelfTest }) {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const summary = useItemSummary(selfTest);
  const score = useAppSelector(
    state => selectItemProgress(state, selfTest.id)?.score ?? null,
  );
  const [isAnswering, setIsAnswering] = useState(false);

  if (isAnswering) {
    return (
      <SelfTestQuestions
        selfTest={selfTest}
        onFinish={() => setIsAnswering(false)}
      />
    );
  }
  if (score !== null) {
    return (
      <SelfTestResultView
        selfTest={selfTest}
        score={score}
        onRepeat={() => setIsAnswering(true)}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('selfTest.title')} navigationIcon="close" />
      }
      footer={
        <ActionButton
          label={t('selfTest.start')}
          onPress={() => setIsAnswering(true)}
        />
      }
    >
      <LessonPicture topic={selfTest.topic} picture="diary" />
      <Typography role="heading" variant="title">
        {getText(selfTest.title)}
      </Typography>
      <Typography variant="captionMedium" color="textMuted">
        {summary}
      </Typography>
      <Paragraphs text={getText(selfTest.introduction)} />
      <Notice message={t('selfTest.noDiagnosis')} />
    </Screen>
  );
}
