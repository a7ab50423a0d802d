import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import type { Lesson } from '../../domain/learnItems';
import { LessonReader } from './LessonReader';
import { NextItemSection } from './NextItemSection';
import { ResultScreen } from './ResultScreen';
import { TopicProgressCard } from './TopicProgressCard';

export function LessonFlow({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('learn');
  const [isFinished, setIsFinished] = useState(false);
  return isFinished ? (
    <ResultScreen
      item={lesson}
      graphic={<IconTile isRound icon="check" tone="normal" size={96} />}
      heading={t('lesson.finishedTitle')}
      message={t('lesson.finishedMessage')}
    >
      <TopicProgressCard topic={lesson.topic} />
      <NextItemSection />
    </ResultScreen>
  ) : (
    <LessonReader lesson={lesson} onFinish={() => setIsFinished(true)} />
  );
}
